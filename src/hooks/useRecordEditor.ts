import { useEffect } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type { z } from 'zod';

import { showNotice } from './notices';
import { useAppDispatch, useAppSelector } from './store';
import { useAsk } from './useAsk';
import { type EditorForm, useEditorForm } from './useEditorForm';
import type { RecordRoute } from './useRecordRoute';
import { useServices } from './useServices';
import { useWording } from './useWording';
import type { RecordIn, RecordList } from '../domain/days';
import type { DateKey } from '../domain/records';
import { deleteRecord, saveRecord } from '../state/records/thunks';
import { selectToday } from '../state/runtime/selectors';

interface RecordEditorOptions<List extends RecordList, Draft extends FieldValues, Values> {
    schemaFor(latestDate: DateKey): z.ZodType<Values, Draft>;
    defaultValues: DefaultValues<Draft>;
    toRecord(id: string, values: Values, before?: RecordIn<List>): RecordIn<List>;
    words: { saved: string; deleteTitle: string; deleteMessage: string };
}

export type RecordEditor<Draft extends FieldValues, Values> = EditorForm<Draft, Values> & {
    /** Asks, deletes and leaves. Absent for a new record. */
    remove?(): Promise<void>;
};

/** The form that adds, changes, moves or deletes one dated record. */
export function useRecordEditor<List extends RecordList, Draft extends FieldValues, Values>(
    { list, date, record: before }: RecordRoute<List>,
    { schemaFor, defaultValues, toRecord, words }: RecordEditorOptions<List, Draft, Values>
): RecordEditor<Draft, Values> {
    const { t } = useWording();
    const { device } = useServices();
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const today = useAppSelector(selectToday);
    // A record made in another time zone may be dated after today, and may keep that date.
    const latestDate = before && date > today ? date : today;

    const form = useEditorForm({
        schema: schemaFor(latestDate),
        defaultValues,
        async save(values) {
            const record = toRecord(before?.id ?? device.uuid(), values, before);
            const saved = await dispatch(saveRecord({ list, record, previousDate: before?.date }));
            if (saved) showNotice({ text: words.saved });
            return saved;
        },
    });

    // Only a link can bring a future date. Say so before anything is typed.
    const { trigger } = form;
    useEffect(() => {
        if (date > latestDate) void trigger('date' as Path<Draft>);
    }, [date, latestDate, trigger]);

    async function remove(id: string): Promise<void> {
        const question = { title: words.deleteTitle, message: words.deleteMessage, acceptLabel: t('common.delete') };
        if (!(await ask({ ...question, destructive: true }))) return;
        if (await dispatch(deleteRecord({ list, date, id }))) form.leave();
    }

    return { ...form, remove: before && (() => remove(before.id)) };
}
