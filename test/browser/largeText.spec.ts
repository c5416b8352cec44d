import { byId, expect, setClock, test, untilSaved } from '../support/browser';
import { flawedText } from '../support/flawedText';
import { doubleText, reportDoubledText } from '../support/largeText';
import { LARGE_TEXT_LOOKS, optionsFor } from '../support/scenes';

async function submitDialog(page, opener, name, value) {
    await byId(page, opener).click();
    await byId(page, `${name}-input`).fill(value);
    await byId(page, `${name}-save`).click();
}

for (const look of LARGE_TEXT_LOOKS) {
    test.describe(look, () => {
        test.use(optionsFor(look));

        test('4,990 of 5,000 shows whole inside the ring, and every button can be tapped', async ({ page }) => {
            await reportDoubledText(page);
            await setClock(page);
            await page.goto('/');
            await submitDialog(page, 'swing-goal', 'goal', '5000');
            await submitDialog(page, 'add-several', 'several', '4990');
            const count = byId(page, 'swing-count');
            await expect(count).toHaveText('4,990');
            await expect(byId(page, 'swing-goal')).toHaveText('5,000');
            await untilSaved(page);
            await page.reload();
            await expect(count).toHaveText('4,990');
            await doubleText(page);

            await expect(page.getByRole('heading', { level: 2 }).first()).toHaveCSS('font-size', '32px');
            expect(await flawedText(page)).toEqual([]);
            const ring = await count.locator('..').boundingBox();
            for (const figure of [count, byId(page, 'swing-goal')]) {
                await expect(figure).toBeInViewport({ ratio: 1 });
                expect((await figure.boundingBox()).width).toBeLessThan(ring.width * 0.8);
            }

            // First, because the count takes its place once the page scrolls.
            await byId(page, 'mark-rest').click({ trial: true });
            const controls = await page.locator('button, [role=tab], [role=radio]').filter({ visible: true }).all();
            expect(controls.length).toBeGreaterThan(20);
            for (const control of controls) {
                await control.click({ trial: true });
                const { width, height } = await control.boundingBox();
                expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44);
            }
            await byId(page, 'add-10').click();
            await expect(count).toHaveText('5,000');
        });
    });
}
