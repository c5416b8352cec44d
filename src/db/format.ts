import type { DayLog, LogDocument, MonthPage } from '../domain/document';

export const STORE_VERSION = 1;
export const KEY_PREFIX = 'hitofuri/';
export const ROOT_KEY = `${KEY_PREFIX}root`;
export const PAGE_PREFIX = `${KEY_PREFIX}page/`;

// At most three UTF-8 bytes a code unit keeps a value under 1 MB; Android cannot read one over 2 MB.
const CHUNK_LENGTH = 300_000;
// iOS writes a value as an atomic file of its own only past 1,024 characters.
const ROOT_MIN_LENGTH = 1100;

/** Each page's name, and the keys whose values join into its JSON. */
export type PageTable = Record<string, string[]>;

export type NamedPage<Page = object> = [name: string, page: Page];

export class NewerStoreError extends Error {}

export const encodeRoot = (pages: PageTable): string => JSON.stringify({ version: STORE_VERSION, pages }).padEnd(ROOT_MIN_LENGTH);

export function decodeRoot(text: string): PageTable {
    const { version, pages } = JSON.parse(text) as { version: number; pages: PageTable };
    if (version > STORE_VERSION) throw new NewerStoreError();
    if (version !== STORE_VERSION || typeof pages !== 'object' || !Object.values(pages).every(Array.isArray))
        throw new Error('The root is damaged');
    return pages;
}

/** A page is one month of records, or one of the undated parts. */
export function toPages({ months, unreadMonths, ...undated }: LogDocument): Record<string, object> {
    return { ...undated, ...months };
}

export const isMonthName = (name: string): boolean => /^\d{4}-\d\d$/.test(name);

const isWholeDay = (day: DayLog): boolean =>
    [day.swingEntries, day.drillEntries, day.journalEntries, day.games].every(Array.isArray);

/** Checks the outline alone: checking every record would take a second at ten years. */
export function toMonth(page: object): MonthPage {
    if (!Object.values(page).every(isWholeDay)) throw new Error('A month has the wrong shape');
    return page as MonthPage;
}

/** The document less its months. */
export function fromUndatedPages(pages: NamedPage[], blank: LogDocument): LogDocument {
    const stored: LogDocument = { ...blank, ...Object.fromEntries(pages.filter(([name]) => name in blank)) };
    if (![stored.drills, stored.practiceSets].every(Array.isArray)) throw new Error('A page has the wrong shape');
    // A setting that the store lacks, such as one added by a later release, takes its default.
    return {
        ...stored,
        settings: { ...blank.settings, ...stored.settings },
        installation: { ...blank.installation, ...stored.installation },
    };
}

export function encodePage(page: object): string[] {
    const json = JSON.stringify(page);
    const chunks: string[] = [];
    for (let start = 0; start < json.length;) {
        let end = start + CHUNK_LENGTH;
        // Half a surrogate pair would not survive the trip through UTF-8.
        if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
        chunks.push(json.slice(start, end));
        start = end;
    }
    return chunks;
}

export function decodePage(chunks: (string | null)[]): object {
    if (chunks.includes(null)) throw new Error('A page is missing');
    const page: unknown = JSON.parse(chunks.join(''));
    if (typeof page !== 'object' || page === null) throw new Error('A page is damaged');
    return page;
}
