import { decodePage, fromUndatedPages, isMonthName, type NamedPage, type PageTable, toMonth } from './format';
import type { LogDocument, MonthPage, Months } from '../domain/document';
import type { MonthKey } from '../domain/records';
import type { KeyValueStorage } from '../services/storage';

export type IsFarEnough = (month: MonthPage) => boolean;

// Few enough that a tap never waits for their parsing.
const MONTHS_AT_ONCE = 2;

function readPages(storage: KeyValueStorage, table: PageTable, names: string[]): Promise<NamedPage[]> {
    return Promise.all(names.map(async (name) => [name, decodePage(await storage.read(table[name] ?? []))]));
}

/** Reads in the order given, and stops soon after a month that is far enough. */
export async function readMonths(
    storage: KeyValueStorage,
    table: PageTable,
    names: MonthKey[],
    isFarEnough?: IsFarEnough
): Promise<Months> {
    const months: NamedPage<MonthPage>[] = [];
    for (let start = 0; start < names.length; start += MONTHS_AT_ONCE) {
        const pages = await readPages(storage, table, names.slice(start, start + MONTHS_AT_ONCE));
        months.push(...pages.map(([name, page]): NamedPage<MonthPage> => [name, toMonth(page)]));
        if (months.slice(start).some(([, month]) => isFarEnough?.(month))) break;
    }
    return Object.fromEntries(months);
}

/** The undated pages, and the months from the newest back. */
export async function readDocument(
    storage: KeyValueStorage,
    table: PageTable,
    blank: LogDocument,
    isFarEnough?: IsFarEnough
): Promise<LogDocument> {
    const monthNames = Object.keys(table).filter(isMonthName).sort().reverse();
    const undatedNames = Object.keys(table).filter((name) => !isMonthName(name));
    const [undated, months] = await Promise.all([
        readPages(storage, table, undatedNames),
        readMonths(storage, table, monthNames, isFarEnough),
    ]);
    return { ...fromUndatedPages(undated, blank), months, unreadMonths: monthNames.filter((name) => !(name in months)) };
}
