import { byId, expect, setClock, test, untilSaved } from '../support/browser';
import { signIn } from '../support/signIn';

test.beforeEach(({ page }) => setClock(page));

async function reopen(page, url) {
    await untilSaved(page);
    await page.goto(url);
}

async function saveSet(page, name) {
    await byId(page, 'set-name').fill(name);
    await byId(page, 'set-swings').fill('50');
    await byId(page, 'set-save').click();
}

test('acceptance 11, Premium lapse: all 5 sets and all records remain, and the report is locked', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 1400 });
    await page.goto('/progress?sample=season');
    await byId(page, 'progress-all-time').click();
    const total = await byId(page, 'all-time-total').innerText();

    await reopen(page, '/sets');
    for (const id of ['new-set', 'plan-monthly', 'subscribe']) await byId(page, id).click();
    await signIn(page);
    await saveSet(page, 'Fourth');
    await byId(page, 'new-set').click();
    await saveSet(page, 'Fifth');
    await expect(byId(page, 'set-card')).toHaveCount(5);

    await reopen(page, '/report?store=offline');
    await expect(byId(page, 'make-pdf')).toBeVisible();
    await page.clock.setSystemTime('2027-02-08T00:00:00Z');
    await page.clock.fastForward(30_000);
    await expect(byId(page, 'premium-lock')).toBeVisible();

    await reopen(page, '/sets');
    await expect(byId(page, 'set-card')).toHaveCount(5);
    for (const id of ['back', 'tab-progress', 'progress-all-time']) await byId(page, id).click();
    await expect(byId(page, 'all-time-total')).toHaveText(total);
    await expect(byId(page, 'ad-slot')).toBeVisible();
});

test('a purchase returns to the previous screen, removes the ads and survives a reload', async ({ page }) => {
    await page.goto('/settings');
    for (const id of ['get-premium', 'subscribe']) await byId(page, id).click();
    await signIn(page);
    await expect(byId(page, 'plan-detail')).toHaveText('Premium until Jan 7, 2028');
    await expect(page).toHaveURL(/\/settings$/);

    await reopen(page, '/games');
    await expect(byId(page, 'games-screen')).toBeVisible();
    await expect(page.getByTestId('ad-slot')).toHaveCount(0);
    for (const id of ['tab-settings', 'restore-purchases']) await byId(page, id).click();
    await expect(byId(page, 'notice')).toContainText('Premium restored');
});

for (const [outcome, messages] of Object.entries({
    cancelled: [],
    pending: [/Your purchase is pending/],
    unreachable: [/Could not reach the store/],
    refused: [/The store refused the purchase/],
})) {
    test(`a purchase that ends as ${outcome} stays on the Paywall and on the free plan`, async ({ page }) => {
        await page.goto(`/settings?purchase=${outcome}`);
        for (const id of ['get-premium', 'subscribe']) await byId(page, id).click();
        await signIn(page);
        await expect(byId(page, 'subscribe')).toBeEnabled();
        await expect(page.getByRole('alert')).toHaveText(messages);
        await byId(page, 'paywall-close').click();
        await expect(byId(page, 'plan-name')).toHaveText('Free plan');
    });
}

test('Restore purchases in Settings carries on after signing in', async ({ page }) => {
    await page.goto('/settings');
    await byId(page, 'restore-purchases').click();
    await signIn(page);
    await expect(byId(page, 'notice')).toContainText('No subscription to restore');
});

test('an ad that fails takes no room', async ({ page }) => {
    await page.goto('/games?ads=fail');
    await expect(page.getByTestId('ad-slot')).toHaveCSS('height', '0px');
});

test('an uncaught error is reported without its message', async ({ page }) => {
    await page.goto('/settings');
    await byId(page, 'crash-switch').click();
    const [report] = await Promise.all([
        page.waitForEvent('console', (message) => message.text().startsWith('[telemetry]')),
        page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new RangeError('My elbow hurts') }))),
    ]);
    expect(report.text()).toContain('"errorClass":"RangeError"');
    expect(report.text()).not.toContain('elbow');
});
