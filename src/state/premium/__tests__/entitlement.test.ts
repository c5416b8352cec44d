import { createTestServices, openStore, readDocument } from '../../../../test/support/services';
import { FREE_PLAN } from '../../../domain/entitlement';
import { tapSwings } from '../../practice/thunks';
import { readClock, resumeApp } from '../../runtime/thunks';
import { selectIsPremium } from '../selectors';
import { buyPremium, restorePremium } from '../thunks';

const DAY = 86_400_000;
let services, store;

const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const isPremium = () => selectIsPremium(store.getState());
const cached = async () => (await readDocument(services.storage)).installation.entitlement;
const buy = () => store.dispatch(buyPremium('yearly', 'user'));
const lasting = (ms) => ({
    premium: true,
    productId: 'monthly',
    appUserId: '',
    expiresAt: new Date(Date.now() + ms).toISOString(),
});
const storeSays = (answer) => (services.billing.getEntitlement = jest.fn(async () => answer));
const goOffline = () => (services.billing.getEntitlement = services.billing.restore = () => Promise.reject(new Error('Offline')));

async function open() {
    store = await openStore(services);
    await wait();
}

async function resume() {
    store.dispatch(resumeApp());
    await wait();
}

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-07T19:00:00') });
    services = createTestServices();
});

test('a first launch writes nothing, and nor does a later one with the same answer', async () => {
    await open();
    expect(services.storage.values.size).toBe(0);
    await buy();
    await wait();
    services.storage.beforeStep = jest.fn();
    await open();
    expect(isPremium()).toBe(true);
    expect(services.storage.beforeStep).not.toHaveBeenCalled();
});

test('a purchase holds, without a word of failure, on a full disk, and is cached once there is room', async () => {
    await open();
    services.storage.isFull = true;
    expect(await buy()).toBe('success');
    await wait();
    expect(store.announcements).toEqual([]);
    expect(await store.dispatch(tapSwings(10))).toBe(false);
    expect(isPremium()).toBe(true);

    services.storage.isFull = false;
    await resume();
    expect((await cached()).premium).toBe(true);
});

test('a slow "no" from before a purchase does not undo it', async () => {
    let answer;
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    await open();
    await buy();
    answer(FREE_PLAN);
    await wait();
    expect(isPremium()).toBe(true);
});

test('a refund is noticed on returning to the app, but an unreachable store changes nothing', async () => {
    await open();
    await buy();
    goOffline();
    await resume();
    expect(await store.dispatch(restorePremium())).toBe('unfinished');
    expect(isPremium()).toBe(true);

    storeSays(FREE_PLAN);
    await resume();
    expect(isPremium()).toBe(false);
    expect((await cached()).premium).toBe(false);
});

test('a year’s Premium sets no timer until its last minute, then lapses on the millisecond', async () => {
    storeSays(lasting(365 * DAY));
    await open();
    goOffline();
    expect(jest.getTimerCount()).toBe(0);
    await wait(365 * DAY - 20_000);
    store.dispatch(readClock());
    await wait(19_999);
    expect(isPremium()).toBe(true);
    await wait(1);
    expect(isPremium()).toBe(false);
});

test('a renewal is picked up when the paid period ends with the app open', async () => {
    storeSays(lasting(5000));
    await open();
    storeSays(lasting(30 * DAY));
    await wait(5000);
    expect(isPremium()).toBe(true);
    expect(services.billing.getEntitlement).toHaveBeenCalledTimes(1);
});

test('a purchase that the store cannot confirm yet is not a failure, and starts by itself', async () => {
    await open();
    goOffline();
    expect(await buy()).toBe('unconfirmed');
    storeSays(lasting(30 * DAY));
    await wait(15_000);
    expect(isPremium()).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
});
