import { byId, byText, expect, expectAccessible, setClock, test, untilSaved } from '../support/browser';

test.beforeEach(async ({ page }) => {
    await setClock(page);
    await page.goto('/');
    await byId(page, 'write-journal').click();
});

test('an emoji typed as the 200th character is saved whole, and one more is refused but kept', async ({ page }) => {
    const note = byId(page, 'journal-note');
    const text = 'a'.repeat(199);
    await expect(note).toBeFocused();
    for (const typed of [text, '🔥', '!']) await page.keyboard.insertText(typed);
    await byId(page, 'journal-save').click();
    await expect(byText(page, 'Too long. Use up to 200 characters.')).toBeVisible();
    await expect(note).toHaveValue(`${text}🔥!`);

    await note.press('Backspace');
    await expect(byText(page, '200/200')).toBeVisible();
    await byId(page, 'journal-save').click();
    await byId(page, 'journal-line').click();
    await expect(page).toHaveURL(/journal\?id=/);
    await untilSaved(page);
    await page.reload();
    await expect(note).toHaveValue(`${text}🔥`);
});

test('a focus written today waits on Today days later, until it is ticked off', async ({ page }) => {
    await byId(page, 'journal-note').fill('Out in front');
    await byId(page, 'mood-2').click();
    await byId(page, 'journal-nextFocus').fill('Stay back');
    await byId(page, 'journal-remind').click();
    await expectAccessible(page);
    await byId(page, 'journal-save').click();
    await expect(byText(page, 'Next session: Stay back')).toBeVisible();

    await untilSaved(page);
    await page.clock.setSystemTime(new Date('2027-01-10T19:00:00Z'));
    await page.reload();
    await expect(byId(page, 'focus-reminder')).toContainText('Stay back');
    await expectAccessible(page);
    await byId(page, 'focus-done').click();
    await expect(byId(page, 'focus-reminder')).toHaveCount(0);
});

test("the browser's Back asks each time, and Discard goes back one screen", async ({ page }) => {
    await byId(page, 'journal-note').fill('Late on fastballs');
    for (const answer of ['confirm-decline', 'confirm-decline', 'confirm-accept']) {
        await page.evaluate(() => history.back());
        await expect(byText(page, 'Discard your changes?')).toBeVisible();
        await expect(page).toHaveURL(/journal/);
        await expect(byId(page, 'journal-note')).toHaveValue('Late on fastballs');
        await byId(page, answer).click();
    }
    await expect(byId(page, 'write-journal')).toBeVisible();
    await expect(page).toHaveURL('/');
});

test('a reload asks first while the form has changes', async ({ page }) => {
    await byId(page, 'journal-note').fill('Late on fastballs');
    const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type()));
    await page.evaluate(() => location.reload());
    expect(await question).toBe('beforeunload');
    await expect(byId(page, 'journal-note')).toHaveValue('Late on fastballs');
});
