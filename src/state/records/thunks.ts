import type { RecordList } from '../../domain/days';
import type { RecordAddress, RecordChange } from '../../domain/edits';
import { commit } from '../log/thunks';
import { commitToDay } from '../practice/thunks';
import { readClock } from '../runtime/thunks';
import type { SavingThunk } from '../types';
import { recordDeleted, recordSaved } from './slice';

/** Adds, edits or moves a drill entry, a journal entry or a game. */
export function saveRecord<List extends RecordList>(change: RecordChange<List>): SavingThunk {
    return (dispatch) => dispatch(commitToDay(change.record.date, recordSaved({ ...change, today: dispatch(readClock()) })));
}

export const deleteRecord = (address: RecordAddress): SavingThunk => commit(recordDeleted(address));
