import { byId, byText, expect, setClock, test } from '../support/browser';

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

const TAPS = { mouse: (page, x, y) => page.mouse.click(x, y), touch: (page, x, y) => page.touchscreen.tap(x, y) };

for (const [pointer, tap] of Object.entries(TAPS)) {
    /** The page's clock stands still between the taps, so the second is in time however slow the machine is. */
    async function doubleTap(page, id, untilChanged) {
        const control = byId(page, id).first();
        await control.hover();
        const { x, y, width, height } = await control.boundingBox();
        await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
        await tap(page, x + width / 2, y + height / 2);
        await untilChanged();
        await tap(page, x + width / 2 + 5, y + height / 2 - 5);
        await page.clock.resume();
        await expect(byId(page, 'tap-shield')).toHaveCount(0);
    }

    test.describe(`a double tap by ${pointer}`, () => {
        test('on New drill does not save it, and one on Save does not change the tab', async ({ page }) => {
            await setClock(page);
            await page.goto('/drill-entry');
            await byId(page, 'drill-search').fill('Bunting');
            await doubleTap(page, 'new-drill', () => byId(page, 'drill-entry-save').waitFor());
            await byId(page, 'drill-amount').fill('25');
            await doubleTap(page, 'drill-entry-save', () => byId(page, 'add-10').waitFor());
            await expect(byId(page, 'day-drill')).toHaveText(['Bunting25reps']);
            await expect(byId(page, 'notice')).toContainText('Drill entry saved');
        });

        test('leaves a dialog open, stays on yesterday, and counts twice on +10', async ({ page }) => {
            await setClock(page, '2027-01-08T00:20:00Z');
            await page.goto('/');
            await doubleTap(page, 'log-to-yesterday', () => byId(page, 'back-to-today').waitFor());
            await expect(byText(page, 'Logging to Jan 7')).toBeVisible();
            await doubleTap(page, 'add-several', () => byId(page, 'several-save').waitFor());
            await byId(page, 'several-50').click();
            await doubleTap(page, 'add-10', () => expect(byId(page, 'swing-count')).toHaveText('60'));
            await expect(byId(page, 'swing-count')).toHaveText('70');
        });

        test('takes one drill out of a set', async ({ page }) => {
            await setClock(page);
            await page.goto('/sets/edit?id=sample-set-0&sample=season');
            await expect(byId(page, 'set-line')).toHaveCount(3);
            await doubleTap(page, 'remove-line', () => expect(byId(page, 'set-line')).toHaveCount(2));
            await expect(byId(page, 'set-line')).toHaveCount(2);
        });
    });
}
