import { daysOf, pagesOf } from './days';
import type { LogDocument, MonthPage } from './document';
import { type HistoryRecord, recordsOn } from './history';
import { memoByIdentity } from './memo';
import { type JournalEntry, type RecordKind, REFLECTIONS } from './records';
import { searchForm } from './typedText';

export interface HistoryFilter {
    kind: RecordKind | 'all';
    /** As typed. A record must hold every word of it, in any order. */
    query: string;
}

export const NO_FILTER: HistoryFilter = { kind: 'all', query: '' };

const SENTENCE_BREAK = /[.!?]\s+|[。！？\n]/;

const wordsOf = (query: string): string[] => searchForm(query).split(/\s+/).filter(Boolean);

const recordsNewestFirst = memoByIdentity((page: MonthPage) => [...daysOf(page)].reverse().flatMap(recordsOn));

function writtenText(record: HistoryRecord): string {
    if (record.kind === 'journal') return [record.entry.note, ...REFLECTIONS.map((field) => record.entry[field])].join('\n');
    return record.kind === 'game' ? record.game.opponent : '';
}

/** In step with `recordsNewestFirst`. Drill names are not here: renaming a drill leaves its pages as they were. */
const foldedTextsIn = memoByIdentity((page: MonthPage) =>
    recordsNewestFirst(page).map((record) => searchForm(writtenText(record)))
);

/** The newest `limit` records that pass the filter. Months older than the last of them are never read. */
export function searchHistory(
    { months, drills }: Pick<LogDocument, 'months' | 'drills'>,
    { kind, query }: HistoryFilter,
    limit: number
): HistoryRecord[] {
    const words = wordsOf(query);
    const holdsWords = (folded = ''): boolean => words.every((word) => folded.includes(word));
    const namedDrills = new Set(drills.filter(({ name }) => holdsWords(searchForm(name))).map(({ id }) => id));

    function matchesIn(page: MonthPage): readonly HistoryRecord[] {
        if (words.length === 0) return recordsNewestFirst(page);
        const texts = foldedTextsIn(page);
        return recordsNewestFirst(page).filter((record, index) =>
            record.kind === 'drill' ? namedDrills.has(record.entry.drillId) : holdsWords(texts[index])
        );
    }

    const found: HistoryRecord[] = [];
    for (const page of [...pagesOf(months)].reverse()) {
        if (found.length >= limit) break;
        found.push(...matchesIn(page).filter((record) => kind === 'all' || record.kind === kind));
    }
    return found.slice(0, limit);
}

/** The sentence that made an entry match, where its note alone does not show why. */
export function matchingSentence(entry: JournalEntry, query: string): string | undefined {
    const unseen = wordsOf(query).find((word) => !searchForm(entry.note).includes(word));
    if (unseen === undefined) return undefined;
    return REFLECTIONS.flatMap((field) => entry[field].split(SENTENCE_BREAK)).find((sentence) =>
        searchForm(sentence).includes(unseen)
    );
}
