import { byId, byText, expect, setClock, test } from '../support/browser';

test.use({ viewport: { width: 320, height: 568 }, locale: 'ja-JP', colorScheme: 'dark' });
test.beforeEach(({ page }) => setClock(page));

test('the longest starter keeps to one line in the set editor', async ({ page }) => {
    await page.goto('/sets/edit');
    await expect(byId(page, 'set-name')).toBeFocused();
    await byId(page, 'add-line').click();
    await byText(page, 'ティーバッティング').click();
    await page.evaluate(() => document.fonts.ready);
    await expect(byId(page, 'set-line').getByText('ティーバッティング')).toHaveCSS('height', '21px');
});

test('the Undo of a set logged to a past day leaves the way back to today uncovered', async ({ page }) => {
    await page.goto('/?sample=season');
    await byId(page, 'week-2027-01-05').click();
    await byId(page, 'quick-log-set').first().click();
    const banner = await byId(page, 'back-to-today').boundingBox();
    await expect
        .poll(async () => Math.round((await byId(page, 'notice').boundingBox()).y))
        .toBeGreaterThanOrEqual(banner.y + banner.height);
    await page.mouse.click(banner.x + banner.width - 50, banner.y + banner.height / 2);
    await expect(byId(page, 'today-date')).toHaveText('1月7日(木)');
});

test('a new day starts at the top, however far the last was scrolled', async ({ page }) => {
    await page.goto('/?sample=season');
    await byId(page, 'add-game').scrollIntoViewIfNeeded();
    await expect(byId(page, 'header-count')).toBeVisible();
    await page.clock.fastForward('24:00:00');
    await expect(byId(page, 'swing-count')).toBeInViewport();
    await expect(byId(page, 'mark-rest')).toBeVisible();
});
