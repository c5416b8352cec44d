import { fireEvent, screen } from 'expo-router/testing-library';

import { logOf } from '../support/documents';
import { launch, press, pressEach, settle } from '../support/launch';
import { createTestServices, readDocument } from '../support/services';

const ACCOUNT = { appUserId: '7b0c9c1e-52f4-4b1a-9d55-0e1f2a3b4c5d', email: 'player@example.com' };
const ACTIVE = { premium: true, expiresAt: '2027-02-07T12:00:00.000Z', productId: 'monthly', appUserId: 'an-older-phone' };

const signedInLog = () => logOf({}, { installation: { account: ACCOUNT } });
const openSettings = (services) => launch({ url: '/settings', services, log: signedInLog() });

async function openPaywall(services = createTestServices()) {
    const app = await openSettings(services);
    await press('get-premium');
    return app;
}

test('buying the chosen plan, once however often it is tapped, returns to the previous screen', async () => {
    const app = await openPaywall();
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    expect(screen.getByTestId('plan-yearly')).toBeChecked();
    expect(screen.getByText('$19.99 / year')).toBeVisible();
    await press(screen.getByText('$2.49 / month'));
    fireEvent.press(screen.getByTestId('subscribe'));
    await press('subscribe');

    expect(purchase.mock.calls).toEqual([['monthly', ACCOUNT.appUserId]]);
    expect(app.pathname()).toBe('/settings');
    expect(screen.getByTestId('plan-detail')).toHaveTextContent('Premium until Feb 7, 2027');
    expect(screen.queryByTestId('get-premium')).toBeNull();
});

test.each([
    ['cancelled', null],
    ['pending', /Your purchase is pending/],
    ['unreachable', /Could not reach the store/],
    ['refused', /The store refused the purchase/],
])('a purchase that ends as %s stays on the Paywall and changes nothing', async (purchase, message) => {
    const app = await openPaywall(createTestServices({ switches: { purchase } }));
    await press('subscribe');
    expect(app.pathname()).toBe('/paywall');
    if (message) expect(screen.getByTestId('store-message')).toHaveTextContent(message);
    else expect(screen.queryByTestId(/store-message|notice/)).toBeNull();
    expect(screen.getByTestId('subscribe')).toBeEnabled();
    expect(await readDocument(app.services.storage)).toEqual(signedInLog());
});

test('a pending purchase is still pending after Restore, and in Settings', async () => {
    await openPaywall(createTestServices({ switches: { purchase: 'pending' } }));
    await pressEach('subscribe', 'paywall-restore');
    expect(screen.getByTestId('store-message')).toHaveTextContent(/Your purchase is pending/);
    await press('paywall-close');
    expect(screen.getByTestId('plan-detail')).toHaveTextContent(/once the payment is approved/);
});

test('a pending purchase that is approved while the Paywall waits closes it', async () => {
    const app = await openPaywall(createTestServices({ switches: { purchase: 'pending' } }));
    await press('subscribe');
    app.services.billing.getEntitlement = async () => ACTIVE;
    await settle(15_000);
    expect(app.pathname()).toBe('/settings');
});

test('a purchase that lands after the Paywall was closed is kept, and moves no screen', async () => {
    const app = await openPaywall();
    const { purchase } = app.services.billing;
    app.services.billing.purchase = (...order) => new Promise((resolve) => setTimeout(() => resolve(purchase(...order)), 5000));
    for (const id of ['subscribe', 'paywall-close', 'open-terms']) await press(id);
    await settle(5000);
    expect(app.pathname()).toBe('/terms');
    expect((await readDocument(app.services.storage)).installation.entitlement.premium).toBe(true);
});

test('prices show that they are loading, and can be asked for again after a failure', async () => {
    const services = createTestServices();
    jest.spyOn(services.billing, 'getProducts').mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 5000)));
    await openPaywall(services);
    expect(screen.getByTestId('prices-loading')).toBeVisible();
    await settle(5000);
    expect(screen.queryByTestId('subscribe')).toBeNull();
    await press('prices-retry');
    expect(screen.getByTestId('subscribe')).toBeEnabled();
});

test('Restore says when there is nothing, and takes a purchase made on another phone', async () => {
    const app = await openPaywall();
    await press('paywall-restore');
    expect(screen.getByTestId('store-message')).toHaveTextContent(/No subscription to restore/);
    app.services.billing.restore = async () => ACTIVE;
    await press('paywall-restore');
    expect(app.pathname()).toBe('/settings');
    expect(screen.getByText('Premium restored')).toBeOnTheScreen();
});

test("dismissing the store's password prompt is not blamed on the connection", async () => {
    const app = await openPaywall();
    app.services.billing.restore = () => Promise.reject(new Error('Request Canceled'));
    await press('paywall-restore');
    expect(screen.getByTestId('store-message')).toHaveTextContent(/^Purchases were not restored.*sign in if the store asks/);
});

test.each([
    ['terms', 'Renewing and canceling'],
    ['privacy', 'Your account'],
])('the %s page opens inside the app and leads back', async (page, heading) => {
    const app = await openPaywall();
    await press(`paywall-${page}`);
    expect(screen.getByText(heading)).toBeVisible();
    await press('back');
    expect(app.pathname()).toBe('/paywall');
});

test('Settings restores a Google Play subscription without showing its lease as a date', async () => {
    const services = createTestServices();
    services.billing.restore = async () => ({ ...ACTIVE, isLease: true });
    await openSettings(services);
    await press('restore-purchases');
    expect(screen.getByTestId('plan-detail')).toHaveTextContent('Your subscription is active.');
});

test('Manage says where to go when the store will not open', async () => {
    await openSettings(createTestServices({ switches: { store: 'offline' } }));
    await press('manage-subscription');
    expect(screen.getByText('Open Subscriptions in the App Store or Google Play.')).toBeOnTheScreen();
});
