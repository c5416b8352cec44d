import { addDays, daysBetween, type Period } from './dates';
import { daysOf, holdsKind } from './days';
import type { MonthPage } from './document';
import type { DateKey } from './records';

/** The seven days that the Today screen offers: the last seven, or as many weeks earlier as it takes to hold an older day. */
export function recentDays(today: DateKey, shown: DateKey = today): Period {
    const end = addDays(today, -7 * Math.floor(daysBetween(shown, today) / 7));
    return { start: addDays(end, -6), end };
}

/** Today looks back for a goal, a focus and any swing at all. An earlier day with a goal and swings ends all three searches. */
export function endsLookBack(page: MonthPage, today: DateKey): boolean {
    const { start } = recentDays(today);
    return daysOf(page).some((day) => day.date < start && day.meta !== null && holdsKind(day, 'swings'));
}
