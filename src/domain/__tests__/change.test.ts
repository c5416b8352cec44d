import fc from 'fast-check';

import { changeBetween } from '../change';

test.each([
    [1000, 1200, 200, 20],
    [2000, 2010, 10, 1],
    [2000, 1990, -10, -1],
    [2010, 2000, -10, 0],
    [500, 0, -500, -100],
    [0, 300, 300, null],
    [0, 0, 0, null],
    [0.1, 0.3, 0.2, 200],
])('from %d to %d is a difference of %d and %p percent', (before, after, difference, percent) => {
    expect(changeBetween(before, after)).toEqual({ difference, percent });
});

test('a rise and a fall of the same size round alike, halves away from zero', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 400 }), fc.nat(400), (before, wanted) => {
            const step = Math.min(wanted, before);
            const size = Math.floor((step * 200 + before) / (before * 2));
            expect(changeBetween(before, before + step).percent).toBe(size);
            expect(changeBetween(before, before - step).percent + size).toBe(0);
        })
    );
});
