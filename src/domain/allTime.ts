import { DAY_MS, dayOfMonth, monthOf } from './dates';
import { allTimeSwings, daysNewestFirst, daysOf, hasRecord, pagesOf, swingsInMonth, swingsOn } from './days';
import type { LogDocument, MonthPage, Months } from './document';
import { type DrillTotal, drillTotals, tallyDrills } from './drillTotals';
import { memoByIdentity } from './memo';
import { type Milestone, milestonesOf } from './milestones';
import type { DateKey } from './records';

export interface DaysInARow {
    current: number;
    longest: number;
}

export interface AllTime {
    swings: number;
    firstSwingOn: DateKey | null;
    milestones: Milestone[];
    daysInARow: DaysInARow;
    drills: DrillTotal[];
}

/** Read as UTC, where every day is the same length. */
const dayNumber = (date: DateKey): number => Date.parse(date) / DAY_MS;

const loggedDayNumbers = memoByIdentity((page: MonthPage): number[] => {
    let dayZero: number | undefined;
    return daysOf(page)
        .filter(hasRecord)
        .map(({ date }) => (dayZero ??= dayNumber(date) - dayOfMonth(date)) + dayOfMonth(date));
});

const drillsInMonth = memoByIdentity((page: MonthPage) => tallyDrills(daysOf(page)));

/** Any record keeps a run going, rest included. An unlogged today does not end it. */
export function daysInARow(months: Months, today: DateKey): DaysInARow {
    const todayNumber = dayNumber(today);
    const runs = { current: 0, longest: 0 };
    let length = 0;
    let previous = -Infinity;
    for (const page of pagesOf(months)) {
        for (const day of loggedDayNumbers(page)) {
            if (day > todayNumber) return runs;
            length = day === previous + 1 ? length + 1 : 1;
            previous = day;
            if (length > runs.longest) runs.longest = length;
            if (day >= todayNumber - 1) runs.current = length;
        }
    }
    return runs;
}

/** The all-time total as it stood at the end of a day. */
export function swingsThrough(months: Months, date: DateKey): number {
    const earlierPages = Object.entries(months).filter(([month]) => month < monthOf(date));
    const lastDays = daysOf(months[monthOf(date)] ?? {}).filter((day) => day.date <= date);
    return [...earlierPages.map(([, page]) => swingsInMonth(page)), ...lastDays.map(swingsOn)].reduce(
        (sum, swings) => sum + swings,
        0
    );
}

/** Today, or a later day whose records were made in another time zone. */
export function lastDayOf(months: Months, today: DateKey): DateKey {
    for (const day of daysNewestFirst(months)) {
        if (day.date <= today) break;
        if (hasRecord(day)) return day.date;
    }
    return today;
}

export function allTimeOf({ months, drills }: LogDocument, today: DateKey): AllTime {
    const firstPage = pagesOf(months).find((page) => swingsInMonth(page) > 0) ?? {};
    return {
        swings: allTimeSwings(months),
        firstSwingOn: daysOf(firstPage).find((day) => swingsOn(day) > 0)?.date ?? null,
        milestones: milestonesOf(months),
        daysInARow: daysInARow(months, today),
        drills: drillTotals(drills, pagesOf(months).map(drillsInMonth)),
    };
}
