import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { anyDate, anyDays, FIRST_DAY, TEE } from '../../../test/support/practiceDays';
import { allTimeOf, daysInARow, lastDayOf, swingsThrough } from '../allTime';
import { datesIn } from '../dates';
import { dayAt, hasRecord } from '../days';
import { summarisePeriod } from '../periodSummary';

const { months } = logOf({
    '2026-12-30': { swings: 10 },
    '2026-12-31': { rest: true },
    '2027-01-01': { journals: [{}] },
    '2027-01-02': { games: [{}] },
    '2027-01-03': {},
});

test.each([
    ['a logged today', '2027-01-02', 4],
    ['an unlogged today', '2027-01-03', 4],
    ['a missed yesterday', '2027-01-04', 0],
])('any record keeps a run, across the new year: %s', (_, today, current) => {
    expect(daysInARow(months, today)).toEqual({ current, longest: 4 });
});

test('runs agree with ticking off a calendar', () => {
    fc.assert(
        fc.property(anyDays, anyDate, (days, today) => {
            const log = logOf(days);
            const ticks = datesIn({ start: FIRST_DAY, end: today }).map((date) => (hasRecord(dayAt(log.months, date)) ? 'x' : ' '));
            const runs = ticks
                .join('')
                .replace(/ $/, '')
                .split(' ')
                .map((run) => run.length);
            expect(daysInARow(log.months, today)).toEqual({ current: runs.at(-1), longest: Math.max(...runs) });
        })
    );
});

test('all time agrees with a period that holds the whole log', () => {
    fc.assert(
        fc.property(anyDays, anyDate, (days, date) => {
            const log = logOf(days, { drills: [TEE] });
            const through = (end) => summarisePeriod(log, { start: FIRST_DAY, end }, date);
            const { swings, drills, swingDays } = through('2024-12-31');
            expect(allTimeOf(log, date)).toMatchObject({ swings, drills, firstSwingOn: swingDays[0]?.date ?? null });
            expect(swingsThrough(log.months, date)).toBe(through(date).swings);
        })
    );
});

test('the last day is today, unless a record from another time zone is later', () => {
    expect(lastDayOf(months, '2027-01-07')).toBe('2027-01-07');
    expect(lastDayOf(months, '2026-12-31')).toBe('2027-01-02');
});
