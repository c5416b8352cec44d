import { byId, expect, setClock, test } from '../support/browser';

test.beforeEach(({ page }) => setClock(page));

test('on the narrowest phone, the first and the last of 31 days answer a tap', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/progress?sample=season');
    await byId(page, 'month-previous').click();
    const plot = byId(page, 'month-chart-plot');
    const { width } = await plot.boundingBox();
    await plot.click({ position: { x: width - 2, y: 20 } });
    await expect(byId(page, 'bar-readout')).toContainText('Thu, Dec 31');
    await plot.click({ position: { x: 2, y: 20 } });
    await expect(byId(page, 'bar-readout')).toContainText('Tue, Dec 1');
});

test('a custom range of the same days compares as the running month does', async ({ page }) => {
    await page.goto('/progress?sample=season&premium=active');
    const [difference] = (await byId(page, 'month-same-days').innerText()).split(' ');
    for (const id of ['progress-compare', 'period-custom', 'baseline-end']) await byId(page, id).click();
    await byId(page, 'day-2026-12-07').click();
    await expect(byId(page, 'compare-swings-change')).toContainText(difference);
});

test('a browser prints the report alone, with the figures that the screen shows', async ({ page }) => {
    const printed = [];
    await page.exposeFunction('recordPrint', (job) => printed.push(job));
    await page.goto('/report?sample=season&premium=active');
    await byId(page, 'report-earlier').click();
    await page.evaluate(() => {
        const watch = ({ target: { contentWindow: frame } }) => {
            frame.print = () => window.recordPrint({ name: document.title, text: frame.document.body.textContent });
        };
        document.body.addEventListener('load', watch, true);
    });
    await byId(page, 'make-pdf').click();
    await expect.poll(() => printed).toHaveLength(1);
    expect(printed[0].name).toBe('hitofuri-report-2026-12-01-to-2026-12-31');
    expect(printed[0].text).toContain(`${await byId(page, 'report-total').innerText()}Swings`);
    expect(printed[0].text).not.toContain('Make PDF');
});
