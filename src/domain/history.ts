import { isDateKey } from './dates';
import { dayAt, daysOf, findRecord, holdsKind, type RecordList, swingsOn } from './days';
import type { DayLog, MonthPage, Months } from './document';
import { type NumberedGame, numberGames } from './gameList';
import { memoByIdentity } from './memo';
import { type DateKey, type DrillEntry, type JournalEntry, RECORD_KINDS, type RecordKind } from './records';

/** One line of History. A day has at most one of swings and one of rest, so their id is the date. */
export type HistoryRecord = { id: string; date: DateKey } & (
    | { kind: 'swings'; total: number }
    | { kind: 'drill'; entry: DrillEntry }
    | { kind: 'journal'; entry: JournalEntry }
    | ({ kind: 'game' } & NumberedGame)
    | { kind: 'rest' }
);

export const LIST_OF_KIND = {
    drill: 'drillEntries',
    journal: 'journalEntries',
    game: 'games',
} as const satisfies Partial<Record<RecordKind, RecordList>>;

export const isRecordKind = (value: unknown): value is RecordKind => RECORD_KINDS.some((kind) => kind === value);

/** These have no editor of their own: they are changed on their day's counter. */
export const isWholeDayKind = (kind: RecordKind): kind is 'swings' | 'rest' => !(kind in LIST_OF_KIND);

/** The counter cannot open a day after today. */
export const isEditable = ({ kind, date }: HistoryRecord, today: DateKey): boolean => !isWholeDayKind(kind) || date <= today;

/** An id alone is unique only within its kind. */
export const keyOfRecord = ({ kind, id }: Pick<HistoryRecord, 'kind' | 'id'>): string => `${kind}:${id}`;

/** In the order of the day's dots, then in the order they were entered. */
export const recordsOn = memoByIdentity((day: DayLog): readonly HistoryRecord[] => {
    const { date } = day;
    const records: HistoryRecord[] = [];
    if (holdsKind(day, 'swings')) records.push({ kind: 'swings', id: date, date, total: swingsOn(day) });
    for (const entry of day.drillEntries) records.push({ kind: 'drill', id: entry.id, date, entry });
    for (const entry of day.journalEntries) records.push({ kind: 'journal', id: entry.id, date, entry });
    for (const { game, number } of numberGames(day.games)) records.push({ kind: 'game', id: game.id, date, game, number });
    if (holdsKind(day, 'rest')) records.push({ kind: 'rest', id: date, date });
    return records;
});

export function findHistoryRecord(months: Months, kind: RecordKind, id: string): HistoryRecord | undefined {
    const date = isWholeDayKind(kind) ? id : findRecord(months, LIST_OF_KIND[kind], id)?.date;
    const day = isDateKey(date) ? dayAt(months, date) : undefined;
    return day && recordsOn(day).find((record) => record.kind === kind && record.id === id);
}

/** In a list that runs newest first: the record itself or, once it is deleted or filtered out, one from about its day. */
export function nearestRecord(records: readonly HistoryRecord[], wanted: HistoryRecord | undefined): HistoryRecord | undefined {
    if (!wanted) return records[0];
    const itself = records.find((record) => keyOfRecord(record) === keyOfRecord(wanted));
    return itself ?? records.find(({ date }) => date <= wanted.date) ?? records.at(-1);
}

export const countRecordsIn = (page: MonthPage, kind: RecordKind): number =>
    daysOf(page)
        .flatMap(recordsOn)
        .filter((record) => record.kind === kind).length;

export const kindsIn = memoByIdentity((page: MonthPage): readonly RecordKind[] =>
    RECORD_KINDS.filter((kind) => daysOf(page).some((day) => holdsKind(day, kind)))
);
