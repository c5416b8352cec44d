import { router } from 'expo-router';

import { useAppSelector } from './store';
import { type EditorForm, useEditorForm } from './useEditorForm';
import { useLogSet } from './useLogSet';
import { useOpeningValue } from './useOpeningValue';
import type { PracticeSet } from '../domain/records';
import { draftOfRun, type RunDraft, runSchema, type RunValues } from '../domain/setForms';
import { selectDrillsById } from '../state/drills/selectors';
import { selectLoggingDate, selectToday } from '../state/runtime/selectors';

/** "Log from set". It starts on the day that Today is logging to, and ends on Today. */
export function useSetRunForm(set: PracticeSet): EditorForm<RunDraft, RunValues> {
    const today = useAppSelector(selectToday);
    const defaultValues = useOpeningValue((state) => draftOfRun(set, selectDrillsById(state), selectLoggingDate(state)));
    return useEditorForm<RunDraft, RunValues>({
        schema: runSchema(today),
        defaultValues,
        save: useLogSet(set),
        leaveTo: () => router.dismissTo('/'),
    });
}
