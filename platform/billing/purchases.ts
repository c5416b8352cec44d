import type { Purchase, PurchaseAndroid, PurchaseIOS } from 'expo-iap';

import { endOf, type Entitlement, FREE_PLAN, isPremiumAt, LEASE_MS } from '../../src/domain/entitlement';

const isFromApple = (purchase: Purchase): purchase is PurchaseIOS & { store: 'apple' } => purchase.store === 'apple';

function appleEntitlement(purchase: PurchaseIOS): Entitlement {
    const { expirationDateIOS, renewalInfoIOS, revocationDateIOS, productId, appAccountToken } = purchase;
    if (revocationDateIOS) return FREE_PLAN;
    // While Apple retries a failed renewal, the subscription has expired and its grace period has not.
    const end = Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
    return { premium: true, expiresAt: new Date(end).toISOString(), productId, appUserId: appAccountToken?.toLowerCase() ?? '' };
}

function googleEntitlement({ isSuspendedAndroid, productId, obfuscatedAccountIdAndroid }: PurchaseAndroid): Entitlement {
    if (isSuspendedAndroid) return FREE_PLAN;
    const expiresAt = new Date(Date.now() + LEASE_MS).toISOString();
    return { premium: true, expiresAt, isLease: true, productId, appUserId: obfuscatedAccountIdAndroid ?? '' };
}

/** What the longest-lasting paid purchase grants, whichever app account made it. */
export function entitlementFrom(purchases: Purchase[]): Entitlement {
    const granted = purchases
        .filter(({ purchaseState }) => purchaseState === 'purchased')
        .map((purchase) => (isFromApple(purchase) ? appleEntitlement(purchase) : googleEntitlement(purchase)))
        .filter((entitlement) => isPremiumAt(entitlement, Date.now()));
    return granted.sort((a, b) => endOf(b) - endOf(a))[0] ?? FREE_PLAN;
}

/** Apple does not say whether a transaction is finished, and finishing one twice is harmless. */
export function needsFinishing(purchase: Purchase): boolean {
    return purchase.purchaseState === 'purchased' && !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid);
}
