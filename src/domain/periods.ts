import dayjs from 'dayjs';

import { addMonths, daysBetween, monthOf, type Period, toDateKey } from './dates';
import type { DateKey } from './records';

export const PERIOD_KINDS = ['week', 'month', 'year', 'custom'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];
export type CalendarUnit = Exclude<PeriodKind, 'custom'>;

export const dayCount = ({ start, end }: Period): number => daysBetween(start, end) + 1;

export const isWithin = (date: DateKey, { start, end }: Period): boolean => date >= start && date <= end;

/** The whole day, week, month or year that lies `offset` of them from the one holding a date. Weeks start on Sunday. */
export function calendarPeriod(unit: CalendarUnit | 'day', date: DateKey, offset = 0): Period {
    const start = dayjs(date).startOf(unit).add(offset, unit);
    return { start: toDateKey(start.valueOf()), end: toDateKey(start.endOf(unit).valueOf()) };
}

/** A running period does not count the days that have not come yet. */
export const cutAt = ({ start, end }: Period, lastDay: DateKey): Period => ({ start, end: end < lastDay ? end : lastDay });

/** On March 30, that is all of February. */
export function sameDaysLastMonth(today: DateKey): Period {
    return { start: `${addMonths(monthOf(today), -1)}-01`, end: toDateKey(dayjs(today).subtract(1, 'month').valueOf()) };
}

/** An end that is moved past the other takes it along, so a range is never backwards. */
export function moveEdge(period: Period, edge: keyof Period, date: DateKey): Period {
    const moved = { ...period, [edge]: date };
    return moved.start <= moved.end ? moved : { start: date, end: date };
}
