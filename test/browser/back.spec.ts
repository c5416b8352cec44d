import { byId, expect, test } from '../support/browser';

async function tapEach(page, ...ids) {
    for (const id of ids) await byId(page, id).first().click();
}

// After a change of tab, the router no longer asks the screens before it goes back.
test.beforeEach(async ({ page }) => {
    await page.goto('/?sample=season');
    await tapEach(page, 'tab-history', 'tab-today');
});

test('Back closes a dialog and nothing else, and the next Back leaves the tab', async ({ page }) => {
    await tapEach(page, 'tab-settings', 'reminder-time');
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await expect(page.locator('[aria-modal]')).toHaveCount(0);
    await expect(page).toHaveURL('/settings');
    await expect(byId(page, 'export-json')).toBeVisible();

    await page.goBack();
    await expect(byId(page, 'swing-count')).toBeVisible();
});

test('Back declines a delete and stays on the record', async ({ page }) => {
    await tapEach(page, 'tab-history', 'record-swings', 'delete-record');
    await expect(byId(page, 'confirm-accept')).toBeVisible();
    await page.goBack();
    await expect(byId(page, 'confirm-accept')).toHaveCount(0);
    await tapEach(page, 'back');
    await expect(byId(page, 'record-swings')).toBeVisible();
    await expect(page).toHaveURL('/history');
});

test('Back asks before dropping each changed form', async ({ page }) => {
    for (const note of ['First', 'Second']) {
        await tapEach(page, 'write-journal');
        await byId(page, 'journal-note').fill(note);
        await page.goBack();
        await tapEach(page, 'confirm-decline');
        await expect(byId(page, 'journal-note')).toHaveValue(note);
        await page.goBack();
        await tapEach(page, 'confirm-accept');
        await expect(byId(page, 'swing-count')).toBeVisible();
        await expect(page).not.toHaveURL(/journal/);
    }
});

test('Back closes a picker above a changed form without asking', async ({ page }) => {
    await tapEach(page, 'log-from-set', 'edit-set');
    await byId(page, 'set-name').fill('Rainy day');
    await tapEach(page, 'add-line');
    await expect(byId(page, 'drill-picker')).toBeVisible();
    await page.goBack();
    await expect(byId(page, 'drill-picker')).toHaveCount(0);
    await expect(byId(page, 'confirm-accept')).toHaveCount(0);
    await expect(byId(page, 'set-name')).toHaveValue('Rainy day');
});
