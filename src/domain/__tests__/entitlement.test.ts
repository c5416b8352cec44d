import fc from 'fast-check';

import { afterStoreAnswer, FREE_PLAN, isCacheStale, isPremiumAt } from '../entitlement';

const HOUR = 3_600_000;
const until = (end, fields = {}) => ({
    ...FREE_PLAN,
    premium: true,
    productId: 'yearly',
    expiresAt: new Date(end).toISOString(),
    ...fields,
});

test('Premium holds to the last millisecond before its expiry, and not at it', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 4e12 }), (end) => {
            expect([end - 1, end, end + 1].map((now) => isPremiumAt(until(end), now))).toEqual([true, false, false]);
        })
    );
});

test('a date in the future grants nothing once the store has said no', () => {
    expect(isPremiumAt(until(HOUR, { premium: false }), 0)).toBe(false);
    expect(isPremiumAt(FREE_PLAN, 0)).toBe(false);
});

test('an empty answer ends Premium and remembers what it was', () => {
    expect(afterStoreAnswer(until(HOUR), FREE_PLAN)).toEqual({ ...FREE_PLAN, productId: 'yearly' });
});

test.each([
    ['the same answer', until(HOUR), until(HOUR), false],
    ['the free plan again', FREE_PLAN, { ...FREE_PLAN }, false],
    ['a renewal', until(HOUR), until(2 * HOUR), true],
    ['a refund', until(HOUR), until(HOUR, { premium: false }), true],
    ['a change of plan', until(HOUR), until(HOUR, { productId: 'monthly' }), true],
    ['a lease that gained 23 hours', until(0, { isLease: true }), until(23 * HOUR, { isLease: true }), false],
    ['a lease that gained a day', until(0, { isLease: true }), until(24 * HOUR, { isLease: true }), true],
])('whether %s is worth caching', (_case, cached, current, isStale) => {
    expect(isCacheStale(cached, current)).toBe(isStale);
});
