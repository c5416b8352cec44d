import { byId } from './browser';

/** Taps Restore and picks these contents, under a name and a type that say nothing about them. */
export async function pickFile(page, contents) {
    const chooser = page.waitForEvent('filechooser');
    await byId(page, 'restore-json').click();
    await (await chooser).setFiles({ name: 'download', mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}
