import type { UnknownAction } from '@reduxjs/toolkit';

import type { DateKey, DrillEntry, SwingEntry } from '../../domain/records';
import { type Addition, entryCounts } from '../../domain/swings';
import { selectDay, selectIsRest, selectLog } from '../log/selectors';
import { announceMilestoneSince, commit } from '../log/thunks';
import { recordDeleted } from '../records/slice';
import { selectLoggingDate } from '../runtime/selectors';
import { announced } from '../runtime/slice';
import { readClock } from '../runtime/thunks';
import type { AppThunk, SavingThunk } from '../types';
import { selectAdditions, selectLastAddition } from './selectors';
import { goalChanged, practiceLogged, restMarked, swingsDeleted, swingsUndone } from './slice';

export interface Practice {
    /** Defaults to the day that Today is logging to at this moment. */
    date?: DateKey;
    swings?: number;
    drills?: Pick<DrillEntry, 'drillId' | 'amount'>[];
}

/** What `logPractice` added, so that exactly that can be taken back. */
export interface PracticeReceipt {
    date: DateKey;
    batchId: string;
    drillEntryIds: string[];
    wasRest: boolean;
}

const readLoggingDate = (): AppThunk<DateKey> => (dispatch, getState) => {
    dispatch(readClock());
    return selectLoggingDate(getState());
};

function newSwingEntries(date: DateKey, total: number, batchId: string | undefined, uuid: () => string): SwingEntry[] {
    const createdAt = new Date().toISOString();
    return entryCounts(total).map((count) => ({ id: uuid(), date, count, createdAt, ...(batchId && { batchId }) }));
}

function undoing(date: DateKey, { count, batchId }: Addition, uuid: () => string): UnknownAction {
    return swingsUndone(newSwingEntries(date, -count, batchId, uuid));
}

/** Commits a change to one day, and announces a rest mark that it cleared or a milestone that it passed. */
export function commitToDay(date: DateKey, ...actions: UnknownAction[]): SavingThunk {
    return (dispatch, getState) => {
        const before = getState();
        const saving = dispatch(commit(...actions));
        const after = getState();
        if (selectIsRest(before, date) && !selectIsRest(after, date)) dispatch(announced({ kind: 'restCleared' }));
        dispatch(announceMilestoneSince(selectLog(before)));
        return saving;
    };
}

export function tapSwings(count: number): SavingThunk {
    return (dispatch, getState, { services }) => {
        const today = dispatch(readClock());
        const date = selectLoggingDate(getState());
        const swingEntries = newSwingEntries(date, count, undefined, services.device.uuid);
        return dispatch(commitToDay(date, practiceLogged({ date, today, swingEntries, drillEntries: [] })));
    };
}

/** Logs a batch of swings and any drills in one save, with `alongside`. Null if the save failed. */
export function logPractice(practice: Practice, ...alongside: UnknownAction[]): AppThunk<Promise<PracticeReceipt | null>> {
    return async (dispatch, getState, { services }) => {
        const { uuid } = services.device;
        const today = dispatch(readClock());
        const { date = selectLoggingDate(getState()), swings = 0, drills = [] } = practice;
        const batchId = uuid();
        const createdAt = new Date().toISOString();
        const swingEntries = newSwingEntries(date, swings, batchId, uuid);
        const drillEntries = drills.map(({ drillId, amount }) => ({ id: uuid(), date, drillId, amount, createdAt }));
        const wasRest = selectIsRest(getState(), date);
        const saved = await dispatch(commitToDay(date, practiceLogged({ date, today, swingEntries, drillEntries }), ...alongside));
        return saved ? { date, batchId, drillEntryIds: drillEntries.map(({ id }) => id), wasRest } : null;
    };
}

/** Leaves alone whatever was logged or undone since. A rest mark that the practice cleared returns, unless other practice remains. */
export function takeBackPractice(
    { date, batchId, drillEntryIds, wasRest }: PracticeReceipt,
    ...alongside: UnknownAction[]
): SavingThunk {
    return (dispatch, getState, { services }) => {
        const additions = selectAdditions(getState(), date);
        const batch = additions.filter((addition) => addition.batchId === batchId);
        const undos = batch.map((addition) => undoing(date, addition, services.device.uuid));
        const deletions = drillEntryIds.map((id) => recordDeleted({ list: 'drillEntries', date, id }));
        const leavesNoPractice =
            batch.length === additions.length &&
            selectDay(getState(), date).drillEntries.every(({ id }) => drillEntryIds.includes(id));
        const rest = wasRest && leavesNoPractice ? [restMarked({ date, isRest: true, today: dispatch(readClock()) })] : [];
        return dispatch(commit(...undos, ...deletions, ...rest, ...alongside));
    };
}

export function undoSwings(): SavingThunk {
    return async (dispatch, getState, { services }) => {
        const date = dispatch(readLoggingDate());
        const addition = selectLastAddition(getState(), date);
        return addition !== undefined && dispatch(commit(undoing(date, addition, services.device.uuid)));
    };
}

export const deleteSwings = (date: DateKey): SavingThunk => commit(swingsDeleted(date));

export function markRest(date: DateKey, isRest: boolean): SavingThunk {
    return (dispatch) => dispatch(commit(restMarked({ date, isRest, today: dispatch(readClock()) })));
}

export function changeGoal(goal: number): SavingThunk {
    return (dispatch) => dispatch(commit(goalChanged({ goal, today: dispatch(readClock()) })));
}
