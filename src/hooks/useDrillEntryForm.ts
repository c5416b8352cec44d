import { useAppDispatch, useAppSelector } from './store';
import { useAskToDelete } from './useAskToDelete';
import { useEditorForm } from './useEditorForm';
import type { RecordEditor } from './useRecordEditor';
import type { RecordRoute } from './useRecordRoute';
import { useWording } from './useWording';
import { draftOfLine, draftOfNewDrill, type EntryDraft, entrySchema, type EntryValues } from '../domain/drillForms';
import { lineOf } from '../domain/drills';
import { selectDrillsById } from '../state/drills/selectors';
import { saveDrillEntry } from '../state/drills/thunks';
import { deleteRecord } from '../state/records/thunks';
import { selectToday } from '../state/runtime/selectors';

export function useDrillEntryForm({ list, date, record }: RecordRoute<'drillEntries'>): RecordEditor<EntryDraft, EntryValues> {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const askToDelete = useAskToDelete();
    const today = useAppSelector(selectToday);
    const drill = useAppSelector((state) => record && selectDrillsById(state).get(record.drillId));
    const form = useEditorForm({
        schema: entrySchema(record && date > today ? date : today),
        defaultValues: { date, line: record && drill ? draftOfLine(lineOf(drill, record.amount)) : draftOfNewDrill('') },
        save: (values) => dispatch(saveDrillEntry(values, record)),
    });

    async function remove(id: string): Promise<void> {
        const question = { title: t('drills.entry.deleteTitle'), message: t('drills.entry.deleteMessage') };
        if (await askToDelete(question, deleteRecord({ list, date, id }))) form.leave();
    }

    return { ...form, remove: record && (() => remove(record.id)) };
}
