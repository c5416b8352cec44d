import fc from 'fast-check';

import { scaleFor } from '../chartScale';

test('an axis holds the highest value in a few round steps, with no empty section above it', () => {
    fc.assert(
        fc.property(fc.oneof(fc.integer({ min: 40, max: 5000 }), fc.integer({ min: 40, max: 5_000_000 })), (highest) => {
            const { top, ticks } = scaleFor(highest);
            expect(top).toBeGreaterThanOrEqual(highest);
            expect(ticks.at(-2)).toBeLessThan(highest);
            expect(ticks.length).toBeLessThanOrEqual(5);
            expect(String(ticks[1])).toMatch(/^(1|2|25|5)0*$/);
        })
    );
});

test('an axis for nothing still has a height', () => {
    expect(scaleFor(0).ticks).toEqual([0, 10, 20, 30, 40]);
});
