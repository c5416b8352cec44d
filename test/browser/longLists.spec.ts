import { blankDocument } from '../../src/domain/document';
import { button, byId, byText, expect, test } from '../support/browser';
import { drill, DRILLS, setsOf } from '../support/practice';

const CROWDED_BACKUP = {
    schemaVersion: 1,
    exportedAt: '2027-01-01T00:00:00.000Z',
    settings: [blankDocument().settings],
    drills: [...DRILLS, ...Array.from({ length: 197 }, (_, index) => drill(`station-${index}`, `Station ${index + 1}`))],
    practiceSets: setsOf(50),
    swingEntries: [],
    dayMetas: [],
    drillEntries: [],
    journalEntries: [],
    games: [],
    plateAppearances: [],
};

async function scrollDownTo(page, target) {
    await page.mouse.move(200, 400);
    await expect(async () => {
        await page.mouse.wheel(0, 20_000);
        await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
}

test('with 50 sets and 200 drills, the lists follow a moved set and a search', async ({ page }) => {
    await page.goto('/settings');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), byId(page, 'restore-json').click()]);
    await chooser.setFiles({ name: 'log.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(CROWDED_BACKUP)) });
    await byId(page, 'confirm-accept').click();
    await expect(page.getByText('Backup restored')).toBeVisible();

    await page.goto('/sets');
    await scrollDownTo(page, button(page, 'More for Set 50'));
    await button(page, 'More for Set 50').click();
    await byId(page, 'move-first').click();
    for (const name of ['Set 1', 'Set 50']) await expect(byText(page, name)).toBeInViewport();

    await page.goto('/drill-entry');
    await scrollDownTo(page, byText(page, 'Shadow pitching'));
    await byId(page, 'drill-search').pressSequentially('station 1');
    await expect(byText(page, 'Station 1')).toBeInViewport();
    await byId(page, 'drill-search').pressSequentially('97');
    await expect(byId(page, 'drill-option')).toHaveText([/Station 197/]);
});
