import { byId, byText } from './browser';

/** Taps Restore and picks these contents, under a name and a type that say nothing about them. */
export async function pickFile(page, contents) {
    const chooser = page.waitForEvent('filechooser');
    await byId(page, 'restore-json').click();
    await (await chooser).setFiles({ name: 'download', mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

/** Opens Settings and replaces the log with this backup. */
export async function restoreFrom(page, contents) {
    await page.goto('/settings');
    await pickFile(page, contents);
    await byId(page, 'confirm-accept').click();
    await byText(page, 'Backup restored').waitFor();
}
