import type { LogDocument } from './document';
import type { DateKey, Language } from './records';
import { loggedDatesFrom } from './reminderDays';

/** Everything that the scheduled reminders depend on. */
export interface ReminderNeed {
    time: string;
    language: Language;
    today: DateKey;
    zoneOffset: number;
    /** Today and later. */
    loggedDates: DateKey[];
}

/** Null while the reminder is off. */
export function reminderNeed({ settings, months }: LogDocument, today: DateKey, zoneOffset: number): ReminderNeed | null {
    if (!settings.reminderOn) return null;
    const { reminderTime: time, language } = settings;
    return { time, language, today, zoneOffset, loggedDates: loggedDatesFrom(months, today) };
}

const isSame = (a: ReminderNeed | null, b: ReminderNeed | null): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The least work that leads from one need to the next: a day's first record costs one call, and later taps none. */
export function reminderStep(before: ReminderNeed | null, after: ReminderNeed | null): 'none' | 'cancelToday' | 'rebuild' {
    if (isSame(before, after)) return 'none';
    const withTodayLogged = before && { ...before, loggedDates: [before.today, ...before.loggedDates] };
    return withTodayLogged && isSame(withTodayLogged, after) ? 'cancelToday' : 'rebuild';
}
