import { BACKUP_TEXT } from '../support/backups';
import { byId, expect, setClock, test } from '../support/browser';
import { restoreFrom } from '../support/pickFile';

const WITH_AWKWARD_IDS = BACKUP_TEXT.replace(/"(id|drillId|gameId)":"/g, '$& %41%2541 100% a+b/../?#&=,振😤');

for (const [screen, taps, landmark] of [
    ['a record', ['tab-history', 'record-journal'], 'delete-record'],
    ['a journal entry', ['tab-history', 'record-journal', 'edit-record'], 'journal-save'],
    ['a drill', ['settings-drills', 'drill-row'], 'drill-save'],
    ['a set', ['settings-sets', 'edit-set'], 'set-save'],
    ['a set to log', ['settings-sets', 'choose-set'], 'log-set'],
]) {
    test(`${screen} opens, and survives a reload, whatever its id holds`, async ({ page }) => {
        await setClock(page, '2027-01-05T19:00:00Z');
        await restoreFrom(page, WITH_AWKWARD_IDS);
        for (const id of taps) await byId(page, id).first().click();
        await expect(byId(page, landmark)).toBeVisible();
        await page.reload();
        await expect(byId(page, landmark)).toBeVisible();
    });
}
