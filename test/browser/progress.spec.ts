import { writeBackup } from '../../src/domain/backup/write';
import { byId, expect, setClock, test } from '../support/browser';
import { logOf } from '../support/documents';
import { restoreFrom } from '../support/pickFile';

async function openProgress(page, days) {
    await setClock(page);
    await restoreFrom(page, writeBackup(logOf(days), '2027-01-07T12:00:00.000Z'));
    await byId(page, 'tab-progress').click();
}

test('acceptance 7, month comparison: 1,000 last month and 1,200 this month show +200 (+20%)', async ({ page }) => {
    await openProgress(page, { '2026-12-20': { swings: 1000 }, '2027-01-05': { swings: 1200 } });
    await expect(byId(page, 'month-total')).toHaveText('1,200');
    await expect(byId(page, 'month-change')).toHaveText('+200 (+20%)');
    await byId(page, 'month-previous').click();
    await expect(byId(page, 'month-total')).toHaveText('1,000');
});

test('acceptance 8, milestone date: the list shows the day on which the total first reached 1,000', async ({ page }) => {
    await openProgress(page, { '2026-12-30': { swings: 990 }, '2027-01-02': { swings: 10 }, '2027-01-03': { swings: 240 } });
    await byId(page, 'progress-all-time').click();
    await expect(byId(page, 'all-time-total')).toHaveText('1,240');
    await expect(byId(page, 'milestone-1000')).toContainText('Jan 2, 2027');
});
