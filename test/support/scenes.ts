import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { byId, setClock } from './browser';
import { doubleText, reportDoubledText } from './largeText';

const FOLDER = resolve('test/scenes');
const load = createRequire(`${FOLDER}/`);
const LONGEST_MOTION_MS = 500;

/** Every state worth looking at: an address, test ids to tap, then any further steps. None depends on the language. */
export const SCENES = readdirSync(FOLDER).flatMap((file) => Object.entries(load(`./${file}`).scenes));

const SIZES = {
    small: { width: 320, height: 568 },
    phone: { width: 390, height: 844 },
    portrait: { width: 820, height: 1180 },
    landscape: { width: 1180, height: 820 },
};

/** Between them, every size, and each language in each theme. */
export const COVERING_LOOKS = ['small-ja-light', 'phone-en-light', 'portrait-ja-dark', 'landscape-en-dark'];

/** Text at 200% on the smallest phone. */
export const LARGE_TEXT_LOOKS = ['small-en-light-200', 'small-ja-dark-200'];

const ALL_LOOKS = Object.keys(SIZES).flatMap((size) =>
    ['en-light', 'en-dark', 'ja-light', 'ja-dark'].map((rest) => `${size}-${rest}`)
);

export const REQUESTED_LOOKS = process.env.LOOKS === 'all' ? ALL_LOOKS : process.env.LOOKS?.split(',');

export function optionsFor(look) {
    const [size, language, colorScheme] = look.split('-');
    return { viewport: SIZES[size], locale: language === 'ja' ? 'ja-JP' : 'en-US', colorScheme };
}

export async function stage(page, { url, now, taps = [], steps }, look = '') {
    const hasLargeText = look.endsWith('-200');
    if (hasLargeText) await reportDoubledText(page);
    await setClock(page, now);
    await page.goto(url);
    await page.getByRole('heading').first().waitFor();
    for (const id of taps) await byId(page, id).first().click();
    await steps?.(page);
    await page.mouse.move(0, 0);
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(LONGEST_MOTION_MS);
    if (hasLargeText) await doubleText(page);
}
