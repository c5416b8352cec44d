import { findRecord } from '../../domain/days';
import { toJournalEntry } from '../../domain/focus';
import type { JournalDraft } from '../../domain/journalForm';
import type { JournalEntry } from '../../domain/records';
import { selectMonths } from '../log/selectors';
import { saveRecord } from '../records/thunks';
import type { SavingThunk } from '../types';

export function saveJournalEntry(draft: JournalDraft, before?: JournalEntry): SavingThunk {
    return (dispatch, _getState, { services }) => {
        const record = toJournalEntry(before?.id ?? services.device.uuid(), draft, before);
        return dispatch(saveRecord({ list: 'journalEntries', record, previousDate: before?.date }));
    };
}

/** Ticks a focus off, or brings it back. It goes by id, because the entry may be edited or deleted while Undo is on offer. */
export function markFocusDone(id: string, reminderShown: boolean): SavingThunk {
    return async (dispatch, getState) => {
        const entry = findRecord(selectMonths(getState()), 'journalEntries', id);
        return entry !== undefined && dispatch(saveRecord({ list: 'journalEntries', record: { ...entry, reminderShown } }));
    };
}
