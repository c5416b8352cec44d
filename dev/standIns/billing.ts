import dayjs, { type Dayjs } from 'dayjs';

import { type Entitlement, FREE_PLAN, isPremiumAt } from '../../src/domain/entitlement';
import type { Billing, Product } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/storage';
import type { Switches } from '../switches';

const PURCHASE_KEY = 'stand-in-store/purchase';

const PRODUCTS: Product[] = [
    { id: 'yearly', period: 'yearly', price: '$19.99' },
    { id: 'monthly', period: 'monthly', price: '$2.49' },
];

function subscription(productId: string, end: Dayjs, appUserId = ''): Entitlement {
    return { premium: true, expiresAt: end.toISOString(), productId, appUserId };
}

/** A store that takes no money. It remembers a purchase across reloads; the `premium` switch overrides that for one run. */
export function createBillingStandIn({ premium, purchase = 'success', store }: Switches, storage: KeyValueStorage): Billing {
    // From the start of the day, so that every launch on one day gets the same answer.
    let held =
        premium &&
        subscription(
            'monthly',
            dayjs()
                .startOf('day')
                .add(premium === 'active' ? 1 : -1, 'month')
        );

    async function reach(): Promise<void> {
        if (store === 'offline') throw new Error('The store cannot be reached');
    }

    async function remembered(): Promise<Entitlement> {
        const [json] = await storage.read([PURCHASE_KEY]);
        return json ? JSON.parse(json) : FREE_PLAN;
    }

    async function getEntitlement(): Promise<Entitlement> {
        await reach();
        const entitlement = held ?? (await remembered());
        return { ...entitlement, premium: isPremiumAt(entitlement, Date.now()) };
    }

    return {
        getProducts: () => reach().then(() => PRODUCTS),
        async purchase(productId, appUserId) {
            if (store === 'offline') return 'unreachable';
            if (purchase !== 'success') return purchase;
            held = subscription(productId, dayjs().add(1, productId === 'yearly' ? 'year' : 'month'), appUserId);
            await storage.write([[PURCHASE_KEY, JSON.stringify(held)]]);
            return purchase;
        },
        restore: getEntitlement,
        getEntitlement,
        manage: () => reach().then(() => console.info('[store] The subscription page opens here.')),
    };
}
