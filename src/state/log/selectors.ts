import { dayAt, goalOn, holdsKind, swingsOn } from '../../domain/days';
import { blankDay, type DayLog, type LogDocument, type Months } from '../../domain/document';
import type { DateKey } from '../../domain/records';
import { selectToday } from '../runtime/selectors';
import type { RootState } from '../types';

const blankDays = new Map<DateKey, DayLog>();

export const selectLog = (state: RootState): LogDocument => state.log;

export const selectMonths = (state: RootState): Months => state.log.months;

/** A day with nothing stored gives the same blank object each time, so its screen does not render again. */
export function selectDay(state: RootState, date: DateKey): DayLog {
    const day = dayAt(state.log.months, date) ?? blankDays.get(date);
    if (day) return day;
    blankDays.set(date, blankDay(date));
    return selectDay(state, date);
}

export const selectSwingsOn = (state: RootState, date: DateKey): number => swingsOn(selectDay(state, date));

export const selectGoalOn = (state: RootState, date: DateKey): number => goalOn(state.log, date, selectToday(state));

export const selectIsRest = (state: RootState, date: DateKey): boolean => holdsKind(selectDay(state, date), 'rest');
