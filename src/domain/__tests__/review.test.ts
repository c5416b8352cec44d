import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { anyDate, anyDays, sum } from '../../../test/support/practiceDays';
import { addDays, datesIn, monthPeriod } from '../dates';
import { excerptOf, reviewPeriod } from '../review';

const TODAY = '2027-01-07';
const DECEMBER = monthPeriod('2026-12');

test.each([
    ['2026-12-01', 'day', 31],
    ['2026-01-15', 'month', 12],
    ['2017-06-01', 'year', 10],
])('from %s to the end of 2026 is drawn by %s, in %d bars', (start, unit, count) => {
    const { barUnit, bars } = reviewPeriod(logOf(), { start, end: '2026-12-31' }, TODAY);
    expect([barUnit, bars.length]).toEqual([unit, count]);
});

test("the bars add up to the period's swings", () => {
    fc.assert(
        fc.property(anyDays, anyDate, fc.oneof(fc.nat(100), fc.nat(2000)), (days, end, length) => {
            const { bars, summary } = reviewPeriod(logOf(days), { start: addDays(end, -length), end }, TODAY);
            expect(sum(bars.map(({ swings }) => swings))).toBe(summary.swings);
        })
    );
});

test('earlier swings count towards milestones, but only those reached in the period are listed', () => {
    const log = logOf({ '2026-11-30': { swings: 4000 }, '2026-12-31': { swings: 1000 }, '2027-01-01': { swings: 5000 } });
    expect(reviewPeriod(log, DECEMBER, TODAY)).toMatchObject({
        allTimeSwings: 5000,
        milestones: [{ threshold: 5000, reachedOn: '2026-12-31' }],
    });
});

test('a full period lists its latest games, counts them all, and quotes the journal from first day to last', () => {
    const log = logOf(
        Object.fromEntries(datesIn(DECEMBER).map((date) => [date, { journals: [{}], games: [{ type: 'practice' }] }]))
    );
    const { latestGames, gamesByType, journal } = reviewPeriod(log, DECEMBER, TODAY);
    expect([latestGames.total, latestGames.shown.length, latestGames.shown[0].date]).toEqual([31, 20, '2026-12-12']);
    expect(gamesByType.map(({ type, games }) => `${type} ${games.played}`)).toEqual(['official 0', 'practice 31']);
    expect(journal.shown.map(({ date }) => Number(date.slice(8)))).toEqual([1, 5, 10, 14, 18, 22, 27, 31]);
});

test('an excerpt is cut between characters and says that it was cut', () => {
    expect(excerptOf('🔥'.repeat(200))).toBe('🔥'.repeat(200));
    expect(excerptOf('🔥'.repeat(201))).toBe(`${'🔥'.repeat(200)}…`);
});
