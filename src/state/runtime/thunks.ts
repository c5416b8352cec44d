import type { DateKey } from '../../domain/records';
import type { AppThunk } from '../types';
import { selectIsLogOpen, selectToday } from './selectors';
import { appResumed, clockRead } from './slice';

/** Brings the state up to this moment and returns today's date. Timers sleep in the background, so every write asks afresh. */
export const readClock = (): AppThunk<DateKey> => (dispatch, getState) => {
    dispatch(clockRead(Date.now()));
    return selectToday(getState());
};

export const resumeApp = (): AppThunk => (dispatch, getState) => {
    dispatch(readClock());
    if (selectIsLogOpen(getState())) dispatch(appResumed());
};
