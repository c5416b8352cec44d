import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { launch, press, settle, type } from '../support/launch';
import { practiceLog, setsOf } from '../support/practice';
import { readDocument } from '../support/services';

const WAYS = [
    ['New set', '/sets', ['new-set']],
    ['Duplicate', '/sets', ['set-more', 'duplicate-set']],
    ['Save as set', '/', ['save-as-set']],
    ['a link to a new set', '/sets/edit', []],
    ['a link to a copy', '/sets/edit?copy=set-1', []],
];

async function start(setCount, url, taps) {
    const log = practiceLog(
        { '2027-01-07': { drills: [{ drillId: 'tee', amount: 30 }] } },
        { practiceSets: setsOf(setCount), installation: { account: { appUserId: 'player', email: null } } }
    );
    const app = await launch({ url, log });
    for (const testID of taps) await press(screen.getAllByTestId(testID)[0]);
    return app;
}

async function saveAndCountSets(app) {
    await type('set-name', 'One more');
    await type('set-swings', '50');
    await press('set-save');
    return (await readDocument(app.services.storage)).practiceSets.length;
}

async function closePaywall() {
    act(() => router.back());
    await settle();
}

test('acceptance 3, set limit: New set with 3 free sets shows the Paywall', async () => {
    const app = await start(3, '/sets', ['new-set']);
    expect(screen.getByTestId('paywall')).toBeVisible();
    await closePaywall();
    expect(app.pathname()).toBe('/sets');
    expect(screen.getByTestId('set-count')).toHaveTextContent('3 of 3 free sets');
});

test.each(WAYS)('a fourth set by %s meets the Paywall, and carries on after a purchase', async (_, url, taps) => {
    const app = await start(3, url, taps);
    expect(app.pathname()).toBe('/paywall');
    await press('subscribe');
    await settle();
    expect(await saveAndCountSets(app)).toBe(4);
});

test('a link gives no form to a player who closes the Paywall', async () => {
    await start(3, '/sets/edit', []);
    await closePaywall();
    expect(screen.getByTestId('premium-lock')).toHaveTextContent(/Your 3 sets still work/);
    expect(screen.queryByTestId('set-name')).toBeNull();
});

test('the save that fills the free plan goes through', async () => {
    const app = await start(2, '/sets', ['set-more', 'duplicate-set']);
    expect(screen.getByTestId('set-name')).toHaveDisplayValue('Set 1 copy');
    expect(await saveAndCountSets(app)).toBe(3);
    expect(app.pathname()).toBe('/sets');
});

test('sets beyond the limit can still be edited', async () => {
    expect(await saveAndCountSets(await start(5, '/sets/edit?id=set-5', []))).toBe(5);
    expect(screen.queryByTestId('set-name')).toBeNull();
});

test.each([
    [4, '/paywall'],
    [3, '/sets/edit'],
])('after deleting one of %d sets, New set opens %s', async (setCount, pathname) => {
    const app = await start(setCount, '/sets', ['set-more', 'delete-set', 'confirm-accept', 'new-set']);
    expect(app.pathname()).toBe(pathname);
});
