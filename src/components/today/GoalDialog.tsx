import type { ReactElement } from 'react';
import { z } from 'zod';

import { goalField } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWording } from '../../hooks/useWording';
import { selectGoalOn } from '../../state/log/selectors';
import { changeGoal } from '../../state/practice/thunks';
import { selectToday } from '../../state/runtime/selectors';
import { AppButton, AppDialog, AppText } from '../common';
import { StepperField } from '../forms';

export function GoalDialog({ onClose }: { onClose(): void }): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const current = useAppSelector((state) => selectGoalOn(state, selectToday(state)));
    const { control, submit } = useSavingForm({
        schema: z.object({ goal: goalField }),
        defaultValues: { goal: String(current) },
        save: ({ goal }) => dispatch(changeGoal(goal)),
        onSaved: onClose,
    });
    return (
        <AppDialog
            title={t('today.goal.title')}
            onDismiss={onClose}
            action={<AppButton grow label={t('common.save')} onPress={submit} testID="goal-save" />}
        >
            <StepperField
                control={control}
                name="goal"
                label={t('today.goal.title')}
                step={LIMITS.swingStep}
                min={LIMITS.minGoal}
                max={LIMITS.maxGoal}
                onSubmit={submit}
                testID="goal-input"
            >
                <AppText variant="titleSmall">{t('common.kind.swings')}</AppText>
            </StepperField>
            <AppText variant="bodySmall" tone="muted">
                {t('today.goal.appliesFrom')}
            </AppText>
        </AppDialog>
    );
}
