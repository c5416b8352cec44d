import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { z } from 'zod';

import { batchField } from '../../domain/fields';
import type { DateKey } from '../../domain/records';
import { batchToGoal } from '../../domain/swings';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useSwingControls } from '../../hooks/useSwingControls';
import { useWording } from '../../hooks/useWording';
import { radius, space, usePalette } from '../../styles';
import { AppButton, AppDialog, AppText, Figure } from '../common';
import { AmountField } from '../drills';

interface AddSeveralDialogProps {
    date: DateKey;
    onClose(): void;
}

const PRESETS = [50, 100, 200, 300, 400, 500];

export function AddSeveralDialog({ date: shownDate, onClose }: AddSeveralDialogProps): ReactElement {
    const { t } = useWording();
    const { tint } = usePalette();
    const { addBatch } = useSwingControls();
    // Like any form, it keeps its day when midnight passes.
    const [date] = useState(shownDate);
    const { swings, goal } = useDayProgress(date);
    // Fixed on opening, so the buttons do not shift under the thumb while the batch saves.
    const [toGoal] = useState(batchToGoal(swings, goal));
    const { control, setValue, submit } = useSavingForm({
        schema: z.object({ count: batchField }),
        defaultValues: { count: '150' },
        save: ({ count }) => addBatch(count, date),
        onSaved: onClose,
    });
    const addPreset = (count: number): void => {
        setValue('count', String(count));
        void submit();
    };

    return (
        <AppDialog
            title={t('today.several.title')}
            onDismiss={onClose}
            action={<AppButton grow label={t('today.several.add')} onPress={submit} testID="several-save" />}
        >
            {toGoal > 0 && (
                <AppButton
                    look="amber"
                    icon="flag-checkered"
                    label={t('today.several.toGoal', { count: toGoal })}
                    onPress={() => addPreset(toGoal)}
                    testID="several-to-goal"
                />
            )}
            <View style={styles.presets}>
                {PRESETS.map((count) => (
                    <TouchableRipple
                        key={count}
                        borderless
                        role="button"
                        onPress={() => addPreset(count)}
                        testID={`several-${count}`}
                        style={[styles.preset, { backgroundColor: tint.amber.fill }]}
                    >
                        <Figure tone="amber">{`+${count}`}</Figure>
                    </TouchableRipple>
                ))}
            </View>
            <AmountField
                control={control}
                name="count"
                label={t('today.several.other')}
                unit="swings"
                onSubmit={submit}
                testID="several-input"
            >
                <AppText variant="titleSmall">{t('today.several.other')}</AppText>
            </AmountField>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    preset: {
        flexGrow: 1,
        flexBasis: '30%',
        minHeight: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.md,
    },
});
