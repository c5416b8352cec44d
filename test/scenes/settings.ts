import { BACKUP_TEXT, backupWith } from '../support/backups';
import { byId, untilSaved } from '../support/browser';
import { pickFile } from '../support/pickFile';

const showing = (id) => (page) => byId(page, id).evaluate((element) => element.scrollIntoView({ block: 'center' }));

const picking = (contents, outcome) => async (page) => {
    await pickFile(page, contents);
    await byId(page, outcome).waitFor();
};

const withRoot = (root) => async (page) => {
    await untilSaved(page);
    await page.evaluate(async (value) => {
        const { target } = await new Promise((resolve) => (indexedDB.open('hitofuri').onsuccess = resolve));
        const transaction = target.result.transaction('log', 'readwrite');
        transaction.objectStore('log').put(value, 'hitofuri/root');
        await new Promise((resolve) => (transaction.oncomplete = resolve));
    }, root);
    await page.reload();
    await byId(page, 'restore-json').waitFor();
};

export const scenes = {
    'settings-top': { url: '/settings' },
    'settings-export-due': { url: '/settings?sample=season', taps: ['reminder-toggle'], steps: showing('export-due') },
    'settings-end': { url: '/settings', taps: ['export-json'], steps: showing('app-version') },
    'settings-appearance': { url: '/settings', taps: ['appearance'] },
    'settings-reminder-time': { url: '/settings', taps: ['reminder-time'] },
    'settings-reminder-refused': {
        url: '/settings?notifications=denied',
        taps: ['reminder-toggle'],
        steps: showing('reminder-advice'),
    },
    'settings-restore-prompt': { url: '/settings?sample=season', steps: picking(BACKUP_TEXT, 'replace-prompt') },
    'settings-restore-refused': { url: '/settings', steps: picking(backupWith({ 'drills.0': undefined }), 'notice') },
    'settings-restore-busy': {
        url: '/settings',
        async steps(page) {
            await page.evaluate(() => void (File.prototype.arrayBuffer = () => new Promise(() => {})));
            await picking(BACKUP_TEXT, 'busy')(page);
        },
    },
    'recovery-damaged': { url: '/', steps: withRoot('{') },
    'recovery-newer': { url: '/', steps: withRoot('{"version":2}') },
};
