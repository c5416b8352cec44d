import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { anyDate, anyDays, STRETCH, TEE } from '../../../test/support/practiceDays';
import { averageGap, comparePeriods, runningTotals, SIDES } from '../comparison';
import { monthPeriod } from '../dates';

const TODAY = '2027-01-07';
const anyPeriod = fc.tuple(anyDate, anyDate).map((dates) => ({ start: dates.toSorted()[0], end: dates.toSorted()[1] }));

test('a drill done in only one period stands against 0', () => {
    const log = logOf({ '2026-12-05': { drills: [{ drillId: 'tee', amount: 50 }] } }, { drills: [STRETCH, TEE] });
    const { drills } = comparePeriods(log, { subject: monthPeriod('2027-01'), baseline: monthPeriod('2026-12') }, TODAY);
    expect(drills).toEqual([{ drill: TEE, subject: 0, baseline: 50 }]);
});

test('the shorter of two periods has the shorter line', () => {
    const log = logOf({ '2027-01-01': { swings: 10 }, '2027-01-03': { swings: 20 }, '2027-01-06': { swings: 50 } });
    const periods = { subject: { start: '2027-01-05', end: '2027-01-06' }, baseline: { start: '2027-01-01', end: '2027-01-04' } };
    expect(runningTotals(comparePeriods(log, periods, TODAY))).toEqual({
        days: [0, 1, 2, 3, 4],
        subject: [0, 0, 50],
        baseline: [0, 10, 10, 30, 30],
    });
});

test('against a whole year, the line of 11 days ends at the nearest step', () => {
    const periods = { subject: { start: '2027-01-01', end: '2027-01-11' }, baseline: { start: '2026-01-01', end: '2026-12-31' } };
    const { days, subject } = runningTotals(comparePeriods(logOf({ '2027-01-11': { swings: 50 } }), periods, '2027-01-11'));
    expect([days[subject.length - 1], subject.at(-1)]).toEqual([10, 50]);
});

test("each line climbs from 0 to its period's total, whatever the two lengths", () => {
    fc.assert(
        fc.property(anyDays, anyPeriod, anyPeriod, (days, subject, baseline) => {
            const comparison = comparePeriods(logOf(days), { subject, baseline }, TODAY);
            const totals = runningTotals(comparison);
            for (const side of SIDES) {
                expect([totals[side][0], totals[side].at(-1)]).toEqual([0, comparison[side].swings]);
                expect(totals[side]).toEqual(totals[side].toSorted((a, b) => a - b));
            }
        })
    );
});

test('the gap between averages is that of the figures shown, and needs an at-bat on both sides', () => {
    expect(averageGap({ subject: { hits: 2, atBats: 3 }, baseline: { hits: 1, atBats: 3 } })).toBe(334);
    expect(averageGap({ subject: { hits: 2, atBats: 3 }, baseline: { hits: 0, atBats: 0 } })).toBeNull();
});
