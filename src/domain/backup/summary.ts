import { addDays } from '../dates';
import { allTimeSwings, daysNewestFirst, hasRecord, holdsKind } from '../days';
import type { DayLog, LogDocument } from '../document';
import type { DateKey } from '../records';
import type { PortableLog } from './assemble';

export const COUNTED_KINDS = ['swings', 'drill', 'journal', 'game', 'rest', 'set'] as const;

export type RecordCounts = Record<(typeof COUNTED_KINDS)[number], number>;

export const EXPORT_DUE_DAYS = 30;

export function countRecords({ months, practiceSets }: PortableLog): RecordCounts {
    const days = [...daysNewestFirst(months)];
    const total = (count: (day: DayLog) => number): number => days.reduce((sum, day) => sum + count(day), 0);
    return {
        swings: allTimeSwings(months),
        drill: total((day) => day.drillEntries.length),
        journal: total((day) => day.journalEntries.length),
        game: total((day) => day.games.length),
        rest: days.filter((day) => holdsKind(day, 'rest')).length,
        set: practiceSets.length,
    };
}

/** True once a record dated after the last export has waited `EXPORT_DUE_DAYS`. */
export function isExportDue({ months, installation: { lastExportOn } }: LogDocument, today: DateKey): boolean {
    for (const day of daysNewestFirst(months, addDays(today, -EXPORT_DUE_DAYS))) {
        if (hasRecord(day)) return lastExportOn === null || day.date > lastExportOn;
    }
    return false;
}
