import type {
    ErrorCode,
    ProductSubscriptionAndroid,
    ProductSubscriptionIOS,
    Purchase,
    PurchaseAndroid,
    PurchaseIOS,
    SubscriptionOffer,
} from 'expo-iap';

// What StoreKit and Play Billing hand to expo-iap, in the library's own types.

export function appleProduct(id: string, displayPrice: string): ProductSubscriptionIOS {
    return {
        ...listing(id, displayPrice),
        platform: 'ios',
        displayNameIOS: id,
        introductoryPricePaymentModeIOS: 'empty',
        isFamilyShareableIOS: false,
        jsonRepresentationIOS: '{}',
        typeIOS: 'auto-renewable-subscription',
    };
}

/** With a free trial listed ahead of the base plan. */
export function googleProduct(id: string, price: string): ProductSubscriptionAndroid {
    const subscriptionOffers = [googleOffer(`${id}-trial`, ['Free', price]), googleOffer(`${id}-base`, [price])];
    return { ...listing(id, 'Free'), platform: 'android', nameAndroid: id, subscriptionOffers };
}

function listing(id: string, displayPrice: string) {
    return { id, displayPrice, title: id, description: '', currency: 'JPY', type: 'subs' } as const;
}

function googleOffer(id: string, prices: [string, ...string[]]): SubscriptionOffer {
    const phase = {
        billingCycleCount: 0,
        billingPeriod: 'P1M',
        priceAmountMicros: '0',
        priceCurrencyCode: 'JPY',
        recurrenceMode: 1,
    };
    return {
        id,
        type: 'introductory',
        price: 0,
        displayPrice: prices[0],
        offerTokenAndroid: `${id}-token`,
        pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ ...phase, formattedPrice })) },
    };
}

let transactions = 0;

function transaction(productId: string) {
    const id = `transaction-${++transactions}`;
    const paid = { purchaseState: 'purchased', isAutoRenewing: true, quantity: 1, transactionDate: Date.now() } as const;
    return { ...paid, id, productId, transactionId: id, purchaseToken: id };
}

export function applePurchase(productId: string, fields: Partial<PurchaseIOS> = {}): Purchase {
    return { ...transaction(productId), store: 'apple', expirationDateIOS: Date.now() + 30 * 86_400_000, ...fields };
}

export function googlePurchase(productId: string, fields: Partial<PurchaseAndroid> = {}): Purchase {
    return { ...transaction(productId), store: 'google', isAcknowledgedAndroid: false, ...fields };
}

/** A native rejection, which carries its details as JSON in its message. */
export const nativeError = (code: ErrorCode): Error => new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`);
