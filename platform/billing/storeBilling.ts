import Constants from 'expo-constants';
import {
    deepLinkToSubscriptions,
    finishTransaction,
    getAvailablePurchases,
    initConnection,
    type Purchase,
    purchaseUpdatedListener,
    restorePurchases,
} from 'expo-iap';

import { fetchOffers, type Offer } from './offers';
import { entitlementFrom, needsFinishing } from './purchases';
import { failureOf, openPurchaseSheet } from './purchaseSheet';
import type { Entitlement } from '../../src/domain/entitlement';
import { type Billing, BILLING_PERIODS, type BillingPeriod, type PurchaseOutcome } from '../../src/services/billing';

// The store's list can lag behind a purchase, and the network can drop right after one.
const FRESH_PURCHASE_MS = 60_000;

/** The App Store and Google Play, through expo-iap. In a browser and in Expo Go the store is unreachable. */
export function createStoreBilling(productIds: Record<BillingPeriod, string>): Billing {
    const skus = Object.values(productIds);
    const finishedIds = new Set<string>();
    let deliveries: { remove(): void } | undefined;
    let connection: Promise<boolean> | undefined;
    let fresh: { purchase: Purchase; until: number } | undefined;
    let ownedSku: string | undefined;

    const isOurs = ({ productId }: Purchase): boolean => skus.includes(productId);

    // Google refunds a purchase that is not finished within three days. After a failure, the next query tries again.
    function finish(purchase: Purchase): void {
        if (!isOurs(purchase) || !needsFinishing(purchase) || finishedIds.has(purchase.id)) return;
        finishedIds.add(purchase.id);
        finishTransaction({ purchase, isConsumable: false }).catch(() => finishedIds.delete(purchase.id));
    }

    async function connected<Result>(call: () => Promise<Result>): Promise<Result> {
        try {
            // Renewals and late approvals arrive at any time, and those that were waiting arrive on connecting.
            deliveries ??= purchaseUpdatedListener(finish);
            if (!(await (connection ??= initConnection()))) throw new Error('The store is not available');
            return await call();
        } catch (error) {
            connection = undefined;
            throw error;
        }
    }

    async function getEntitlement(): Promise<Entitlement> {
        const listed = fresh && Date.now() < fresh.until ? [fresh.purchase] : await connected(() => getAvailablePurchases());
        listed.forEach(finish);
        const entitlement = entitlementFrom(listed.filter(isOurs));
        ownedSku = entitlement.productId || undefined;
        return entitlement;
    }

    async function buy(offer: Offer, appUserId: string): Promise<PurchaseOutcome> {
        try {
            const purchase = await connected(() => openPurchaseSheet(offer, appUserId));
            if (purchase.purchaseState === 'pending') return 'pending';
            fresh = { purchase, until: Date.now() + FRESH_PURCHASE_MS };
            finish(purchase);
            return 'success';
        } catch (error) {
            const failure = failureOf(error);
            if (failure !== 'alreadyOwned') return failure;
            return (await getEntitlement()).premium ? 'success' : 'refused';
        }
    }

    return {
        getEntitlement,
        async getProducts() {
            const offers = await connected(() => fetchOffers(skus));
            if (offers.length === 0) throw new Error('The store lists none of the products');
            return BILLING_PERIODS.flatMap((period) =>
                offers.filter(({ id }) => id === productIds[period]).map(({ id, price }) => ({ id, period, price }))
            );
        },
        async purchase(productId, appUserId) {
            try {
                const [offer] = await connected(() => fetchOffers([productId]));
                return offer ? await buy(offer, appUserId) : 'refused';
            } catch {
                return 'unreachable';
            }
        },
        async restore() {
            // Apple's restore asks for a password, which a subscriber whom the store already lists can be spared.
            const listed = await getEntitlement();
            return listed.premium ? listed : connected(restorePurchases).then(getEntitlement);
        },
        manage: () => deepLinkToSubscriptions({ skuAndroid: ownedSku, packageNameAndroid: Constants.expoConfig?.android?.package }),
    };
}
