import { byId, expect, test } from '../support/browser';

const PORTRAIT = { width: 820, height: 1180 };
const LANDSCAPE = { width: 1180, height: 820 };

test.use({ viewport: PORTRAIT });

for (const [opener, field, text] of [
    ['write-journal', 'journal-note', 'Stayed back'],
    ['add-game', 'game-opponent', 'North Ridge'],
    ['swing-goal', 'goal-input', '250'],
]) {
    test(`a tablet that rotates keeps the draft in ${field}`, async ({ page }) => {
        await page.goto('/');
        await byId(page, opener).click();
        await byId(page, field).fill(text);
        const { x } = await byId(page, field).boundingBox();
        await page.setViewportSize(LANDSCAPE);
        await expect.poll(async () => (await byId(page, field).boundingBox()).x).toBeGreaterThan(x);
        await expect(byId(page, field)).toHaveValue(text);
    });
}
