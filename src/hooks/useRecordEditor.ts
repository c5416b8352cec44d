import { useEffect } from 'react';
import type { DefaultValues, Path } from 'react-hook-form';
import type { z } from 'zod';

import { showNotice } from './notices';
import { useAppDispatch, useAppSelector } from './store';
import { useDeleteRecord } from './useDeleteRecord';
import { type EditorForm, useEditorForm } from './useEditorForm';
import type { RecordRoute } from './useRecordRoute';
import type { RecordIn, RecordList } from '../domain/days';
import type { DateKey } from '../domain/records';
import { selectToday } from '../state/runtime/selectors';
import type { SavingThunk } from '../state/types';

type DatedDraft = { date: DateKey };

interface RecordEditorOptions<List extends RecordList, Draft extends DatedDraft, Values> {
    schemaFor(latestDate: DateKey): z.ZodType<Values, Draft>;
    defaultValues: DefaultValues<Draft>;
    saveWith(values: Values, before?: RecordIn<List>): SavingThunk;
    savedNotice: string;
}

export type RecordEditor<Draft extends DatedDraft, Values> = EditorForm<Draft, Values> & {
    /** Asks, deletes and leaves. Absent for a new record. */
    remove?(): Promise<void>;
};

const KINDS = { drillEntries: 'drill', journalEntries: 'journal', games: 'game' } as const;

/** The form that adds, changes, moves or deletes one dated record. */
export function useRecordEditor<List extends RecordList, Draft extends DatedDraft, Values>(
    { list, date, record: before }: RecordRoute<List>,
    { schemaFor, defaultValues, saveWith, savedNotice }: RecordEditorOptions<List, Draft, Values>
): RecordEditor<Draft, Values> {
    const dispatch = useAppDispatch();
    const deleteRecord = useDeleteRecord();
    const today = useAppSelector(selectToday);
    // A record made in another time zone may be dated after today, and may keep that date.
    const latestDate = before && date > today ? date : today;

    const form = useEditorForm({
        schema: schemaFor(latestDate),
        defaultValues,
        async save(values) {
            const saved = await dispatch(saveWith(values, before));
            if (saved) showNotice({ text: savedNotice });
            return saved;
        },
    });

    // Only a link can bring a future date. Say so before anything is typed.
    const { trigger } = form;
    useEffect(() => {
        if (date > latestDate) void trigger('date' as Path<Draft>);
    }, [date, latestDate, trigger]);

    async function remove(id: string): Promise<void> {
        if (await deleteRecord({ kind: KINDS[list], date, id })) form.leave();
    }

    return { ...form, remove: before && (() => remove(before.id)) };
}
