import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { BACKUP_TEXT } from '../support/backups';
import { byId, byText, expect, setClock, test, untilSaved } from '../support/browser';
import { pickFile } from '../support/pickFile';

async function exportFrom(page) {
    const downloading = page.waitForEvent('download');
    await byId(page, 'export-json').click();
    const download = await downloading;
    expect(download.suggestedFilename()).toBe('hitofuri-backup-2027-01-07.json');
    return readFileSync(await download.path(), 'utf8');
}

async function expectRefusal(page, cause) {
    await expect(byId(page, 'notice')).toContainText(cause);
    await expect(byText(page, 'Incompatible backup')).toBeInViewport();
}

test.beforeEach(({ page }) => setClock(page, '2027-01-07T18:00:00Z'));

test('acceptance 9, reminder skip: a day marked as rest before 20:00 gets no reminder', async ({ page }) => {
    const next = [];
    page.on('console', (message) => next.push(...(message.text().match(/(?<=^Next reminder: ).*/) ?? [])));
    await page.goto('/settings');
    await byId(page, 'reminder-toggle').click();
    await expect.poll(() => next).toEqual(['2027-01-07 20:00']);
    await byId(page, 'tab-today').click();
    await byId(page, 'mark-rest').click();
    await expect.poll(() => next.slice(1)).toEqual(['2027-01-08 20:00']);
    await page.reload();
    await expect.poll(() => next.slice(2)).toEqual(['2027-01-08 20:00']);
});

test('a refused permission turns the reminder off, and says why without scrolling', async ({ page }) => {
    await page.goto('/settings?notifications=denied');
    await byId(page, 'reminder-toggle').click();
    await expect(page.getByText('Allow them in system settings')).toBeInViewport({ ratio: 1 });
    await expect(byId(page, 'reminder-toggle')).not.toBeChecked();
});

test('acceptance 10, restore: an exported file reproduces all records on a fresh install', async ({ page, browser }) => {
    const old = await browser.newPage();
    await setClock(old);
    await old.goto('/settings?sample=season');
    const exported = await exportFrom(old);
    await old.close();

    await page.goto('/');
    await expect(byId(page, 'swing-count')).toHaveText('0');
    await byId(page, 'tab-settings').click();
    await pickFile(page, `\ufeff${exported}`);
    await byId(page, 'confirm-accept').click();
    await expect(byText(page, 'Backup restored')).toBeInViewport();
    await byId(page, 'tab-today').click();
    await expect(byId(page, 'swing-count')).toHaveText('140');

    await untilSaved(page);
    await page.goto('/settings');
    expect(JSON.parse(await exportFrom(page))).toEqual({ ...JSON.parse(exported), exportedAt: expect.any(String) });
});

test('acceptance 10, restore: a malformed file shows "Incompatible backup" and changes nothing', async ({ page }, testInfo) => {
    await page.goto('/');
    await byId(page, 'add-20').dblclick();
    await byId(page, 'tab-settings').click();
    await pickFile(page, BACKUP_TEXT.slice(0, 1500));
    await expectRefusal(page, 'cut short');
    await pickFile(page, Buffer.from(BACKUP_TEXT.replace(/[^\n -~]/g, 'é'), 'latin1'));
    await expectRefusal(page, 'not UTF-8');

    const huge = testInfo.outputPath('huge.json');
    writeFileSync(huge, '');
    truncateSync(huge, 70e6);
    const chooser = page.waitForEvent('filechooser');
    await byId(page, 'restore-json').click();
    await (await chooser).setFiles(huge);
    await expectRefusal(page, '64 MB');

    await page.goto('/');
    await expect(byId(page, 'swing-count')).toHaveText('40');
});
