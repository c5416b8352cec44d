import { byId, expect, setClock, test } from '../support/browser';
import { optionsFor } from '../support/scenes';

test.use(optionsFor('small-ja-light'));

test.beforeEach(async ({ page }) => {
    await setClock(page);
    await page.goto('/journal');
    await byId(page, 'date-field').click();
});

test('a six-week month fits the smallest phone, in full-size targets, with no future day', async ({ page }) => {
    await expect(byId(page, 'calendar-month')).toHaveText('2027年1月');
    for (const id of ['calendar-previous', 'day-2027-01-02', 'day-2027-01-31', 'date-cancel']) {
        await expect(byId(page, id)).toBeInViewport({ ratio: 1 });
        const { width, height } = await byId(page, id).boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }
    await expect(byId(page, 'day-2027-01-07')).toBeEnabled();
    await expect(byId(page, 'day-2027-01-08')).toBeDisabled();
    await expect(byId(page, 'calendar-next')).toBeDisabled();
});

test('the arrows stay put from month to month, and one tap picks a day of any year', async ({ page }) => {
    const arrow = await byId(page, 'calendar-previous').boundingBox();
    await byId(page, 'calendar-previous').click();
    await expect(byId(page, 'calendar-month')).toHaveText('2026年12月');
    expect(await byId(page, 'calendar-previous').boundingBox()).toEqual(arrow);

    for (const id of ['calendar-jump', 'jump-previous-year', 'jump-2025-03', 'day-2025-03-09']) await byId(page, id).click();
    await expect(byId(page, 'date-picker')).toHaveCount(0);
    await expect(byId(page, 'date-field')).toContainText('2025年3月9日(日)');
});
