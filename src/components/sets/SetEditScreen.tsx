import { type ReactElement, useState } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { SetLimitLock } from './SetLimitLock';
import { SetLineCard } from './SetLineCard';
import { LIMITS } from '../../domain/limits';
import { readSetSwings, type SetDraft, setSchema, type SetValues } from '../../domain/setForms';
import { ignoreSecondTap } from '../../hooks/secondTap';
import { useAppDispatch } from '../../hooks/store';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useDeleteSet } from '../../hooks/useSetActions';
import { useSetAdmission } from '../../hooks/useSetAdmission';
import { type SetEditRoute, useSetEditRoute } from '../../hooks/useSetEditRoute';
import { useWording } from '../../hooks/useWording';
import { saveSet } from '../../state/sets/thunks';
import { AppButton, AppText, Heading, MissingRecord, Page, Panel } from '../common';
import { AmountField, DrillPickerSheet } from '../drills';
import { EditorPage, ProblemText, TextField } from '../forms';

/** In place of an empty list: a hint, which a refused save turns into the reason. */
function NoLines({ control }: { control: Control<SetDraft, unknown, SetValues> }): ReactElement {
    const { t } = useWording();
    const { isSubmitted } = useFormState({ control });
    const hasNoSwings = readSetSwings(useWatch({ control, name: 'swings' })) === 0;
    if (isSubmitted && hasNoSwings) return <ProblemText>{t('sets.editor.empty')}</ProblemText>;
    return (
        <AppText variant="bodySmall" tone="muted">
            {t('sets.editor.linesHint')}
        </AppText>
    );
}

function SetForm({ draft, edited }: SetEditRoute): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const deleteSet = useDeleteSet();
    const [isPicking, setPicking] = useState(false);
    const { control, submit, leave } = useEditorForm({
        schema: setSchema,
        defaultValues: draft,
        save: (values) => dispatch(saveSet(values, edited?.id)),
    });
    const { fields: lines, append, move, remove } = useFieldArray({ control, name: 'lines' });

    const openPicker = (): void => {
        Keyboard.dismiss();
        setPicking(true);
    };
    const removeLine = (position: number): void => {
        ignoreSecondTap();
        remove(position);
    };

    return (
        <EditorPage
            name="set"
            title={t(edited ? 'sets.editor.title' : 'sets.new')}
            onSave={submit}
            onDelete={edited && (async () => (await deleteSet(edited)) && leave())}
        >
            <TextField
                control={control}
                name="name"
                label={t('sets.editor.name')}
                placeholder={t('sets.editor.namePlaceholder')}
                limit={LIMITS.nameLength}
                autoFocus={draft.name === ''}
                enterKeyHint="done"
                testID="set-name"
            />
            <Panel>
                <AmountField
                    control={control}
                    name="swings"
                    unit="swings"
                    min={0}
                    label={t('common.kind.swings')}
                    testID="set-swings"
                >
                    <AppText variant="titleSmall">{t('common.kind.swings')}</AppText>
                    <AppText variant="bodySmall" tone="muted">
                        {t('sets.editor.swingsHint')}
                    </AppText>
                </AmountField>
            </Panel>
            <Heading title={t('drills.title')} />
            {lines.length === 0 && <NoLines control={control} />}
            {lines.map(({ id }, position) => (
                <SetLineCard
                    key={id}
                    control={control}
                    position={position}
                    isLast={position === lines.length - 1}
                    onMove={(target) => move(position, target)}
                    onRemove={() => removeLine(position)}
                />
            ))}
            <AppButton look="outline" icon="plus" label={t('drills.add')} onPress={openPicker} testID="add-line" />
            {isPicking && (
                <DrillPickerSheet
                    inSet={lines}
                    onPick={(line) => append(line, { shouldFocus: line.name === '', focusName: `lines.${lines.length}.name` })}
                    onBack={() => setPicking(false)}
                />
            )}
        </EditorPage>
    );
}

export function SetEditScreen(): ReactElement {
    const { t } = useWording();
    const route = useSetEditRoute();
    const isAdmitted = useSetAdmission(route !== null && !route.edited);
    if (!route) return <MissingRecord title={t('sets.editor.title')} />;
    if (isAdmitted) return <SetForm {...route} />;
    return (
        <Page title={t('sets.new')}>
            <SetLimitLock />
        </Page>
    );
}
