import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { anyDays, sum } from '../../../test/support/practiceDays';
import { milestonesOf, nextThreshold, thresholdCrossed } from '../milestones';

const THRESHOLDS = [1000, 5000, 10_000, 25_000, 50_000, 100_000, 200_000, 300_000, 400_000];
const anyTotal = fc.oneof(fc.nat(399_999), fc.constantFrom(...THRESHOLDS.slice(0, -1).flatMap((value) => [value - 1, value])));

test('the next threshold is the lowest one above the total', () => {
    fc.assert(fc.property(anyTotal, (total) => expect(nextThreshold(total)).toBe(THRESHOLDS.find((value) => value > total))));
});

test('a rise crosses the highest threshold that it passes, and a fall crosses none', () => {
    fc.assert(
        fc.property(anyTotal, anyTotal, (before, after) => {
            expect(thresholdCrossed(before, after)).toBe(THRESHOLDS.findLast((value) => value > before && value <= after) ?? null);
        })
    );
});

test('each milestone has the first day on which the total reached it, and one more lies ahead', () => {
    fc.assert(
        fc.property(anyDays, (days) => {
            const dates = Object.keys(days).sort();
            const totals = dates.map((_, index) => sum(dates.slice(0, index + 1).map((date) => days[date].swings)));
            const all = THRESHOLDS.map((threshold) => ({
                threshold,
                reachedOn: dates[totals.findIndex((total) => total >= threshold)] ?? null,
            }));
            expect(milestonesOf(logOf(days).months)).toEqual(all.slice(0, all.findIndex(({ reachedOn }) => !reachedOn) + 1));
        })
    );
});

test('one day can reach several milestones', () => {
    expect(milestonesOf(logOf({ '2027-01-05': { swings: 5000 } }).months)).toEqual([
        { threshold: 1000, reachedOn: '2027-01-05' },
        { threshold: 5000, reachedOn: '2027-01-05' },
        { threshold: 10_000, reachedOn: null },
    ]);
});

test('a threshold that was touched and then undone on the same day is not reached', () => {
    const { months } = logOf({ '2027-01-05': { swings: 1000 }, '2027-01-06': { swings: 10 } });
    const { swingEntries } = months['2027-01']['2027-01-05'];
    swingEntries.push({ ...swingEntries[0], id: 'undo', count: -10 });
    expect(milestonesOf(months)[0]).toEqual({ threshold: 1000, reachedOn: '2027-01-06' });
});
