import { type Entitlement, FREE_PLAN } from '../../src/domain/entitlement';
import type { Billing } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/storage';
import type { Switches } from '../switches';

const MONTH_MS = 30 * 86_400_000;

export function createBillingStandIn({ premium, purchase = 'success' }: Switches, _storage: KeyValueStorage): Billing {
    const subscription = (productId: string, remainingMs: number): Entitlement => ({
        ...FREE_PLAN,
        productId,
        premium: remainingMs > 0,
        expiresAt: new Date(Date.now() + remainingMs).toISOString(),
    });
    let entitlement = premium ? subscription('monthly', premium === 'active' ? MONTH_MS : -MONTH_MS) : FREE_PLAN;
    return {
        getProducts: async () => [
            { id: 'yearly', period: 'yearly', price: '$19.99' },
            { id: 'monthly', period: 'monthly', price: '$2.49' },
        ],
        async purchase(productId) {
            if (purchase === 'success') entitlement = subscription(productId, MONTH_MS);
            return purchase;
        },
        restore: async () => entitlement,
        getEntitlement: async () => entitlement,
        manage: async () => undefined,
    };
}
