import type { Entitlement } from '../domain/entitlement';

/** In the order that the Paywall offers them. */
export const BILLING_PERIODS = ['yearly', 'monthly'] as const;

export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export interface Product {
    id: string;
    period: BillingPeriod;
    /** As the store words it, in the buyer's currency. */
    price: string;
}

export type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'unreachable' | 'refused';

/** Every call but `purchase` rejects when the store cannot be reached. */
export interface Billing {
    /** Never empty. */
    getProducts(): Promise<Product[]>;
    purchase(productId: string, appUserId: string): Promise<PurchaseOutcome>;
    /** Like `getEntitlement`, but the store may first ask the player to sign in to it. Rejects if they decline. */
    restore(): Promise<Entitlement>;
    getEntitlement(): Promise<Entitlement>;
    /** Opens the store's subscription page. */
    manage(): Promise<void>;
}
