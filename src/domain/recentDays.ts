import { addDays, type Period } from './dates';
import { daysOf, holdsKind } from './days';
import type { MonthPage } from './document';
import type { DateKey } from './records';

/** The days that the Today screen offers. */
export const recentDays = (today: DateKey): Period => ({ start: addDays(today, -6), end: today });

/** Today looks back for a goal, a focus and any swing at all. An earlier day with a goal and swings ends all three searches. */
export function endsLookBack(page: MonthPage, today: DateKey): boolean {
    const { start } = recentDays(today);
    return daysOf(page).some((day) => day.date < start && day.meta !== null && holdsKind(day, 'swings'));
}
