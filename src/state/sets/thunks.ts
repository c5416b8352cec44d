import { settleLines } from '../../domain/drills';
import type { DateKey, PracticeSet } from '../../domain/records';
import type { SetValues } from '../../domain/setForms';
import { practiceOf, type SetRun, withRunAsDefaults } from '../../domain/sets';
import { selectDrills } from '../drills/selectors';
import { drillSaved } from '../drills/slice';
import { commit } from '../log/thunks';
import { logPractice, type PracticeReceipt, takeBackPractice } from '../practice/thunks';
import type { AppThunk, SavingThunk } from '../types';
import { selectSet } from './selectors';
import { setDeleted, setMoved, setSaved } from './slice';

export type RunToLog = SetRun & { date?: DateKey; becomesDefault?: boolean };

/** Drills named in the form are saved with the set, so a failed write leaves none of them. */
export function saveSet({ name, swings, lines }: SetValues, id?: string): SavingThunk {
    return (dispatch, getState, { services }) => {
        const { uuid } = services.device;
        const { amounts, changedDrills } = settleLines(selectDrills(getState()), lines, uuid);
        const items = amounts.map(({ drillId, amount }) => ({ drillId, defaultAmount: amount }));
        const set = { id: id ?? uuid(), name, items, ...(swings > 0 && { swings }) };
        return dispatch(commit(...changedDrills.map((drill) => drillSaved(drill)), setSaved(set)));
    };
}

export const moveSet = (id: string, position: number): SavingThunk => commit(setMoved({ id, position }));

export const deleteSet = (id: string): SavingThunk => commit(setDeleted(id));

export function logSet(set: PracticeSet, run: RunToLog): AppThunk<Promise<PracticeReceipt | null>> {
    const newDefaults = run.becomesDefault ? [setSaved(withRunAsDefaults(set, run))] : [];
    return logPractice({ date: run.date, ...practiceOf(set, run) }, ...newDefaults);
}

/** Undoes `logSet`, given the set as it was then. */
export function takeBackSet(set: PracticeSet, run: RunToLog, receipt: PracticeReceipt): SavingThunk {
    return (dispatch, getState) => {
        const oldDefaults = run.becomesDefault && selectSet(getState(), set.id) ? [setSaved(set)] : [];
        return dispatch(takeBackPractice(receipt, ...oldDefaults));
    };
}
