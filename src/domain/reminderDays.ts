import { addDays, toDateKey, toLocalDate } from './dates';
import { daysIn, hasRecord } from './days';
import type { Months } from './document';
import type { DateKey } from './records';

export interface PlannedReminder {
    date: DateKey;
    at: Date;
}

/** A repeating notification cannot skip a day, so each day has its own. iOS holds 64. */
const DAYS_AHEAD = 60;

/** The local moment of `HH:mm` on a date. A time that the clocks skip moves on with them. */
export function momentOn(date: DateKey, time: string): Date {
    const moment = toLocalDate(date);
    moment.setHours(Number(time.slice(0, 2)), Number(time.slice(3)));
    return moment;
}

export function planReminders(now: number, time: string, skippedDates: readonly DateKey[]): PlannedReminder[] {
    const today = toDateKey(now);
    return Array.from({ length: DAYS_AHEAD }, (_, offset) => addDays(today, offset))
        .map((date) => ({ date, at: momentOn(date, time) }))
        .filter(({ date, at }) => at.getTime() > now && !skippedDates.includes(date));
}

/** Days after today hold records when they were made in another time zone. */
export function loggedDatesFrom(months: Months, today: DateKey): DateKey[] {
    return daysIn(months, { start: today, end: addDays(today, DAYS_AHEAD) })
        .filter(hasRecord)
        .map(({ date }) => date);
}
