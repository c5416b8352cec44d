import { ErrorCode, type Purchase, purchaseErrorListener, purchaseUpdatedListener, requestPurchase } from 'expo-iap';

import type { Offer } from './offers';
import { entitlementFrom } from './purchases';
import type { PurchaseOutcome } from '../../src/services/billing';

type Failure = Exclude<PurchaseOutcome, 'success'> | 'alreadyOwned';

const FAILURES = new Map<unknown, Failure>([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.Pending, 'pending'],
    [ErrorCode.AlreadyOwned, 'alreadyOwned'],
    [ErrorCode.NetworkError, 'unreachable'],
    [ErrorCode.RemoteError, 'unreachable'],
    [ErrorCode.ServiceError, 'unreachable'],
    [ErrorCode.ServiceDisconnected, 'unreachable'],
    [ErrorCode.ServiceTimeout, 'unreachable'],
    [ErrorCode.ConnectionClosed, 'unreachable'],
    [ErrorCode.InitConnection, 'unreachable'],
    [ErrorCode.NotPrepared, 'unreachable'],
    [ErrorCode.QueryProduct, 'unreachable'],
]);

export const failureOf = (error: unknown): Failure => FAILURES.get((error as { code?: unknown }).code) ?? 'refused';

// StoreKit also delivers old, expired transactions of the same product, which say nothing about this attempt.
const isLive = (purchase: Purchase): boolean => purchase.purchaseState === 'pending' || entitlementFrom([purchase]).premium;

/**
 * Shows the store's sheet, and resolves with a paid or pending purchase. Google may report only by event, and Apple
 * both by event and by return, so the first word from any of them settles it.
 */
export async function openPurchaseSheet({ id: sku, offerToken }: Offer, appUserId: string): Promise<Purchase> {
    const listeners: { remove(): void }[] = [];
    try {
        return await new Promise<Purchase>((resolve, reject) => {
            const consider = (purchase: Purchase): void => {
                if (purchase.productId === sku && isLive(purchase)) resolve(purchase);
            };
            listeners.push(purchaseUpdatedListener(consider), purchaseErrorListener(reject));

            const apple = { sku, appAccountToken: appUserId };
            const google = {
                skus: [sku],
                obfuscatedAccountId: appUserId,
                subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
            };
            requestPurchase({ type: 'subs', request: { apple, google } }).then((result) => {
                const returned = [result ?? []].flat();
                returned.forEach(consider);
                if (returned.length > 0) reject(new Error('The store returned no live purchase'));
            }, reject);
        });
    } finally {
        listeners.forEach((listener) => listener.remove());
    }
}
