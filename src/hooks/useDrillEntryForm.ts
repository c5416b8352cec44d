import { useWatch } from 'react-hook-form';

import { useLastEntry } from './useLastEntry';
import { useOpeningValue } from './useOpeningValue';
import { type RecordEditor, useRecordEditor } from './useRecordEditor';
import type { RecordRoute } from './useRecordRoute';
import { useWording } from './useWording';
import { draftOfLine, draftOfNewDrill, type EntryDraft, entrySchema, type EntryValues, type LineDraft } from '../domain/drillForms';
import { lineOf } from '../domain/drills';
import type { DrillEntry } from '../domain/records';
import { selectDrillsById } from '../state/drills/selectors';
import { saveDrillEntry } from '../state/drills/thunks';

export type DrillEntryForm = RecordEditor<EntryDraft, EntryValues> & {
    line: LineDraft;
    lastEntry: DrillEntry | undefined;
    chooseDrill(line: LineDraft): void;
    chooseAmount(amount: number): void;
};

export function useDrillEntryForm(route: RecordRoute<'drillEntries'>): DrillEntryForm {
    const { t } = useWording();
    const { date, record } = route;
    const drill = useOpeningValue((state) => record && selectDrillsById(state).get(record.drillId));
    const form = useRecordEditor(route, {
        schemaFor: entrySchema,
        defaultValues: { date, line: record && drill ? draftOfLine(lineOf(drill, record.amount)) : draftOfNewDrill('') },
        saveWith: saveDrillEntry,
        savedNotice: t('drills.entry.saved'),
    });
    const line = useWatch({ control: form.control, name: 'line' });
    const lastEntry = useLastEntry(line.drillId);
    const shouldValidate = form.formState.isSubmitted;

    return {
        ...form,
        line,
        lastEntry,
        chooseDrill(chosen) {
            // Correcting the drill of a logged entry leaves its amount alone.
            const amount = record ? line.amount : chosen.amount;
            // One tap in the picker is not worth a question on leaving; a name typed there is.
            const shouldDirty = record !== undefined || chosen.isBeingNamed;
            form.setValue('line', { ...chosen, amount }, { shouldDirty, shouldValidate });
        },
        chooseAmount: (amount) => form.setValue('line.amount', String(amount), { shouldDirty: true, shouldValidate }),
    };
}
