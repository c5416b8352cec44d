import type { Entitlement } from '../domain/entitlement';

export interface Product {
    id: string;
    period: 'monthly' | 'yearly';
    /** As the store words it, in the buyer's currency. */
    price: string;
}

export type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'unreachable' | 'refused';

/** Every call but `purchase` rejects when the store cannot be reached. */
export interface Billing {
    getProducts(): Promise<Product[]>;
    purchase(productId: string, appUserId: string): Promise<PurchaseOutcome>;
    restore(): Promise<Entitlement>;
    getEntitlement(): Promise<Entitlement>;
    manage(): Promise<void>;
}
