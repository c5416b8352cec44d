import fc from 'fast-check';

import { batchToGoal, entryCounts, standingAdditions, swingTotal } from '../swings';

const sum = (counts) => counts.reduce((total, count) => total + count, 0);

test('a batch is twenties and at most one ten', () => {
    expect(entryCounts(50)).toEqual([20, 20, 10]);
    expect(entryCounts(-30)).toEqual([-20, -10]);
    expect(entryCounts(0)).toEqual([]);
});

test('in whatever order a restored file lists its entries, undoing them all ends at exactly 0', () => {
    const entry = fc.record({ count: fc.constantFrom(10, 20, -10, -20), batchId: fc.constantFrom(undefined, 'a', 'b') });
    fc.assert(
        fc.property(fc.array(entry, { maxLength: 30 }), (entries) => {
            const counts = standingAdditions(entries).map(({ count }) => count);
            expect(counts.filter((count) => count <= 0)).toEqual([]);
            expect(sum(counts)).toBe(swingTotal(entries));
        }),
        { numRuns: 500 }
    );
});

test('an undo that names no batch leaves the rest of the newest one', () => {
    const entries = [{ count: 20 }, { count: 20, batchId: 'a' }, { count: 10, batchId: 'a' }, { count: -10 }];
    expect(standingAdditions(entries).map(({ count }) => count)).toEqual([20, 20]);
});

test.each([
    [40, 100, 60],
    [40, 155, 120],
    [120, 100, 0],
])('from %d, a goal of %d takes a batch of %d', (swings, goal, batch) => {
    expect(batchToGoal(swings, goal)).toBe(batch);
});
