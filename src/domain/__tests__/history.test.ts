import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { lastDayOf } from '../allTime';
import { monthOf } from '../dates';
import { dayAt, kindsOn } from '../days';
import { findHistoryRecord, keyOfRecord, recordsOn } from '../history';
import { matchingSentence, NO_FILTER, searchHistory } from '../historySearch';
import { RECORD_KINDS } from '../records';

const WORDS = ['curve', 'tee', 'gulls', 'カーブ', '素振り', '50%', '(a+'];
const drills = WORDS.map((name) => ({ id: `drill ${name}`, name, unit: 'balls', archived: false }));

const word = fc.constantFrom(...WORDS);
const text = fc.array(word, { maxLength: 2 }).map((words) => words.join(' '));
const few = (fields) => fc.array(fc.record(fields), { maxLength: 2 });
const date = fc.integer({ min: 0, max: 500 }).map((offset) => new Date(Date.UTC(2026, 0, 1 + offset)).toISOString().slice(0, 10));
const day = fc.record({
    swings: fc.constantFrom(0, 30),
    rest: fc.boolean(),
    drills: few({ drillId: word.map((name) => `drill ${name}`) }),
    journals: few({ note: word, wentWell: text, noticed: text, nextFocus: text }),
    games: few({ opponent: text }),
});
const anyLog = fc.dictionary(date, day, { maxKeys: 12 }).map((days) => logOf(days, { drills }));

const search = (log, query, kind = 'all', limit = Infinity) => searchHistory(log, { kind, query }, limit);
const storedDays = (log) => Object.values(log.months).flatMap((page) => Object.values(page));

describe('the records of History', () => {
    test('each is listed once, newest day first, and is found again by its kind and id', () => {
        fc.assert(
            fc.property(anyLog, (log) => {
                const records = search(log, '');
                const expected = storedDays(log).flatMap(({ swingEntries, drillEntries, journalEntries, games, meta }) => [
                    ...swingEntries.slice(0, 1),
                    ...drillEntries,
                    ...journalEntries,
                    ...games,
                    ...(meta.isRest ? [meta] : []),
                ]);
                const datesOf = (list) => list.map((record) => record.date);
                expect(datesOf(records)).toEqual(datesOf(expected).sort().reverse());
                expect(new Set(records.map(keyOfRecord)).size).toBe(records.length);
                for (const record of records) expect(findHistoryRecord(log.months, record.kind, record.id)).toBe(record);
            })
        );
    });

    test('a day has a dot for exactly the kinds that it lists', () => {
        fc.assert(
            fc.property(anyLog, (log) => {
                for (const stored of storedDays(log)) {
                    expect([...new Set(recordsOn(stored).map(({ kind }) => kind))]).toEqual(kindsOn(stored));
                }
            })
        );
    });

    test('swings undone to zero are no record', () => {
        const log = logOf({ '2027-01-05': { swings: 10 } });
        const { swingEntries } = dayAt(log.months, '2027-01-05');
        swingEntries.push({ ...swingEntries[0], id: 'undo', count: -10 });
        expect(search(log, '')).toEqual([]);
    });

    test.each(['', '2027-02-30', '2027-01-06', 'constructor', '__proto__'])('the id "%s" finds nothing', (id) => {
        const { months } = logOf({ '2027-01-05': { swings: 10, rest: true, journals: [{}] } });
        for (const kind of RECORD_KINDS) expect(findHistoryRecord(months, kind, id)).toBeUndefined();
    });

    test('the calendar goes past this month only for a record dated there', () => {
        const lastMonth = (tomorrow) => monthOf(lastDayOf(logOf({ '2027-02-01': tomorrow }).months, '2027-01-31'));
        expect(lastMonth({ swings: 10 })).toBe('2027-02');
        expect(lastMonth({})).toBe('2027-01');
    });
});

describe('searching', () => {
    const wordsIn = ({ kind, entry, game }) =>
        ({
            drill: [entry?.drillId],
            journal: [entry?.note, entry?.wentWell, entry?.noticed, entry?.nextFocus],
            game: [game?.opponent],
        })[kind]?.flatMap((field) => field.split(' ')) ?? [];

    test('gives the newest records of the type that hold every word', () => {
        const kinds = fc.constantFrom('all', ...RECORD_KINDS);
        fc.assert(
            fc.property(anyLog, fc.array(word, { maxLength: 2 }), kinds, fc.nat(30), (log, words, kind, limit) => {
                const expected = search(log, '')
                    .filter((record) => kind === 'all' || record.kind === kind)
                    .filter((record) => words.every((each) => wordsIn(record).includes(each)));
                expect(search(log, words.join(' '), kind, limit)).toEqual(expected.slice(0, limit));
            })
        );
    });

    test.each([
        ['Harbor Gulls', 'ＧＵＬＬＳ'],
        ['Ｈａｒｂｏｒ　Ｇｕｌｌｓ', ' gulls  HARBOR '],
        ['港ガルズ', 'ｶﾞﾙｽﾞ'],
        ['ストレッチ', 'すとれっち'],
        ['港ｶﾞﾙｽﾞ', '港　ガルズ'],
    ])('finds "%s" by "%s" in a drill name, a journal and an opponent', (written, query) => {
        const log = logOf(
            {
                '2027-01-05': {
                    swings: 10,
                    drills: [{ drillId: 'd' }],
                    journals: [{ noticed: written }],
                    games: [{ opponent: written }],
                },
            },
            { drills: [{ id: 'd', name: written, unit: 'reps', archived: true }] }
        );
        expect(search(log, query).map(({ kind }) => kind)).toEqual(['drill', 'journal', 'game']);
    });

    test('follows a renamed drill, though its pages have not changed', () => {
        const log = logOf({ '2027-01-05': { drills: [{ drillId: 'drill tee' }] } }, { drills });
        const renamed = { ...log, drills: [{ ...drills[1], name: 'Cage' }] };
        expect([search(log, 'tee'), search(renamed, 'tee'), search(renamed, 'cage')].map(({ length }) => length)).toEqual([
            1, 0, 1,
        ]);
    });

    test('reads no month older than it needs', () => {
        const log = logOf({ '2026-12-05': { swings: 10 }, '2027-01-05': { swings: 10, rest: true } });
        const ownKeys = jest.fn(Reflect.ownKeys);
        log.months['2026-12'] = new Proxy(log.months['2026-12'], { ownKeys });
        expect(searchHistory(log, NO_FILTER, 2)).toHaveLength(2);
        expect(ownKeys).not.toHaveBeenCalled();
    });

    test.each([
        ['', undefined],
        ['CURVE', undefined],
        ['curve hips', 'My hips flew open'],
        ['1.5', 'Stride was 1.5 feet.'],
        ['始動', '始動を早くする'],
    ])('for "%s" the sentence shown is %s', (query, sentence) => {
        const entry = {
            note: 'Stayed back on the curve',
            wentWell: '',
            noticed: 'Late on the curve. My hips flew open! Stride was 1.5 feet.',
            nextFocus: '肩を開かない。始動を早くする。',
        };
        expect(matchingSentence(entry, query)).toBe(sentence);
    });
});
