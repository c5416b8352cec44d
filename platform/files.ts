import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, PickedFile } from '../src/services/files';

const JSON_TYPE = 'application/json';
const DOWNLOAD_GRACE_MS = 60_000;

async function download(fileName: string, json: string): Promise<void> {
    const href = URL.createObjectURL(new Blob([json], { type: JSON_TYPE }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

async function share(fileName: string, json: string): Promise<void> {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
}

async function pick(): Promise<PickedFile | null> {
    // Any type: many providers hand JSON over as application/octet-stream.
    const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
    if (!asset) return null;
    const file = asset.file ?? new File(asset.uri);
    // Fatal, so that a file saved in another encoding is refused, not restored with its words garbled.
    return { size: file.size, text: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()) };
}

export const files: Files = { shareJson: Platform.OS === 'web' ? download : share, pick };
