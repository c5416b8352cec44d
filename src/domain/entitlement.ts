import { DAY_MS } from './dates';

export interface Entitlement {
    premium: boolean;
    expiresAt: string | null;
    productId: string;
    appUserId: string;
    /** Google Play gives no end date. `expiresAt` is then how long its answer is trusted, and is never shown. */
    isLease?: boolean;
}

export interface Account {
    appUserId: string;
    /** Null for a device-only account. */
    email: string | null;
    /** A signed-out account waits on the device, and keeps its id if its owner signs in again. */
    isSignedOut?: boolean;
}

export const FREE_PLAN: Entitlement = { premium: false, expiresAt: null, productId: '', appUserId: '' };

export const LEASE_MS = 7 * DAY_MS;

/** In epoch milliseconds. */
export const endOf = ({ expiresAt }: Entitlement): number => (expiresAt === null ? Infinity : Date.parse(expiresAt));

export const isPremiumAt = (entitlement: Entitlement, now: number): boolean => entitlement.premium && now < endOf(entitlement);

/** A store forgets a subscription that has ended. Its product is kept, so that the app can say that it ended. */
export function afterStoreAnswer(known: Entitlement, answer: Entitlement): Entitlement {
    return { ...answer, productId: answer.productId || known.productId };
}

/** A lease moves with every check, so it is worth a write only once it has gained a day. */
export function isCacheStale(cached: Entitlement, current: Entitlement): boolean {
    if ((['premium', 'productId', 'appUserId', 'isLease'] as const).some((key) => cached[key] !== current[key])) return true;
    return current.isLease ? Math.abs(endOf(current) - endOf(cached)) >= DAY_MS : cached.expiresAt !== current.expiresAt;
}
