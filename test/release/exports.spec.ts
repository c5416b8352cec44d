import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import serve from '../../scripts/serve';
import { byId, expect, test, untilSaved } from '../support/browser';

function sourcesIn(platform, bundle = '') {
    const folder = `dist/_expo/static/js/${platform}`;
    return readdirSync(folder)
        .filter((file) => file.startsWith(bundle) && file.endsWith('.map'))
        .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
}

for (const platform of ['ios', 'android', 'web']) {
    test(`the ${platform} export holds the real services and no file of dev/ or test/`, () => {
        const sources = sourcesIn(platform).filter((source) => !source.includes('node_modules'));
        expect(sources).toEqual(
            expect.arrayContaining(['/index.ts', '/platform/storage.ts', expect.stringContaining('/platform/billing')])
        );
        expect(sources.filter((source) => /(^|\/)(dev|test|bench|__tests__)\//.test(source))).toEqual([]);
    });
}

test("the web's first bundle leaves out the libraries that Today's first frame does not need", () => {
    const later = ['zod', 'react-hook-form', 'react-native-reanimated', 'react-native-calendars', 'react-native-gifted-charts'];
    const foundIn = (sources) => later.filter((library) => sources.some((source) => source.includes(`/${library}/`)));
    expect(foundIn(sourcesIn('web', 'index'))).toEqual([]);
    expect(foundIn(sourcesIn('web', 'parts'))).toEqual(later);
});

test('the web export, served from outside the checkout, logs swings and ignores the dev switches', async ({ page }) => {
    const folder = mkdtempSync(join(tmpdir(), 'hitofuri-'));
    cpSync('dist', folder, { recursive: true });
    const { url, close } = await serve(folder);
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    try {
        await page.goto(`${url}/?sample=season&premium=active`);
        await byId(page, 'add-20').click();
        await untilSaved(page);
        await page.reload();
        await expect(byId(page, 'swing-count')).toHaveText('20');
        await page.goto(`${url}/report?premium=active`);
        await expect(byId(page, 'premium-lock')).toBeVisible();
        expect([...origins]).toEqual([url]);
    } finally {
        close();
        rmSync(folder, { recursive: true });
    }
});
