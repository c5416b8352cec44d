import { findRecord } from '../../domain/days';
import { selectMonths } from '../log/selectors';
import { saveRecord } from '../records/thunks';
import type { SavingThunk } from '../types';

/** Ticks a focus off, or brings it back. It goes by id, because the entry may be edited or deleted while Undo is on offer. */
export function markFocusDone(id: string, reminderShown: boolean): SavingThunk {
    return async (dispatch, getState) => {
        const entry = findRecord(selectMonths(getState()), 'journalEntries', id);
        return entry !== undefined && dispatch(saveRecord({ list: 'journalEntries', record: { ...entry, reminderShown } }));
    };
}
