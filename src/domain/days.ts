import { monthOf, type Period } from './dates';
import type { DayLog, LogDocument, MonthPage, Months } from './document';
import { DEFAULT_GOAL } from './limits';
import { memoByIdentity } from './memo';
import { type DateKey, RECORD_KINDS, type RecordKind } from './records';
import { swingTotal } from './swings';

/** The lists whose records are edited and deleted one at a time. */
export type RecordList = 'drillEntries' | 'journalEntries' | 'games';
export type RecordIn<List extends RecordList> = DayLog[List][number];

function valuesByKey<Value>(table: Record<string, Value>): Value[] {
    return Object.entries(table)
        .sort(([a], [b]) => (a < b ? -1 : 1))
        .map(([, value]) => value);
}

/** Oldest first. */
export const pagesOf = memoByIdentity((months: Months): readonly MonthPage[] => valuesByKey(months));

/** Oldest first. A stored day may hold no record, only its goal. */
export const daysOf = memoByIdentity((page: MonthPage): readonly DayLog[] => valuesByKey(page));

export const dayAt = (months: Months, date: DateKey): DayLog | undefined => months[monthOf(date)]?.[date];

/** The stored days of a period, oldest first. */
export function daysIn(months: Months, { start, end }: Period): DayLog[] {
    return Object.keys(months)
        .filter((month) => month >= monthOf(start) && month <= monthOf(end))
        .sort()
        .flatMap((month) => daysOf(months[month] ?? {}))
        .filter(({ date }) => date >= start && date <= end);
}

/** Lazy, so a search that ends in a recent day never touches older months. Unmemoised, so it is safe on a draft. */
export function* daysNewestFirst(months: Months, through: DateKey = '9999-12-31'): Generator<DayLog> {
    for (const month of Object.keys(months).sort().reverse()) {
        if (month > monthOf(through)) continue;
        yield* valuesByKey(months[month] ?? {})
            .filter(({ date }) => date <= through)
            .reverse();
    }
}

export function findRecord<List extends RecordList>(months: Months, list: List, id: string): RecordIn<List> | undefined {
    for (const day of daysNewestFirst(months)) {
        const records: RecordIn<List>[] = day[list];
        const match = records.find((record) => record.id === id);
        if (match) return match;
    }
    return undefined;
}

export const swingsOn = memoByIdentity((day: DayLog): number => swingTotal(day.swingEntries));

export const swingsInMonth = memoByIdentity((page: MonthPage): number =>
    Object.values(page).reduce((sum, day) => sum + swingsOn(day), 0)
);

export const allTimeSwings = (months: Months): number => Object.values(months).reduce((sum, page) => sum + swingsInMonth(page), 0);

const HOLDS_KIND: Record<RecordKind, (day: DayLog) => boolean> = {
    swings: (day) => swingsOn(day) > 0,
    drill: (day) => day.drillEntries.length > 0,
    journal: (day) => day.journalEntries.length > 0,
    game: (day) => day.games.length > 0,
    rest: (day) => day.meta?.isRest === true,
};

export const holdsKind = (day: DayLog | undefined, kind: RecordKind): boolean => day !== undefined && HOLDS_KIND[kind](day);

export const kindsOn = (day: DayLog | undefined): RecordKind[] => RECORD_KINDS.filter((kind) => holdsKind(day, kind));

export const hasRecord = (day: DayLog | undefined): boolean => RECORD_KINDS.some((kind) => holdsKind(day, kind));

export const isPracticeDay = (day: DayLog | undefined): boolean => holdsKind(day, 'swings') || holdsKind(day, 'drill');

/** A goal change never reaches back: a past day without a goal of its own inherits the one before it. */
export function goalOn({ months, settings }: Pick<LogDocument, 'months' | 'settings'>, date: DateKey, today: DateKey): number {
    const meta = dayAt(months, date)?.meta;
    if (meta) return meta.goal;
    if (date >= today) return settings.defaultGoal;
    for (const day of daysNewestFirst(months, date)) {
        if (day.meta) return day.meta.goal;
    }
    return DEFAULT_GOAL;
}
