import { EventEmitter } from 'node:events';

import { ErrorCode } from 'expo-iap';
import { Linking, Platform } from 'react-native';

import { createStoreBilling } from '..';
import { FREE_PLAN } from '../../../src/domain/entitlement';
import { appleProduct, applePurchase, googleProduct, googlePurchase, nativeError } from '../../../test/support/nativeStore';

// Only the native module is replaced, so expo-iap's own checks and conversions run.
const mockNative = {};
jest.mock('expo-modules-core', () => {
    const core = jest.requireActual('expo-modules-core');
    return { ...core, requireNativeModule: (name) => (name === 'ExpoIap' ? mockNative : core.requireNativeModule(name)) };
});

const NOW = Date.parse('2027-01-07T10:00:00Z');
const DAY = 86_400_000;
const USER = '7b0c9c1e-52f4-4b1a-9d55-0e1f2a3b4c5d';
const IDS = { monthly: 'premium.monthly', yearly: 'premium.yearly' };

const isIos = Platform.OS === 'ios';
const product = isIos ? appleProduct : googleProduct;
const paid = (fields = {}) => (isIos ? applePurchase : googlePurchase)(IDS.yearly, fields);

const events = new EventEmitter();
const deliver = (purchase) => events.emit('purchase-updated', purchase);
const fail = (code) => events.emit('purchase-error', { code, message: code });
const owns = (...purchases) => mockNative.getAvailableItems.mockResolvedValue(purchases);
const finishing = jest.fn();
const finished = () => finishing.mock.calls.flat();
let billing;

/** Buys the yearly plan, from a store whose sheet does this. */
async function buy(sheet) {
    mockNative.requestPurchase.mockImplementation(async () => sheet());
    const outcome = billing.purchase(IDS.yearly, USER);
    await jest.advanceTimersByTimeAsync(1000);
    return outcome;
}

const later = (event) => () => {
    setTimeout(event, 500);
    return [];
};

beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
    events.removeAllListeners();
    finishing.mockReset();
    Object.assign(mockNative, {
        addListener: (name, listener) => void events.on(name, listener),
        removeListener: (name, listener) => events.off(name, listener),
        initConnection: jest.fn(async () => true),
        fetchProducts: jest.fn(async () => [product(IDS.monthly, '¥300'), product(IDS.yearly, '¥2,400')]),
        getAvailableItems: jest.fn(async () => []),
        requestPurchase: jest.fn(),
        finishTransaction: async ({ id }) => finishing(id),
        acknowledgePurchaseAndroid: async (token) => finishing(token),
        syncIOS: jest.fn(async () => true),
        deepLinkToSubscriptionsAndroid: jest.fn(),
    });
    billing = createStoreBilling(IDS);
});

describe('products', () => {
    test('come yearly first, at the recurring price as the store words it', async () => {
        expect(await billing.getProducts()).toEqual([
            { id: IDS.yearly, period: 'yearly', price: '¥2,400' },
            { id: IDS.monthly, period: 'monthly', price: '¥300' },
        ]);
    });

    test('a store that lists none is a failure, not an empty Paywall', async () => {
        mockNative.fetchProducts.mockResolvedValue([]);
        await expect(billing.getProducts()).rejects.toThrow('none of the products');
    });

    test('a failed connection is tried again, and a good one is kept', async () => {
        mockNative.initConnection.mockResolvedValueOnce(false);
        await expect(billing.getProducts()).rejects.toThrow('not available');
        await billing.getProducts();
        await billing.getEntitlement();
        expect(mockNative.initConnection).toHaveBeenCalledTimes(2);
    });
});

describe('a purchase', () => {
    test('names the account, and on Android the base plan', async () => {
        await buy(paid);
        expect(mockNative.requestPurchase.mock.calls[0][0]).toMatchObject(
            isIos
                ? { type: 'subs', request: { apple: { sku: IDS.yearly, appAccountToken: USER } } }
                : { obfuscatedAccountId: USER, subscriptionOffers: [{ sku: IDS.yearly, offerToken: 'premium.yearly-base-token' }] }
        );
    });

    test.each([
        ['returned', (purchase) => [purchase]],
        ['announced, then returned', (purchase) => deliver(purchase) && [purchase]],
        ['returned, then announced', (purchase) => later(() => deliver(purchase))() && [purchase]],
        ['announced after an empty return', (purchase) => later(() => deliver(purchase))()],
    ])('succeeds and is finished once when it is %s', async (_order, sheet) => {
        const purchase = paid();
        expect(await buy(() => sheet(purchase))).toBe('success');
        expect(await billing.getEntitlement()).toMatchObject({ premium: true, productId: IDS.yearly });
        expect(finished()).toEqual([purchase.id]);
        expect([events.listenerCount('purchase-updated'), events.listenerCount('purchase-error')]).toEqual([1, 0]);
    });

    test.each([
        [ErrorCode.UserCancelled, 'cancelled'],
        [ErrorCode.DeferredPayment, 'pending'],
        [ErrorCode.NetworkError, 'unreachable'],
        [ErrorCode.ServiceDisconnected, 'unreachable'],
        [ErrorCode.QueryProduct, 'unreachable'],
        [ErrorCode.BillingUnavailable, 'refused'],
        [ErrorCode.Unknown, 'refused'],
    ])('%s is %s, by rejection, by event or by both', async (code, outcome) => {
        expect(await buy(() => Promise.reject(nativeError(code)))).toBe(outcome);
        expect(await buy(later(() => fail(code)))).toBe(outcome);
        expect(await buy(() => fail(code) && Promise.reject(nativeError(code)))).toBe(outcome);
        expect(await billing.getEntitlement()).toEqual(FREE_PLAN);
    });

    test('that is pending is neither granted nor finished until it is approved', async () => {
        const purchase = paid({ purchaseState: 'pending' });
        owns(purchase);
        expect(await buy(later(() => deliver(purchase)))).toBe('pending');
        expect(await billing.getEntitlement()).toEqual(FREE_PLAN);
        expect(finished()).toEqual([]);

        owns({ ...purchase, purchaseState: 'purchased' });
        expect((await billing.getEntitlement()).premium).toBe(true);
        expect(finished()).toEqual([purchase.id]);
    });

    test('that is already owned is settled by asking the store again', async () => {
        const alreadyOwned = () => Promise.reject(nativeError(ErrorCode.AlreadyOwned));
        expect(await buy(alreadyOwned)).toBe('refused');
        owns(paid());
        expect(await buy(alreadyOwned)).toBe('success');
    });

    test('holds if the network drops right after it, and the store has the last word a minute later', async () => {
        await buy(paid);
        mockNative.getAvailableItems.mockRejectedValue(nativeError(ErrorCode.NetworkError));
        expect((await billing.getEntitlement()).premium).toBe(true);
        jest.advanceTimersByTime(60_000);
        owns();
        expect(await billing.getEntitlement()).toEqual(FREE_PLAN);
    });

    test('is unreachable where there is no native module to listen to', async () => {
        mockNative.addListener = () => {
            throw new Error("Cannot find native module 'ExpoIap'");
        };
        expect(await billing.purchase(IDS.yearly, USER)).toBe('unreachable');
        await expect(billing.getEntitlement()).rejects.toThrow('native module');
    });
});

describe('the entitlement', () => {
    test('an error is not taken for an empty answer', async () => {
        mockNative.getAvailableItems.mockRejectedValue(nativeError(ErrorCode.ServiceError));
        await expect(billing.getEntitlement()).rejects.toThrow(ErrorCode.ServiceError);
    });

    test('another product grants nothing and is left alone', async () => {
        owns(paid({ productId: 'something.else' }));
        expect(await billing.getEntitlement()).toEqual(FREE_PLAN);
        expect(finished()).toEqual([]);
    });

    test('a purchase that could not be finished is still granted, and finished at the next check', async () => {
        const purchase = paid();
        owns(purchase);
        finishing.mockRejectedValueOnce(nativeError(ErrorCode.ServiceError));
        for (let check = 0; check < 3; check++) {
            expect((await billing.getEntitlement()).premium).toBe(true);
            await jest.advanceTimersByTimeAsync(1);
        }
        expect(finished()).toEqual([purchase.id, purchase.id]);
    });

    test('a renewal that arrives outside any purchase is finished', async () => {
        await billing.getEntitlement();
        const renewal = paid();
        deliver(renewal);
        expect(finished()).toEqual([renewal.id]);
    });

    test('a restore grants a purchase made under another app account', async () => {
        owns(paid({ appAccountToken: 'OLD-PHONE', obfuscatedAccountIdAndroid: 'old-phone' }));
        expect(await billing.restore()).toMatchObject({ premium: true, appUserId: 'old-phone' });
        expect(mockNative.syncIOS).not.toHaveBeenCalled();
    });
});

if (isIos) {
    describe('on the App Store', () => {
        test('a restore finds a purchase that is listed only after signing in to the store', async () => {
            mockNative.syncIOS.mockImplementation(async () => Boolean(owns(paid())));
            expect(await billing.restore()).toMatchObject({ premium: true });
        });

        test('Premium runs to the later of the expiry and the grace period', async () => {
            const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: NOW + 5 * DAY };
            owns(paid({ expirationDateIOS: NOW + DAY }), paid({ expirationDateIOS: NOW - DAY, renewalInfoIOS }));
            expect(await billing.getEntitlement()).toMatchObject({ premium: true, expiresAt: '2027-01-12T10:00:00.000Z' });
        });

        test('a cancelled subscription lasts through its paid period; an expired or refunded one does not', async () => {
            owns(paid({ isAutoRenewing: false }));
            expect((await billing.getEntitlement()).expiresAt).toBe('2027-02-06T10:00:00.000Z');
            owns(paid({ expirationDateIOS: NOW }), paid({ revocationDateIOS: NOW - DAY }));
            expect(await billing.getEntitlement()).toEqual(FREE_PLAN);
        });

        test('an old transaction replayed during a purchase is finished, and not taken for success', async () => {
            const old = paid({ expirationDateIOS: NOW - DAY });
            expect(await buy(() => deliver(old) && Promise.reject(nativeError(ErrorCode.UserCancelled)))).toBe('cancelled');
            expect(await buy(() => old)).toBe('refused');
            expect(finished()).toEqual([old.id]);
        });

        test('Manage opens the subscriptions page', async () => {
            await billing.manage();
            expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
        });
    });
} else {
    describe('on Google Play', () => {
        test('a listed subscription, cancelled or not, is trusted for seven days and acknowledged only once', async () => {
            owns(paid({ isAutoRenewing: false, isAcknowledgedAndroid: true }));
            expect(await billing.getEntitlement()).toMatchObject({
                premium: true,
                isLease: true,
                expiresAt: '2027-01-14T10:00:00.000Z',
            });
            expect(finished()).toEqual([]);
        });

        test('a suspended subscription grants nothing', async () => {
            owns(paid({ isSuspendedAndroid: true }));
            expect(await billing.getEntitlement()).toEqual(FREE_PLAN);
        });

        test('Manage opens the page of the owned subscription', async () => {
            owns(paid());
            await billing.getEntitlement();
            await billing.manage();
            expect(mockNative.deepLinkToSubscriptionsAndroid.mock.calls[0][0]).toMatchObject({ skuAndroid: IDS.yearly });
        });
    });
}
