import type { DrillDraft, EntryValues } from '../../domain/drillForms';
import { isDrillInUse, settleLines } from '../../domain/drills';
import type { DrillEntry } from '../../domain/records';
import { selectLog } from '../log/selectors';
import { commit } from '../log/thunks';
import { commitToDay, logPractice } from '../practice/thunks';
import { recordSaved } from '../records/slice';
import { readClock } from '../runtime/thunks';
import type { SavingThunk } from '../types';
import { selectDrills } from './selectors';
import { drillDeleted, drillSaved } from './slice';

export function saveDrill(drill: DrillDraft, id?: string): SavingThunk {
    return (dispatch, _getState, { services }) => dispatch(commit(drillSaved({ ...drill, id: id ?? services.device.uuid() })));
}

export function deleteDrill(id: string): SavingThunk {
    return async (dispatch, getState) => !isDrillInUse(selectLog(getState()), id) && dispatch(commit(drillDeleted(id)));
}

/** A drill named in the form is saved with its entry, so a failed write leaves neither. */
export function saveDrillEntry({ line, date }: EntryValues, edited?: DrillEntry): SavingThunk {
    return async (dispatch, getState, { services }) => {
        const { amounts, changedDrills } = settleLines(selectDrills(getState()), [line], services.device.uuid);
        const drillChanges = changedDrills.map((drill) => drillSaved(drill));
        if (!edited) return (await dispatch(logPractice({ date, drills: amounts }, ...drillChanges))) !== null;

        const record = { ...edited, ...amounts[0], date };
        const change = recordSaved({ list: 'drillEntries', record, previousDate: edited.date, today: dispatch(readClock()) });
        return dispatch(commitToDay(date, ...drillChanges, change));
    };
}
