import dayjs from 'dayjs';

import type { DateKey, MonthKey } from './records';

/** Both ends are included. */
export interface Period {
    start: DateKey;
    end: DateKey;
}

export const DAY_MS = 86_400_000;

const DATE_KEY = 'YYYY-MM-DD';
const LATE_NIGHT_END_HOUR = 4;

export const toDateKey = (moment: Date | number): DateKey => dayjs(moment).format(DATE_KEY);

/** Local midnight; `new Date(key)` would give UTC. */
export const toLocalDate = (date: DateKey): Date => dayjs(date).toDate();

export const isDateKey = (text: unknown): text is DateKey =>
    typeof text === 'string' && /^\d{4}-\d\d-\d\d$/.test(text) && dayjs(text).format(DATE_KEY) === text;

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export const dayOfMonth = (date: DateKey): number => Number(date.slice(8));

export const addDays = (date: DateKey, days: number): DateKey => dayjs(date).add(days, 'day').format(DATE_KEY);

export const addMonths = (month: MonthKey, months: number): MonthKey => dayjs(`${month}-01`).add(months, 'month').format('YYYY-MM');

export const januaryOf = (key: DateKey | MonthKey): MonthKey => `${key.slice(0, 4)}-01`;

export const isSameYear = (a: DateKey, b: DateKey): boolean => januaryOf(a) === januaryOf(b);

export const monthsOfYear = (month: MonthKey): MonthKey[] =>
    Array.from({ length: 12 }, (_, offset) => addMonths(januaryOf(month), offset));

export const daysBetween = (earlier: DateKey, later: DateKey): number => Math.round(dayjs(later).diff(earlier, 'day', true));

export function monthPeriod(month: MonthKey): Period {
    const start = `${month}-01`;
    return { start, end: dayjs(start).endOf('month').format(DATE_KEY) };
}

export function datesIn({ start, end }: Period): DateKey[] {
    return Array.from({ length: daysBetween(start, end) + 1 }, (_, offset) => addDays(start, offset));
}

/** A practice that ran past midnight may still be logged to the evening it began. */
export const isLateNight = (now: number): boolean => dayjs(now).hour() < LATE_NIGHT_END_HOUR;

/** When the date or `isLateNight` next changes. */
export function nextDayBoundary(now: number): number {
    const boundary = isLateNight(now)
        ? dayjs(now).hour(LATE_NIGHT_END_HOUR).startOf('hour')
        : dayjs(now).add(1, 'day').startOf('day');
    return boundary.valueOf();
}
