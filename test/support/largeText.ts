/**
 * Scales the page's text as a phone's text size setting would, which a browser has no way to ask for. Each text grows
 * as far as its own `allowFontScaling` and `maxFontSizeMultiplier` let it. The web build drops both props, so they are
 * read from React's tree.
 */
function scaleText(scale) {
    const propOf = (element, name) => {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
        if (!fiberKey) throw new Error(`No React props for ${element.outerHTML}`);
        let fiber = element[fiberKey];
        while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
        return fiber?.memoizedProps[name];
    };

    const texts = [...document.body.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea, select')];
    for (const text of texts) text.removeAttribute('data-scaled');
    for (const text of texts) {
        const limit = propOf(text, 'allowFontScaling') === false ? 1 : propOf(text, 'maxFontSizeMultiplier') || scale;
        const { fontSize, lineHeight } = getComputedStyle(text);
        const grown = (length) => (length === 'normal' ? length : `${parseFloat(length) * Math.min(scale, limit)}px`);
        text.style.setProperty('--size', grown(fontSize));
        text.style.setProperty('--line', grown(lineHeight));
    }
    for (const text of texts) text.setAttribute('data-scaled', '');
}

/** Tells layouts that text is at 200%, as a phone does. In a browser `fontScale` is a constant, so the served script is changed. */
export const reportDoubledText = (page) =>
    page.route('**/index-*.js', async (route) => {
        const script = await (await route.fetch()).text();
        if (!script.includes('fontScale:1,')) throw new Error('The script has no fontScale to change');
        await route.fulfill({ contentType: 'text/javascript', body: script.replaceAll('fontScale:1,', 'fontScale:2,') });
    });

/** Sets the text now on the page to 200%. Call it again once other text has appeared. */
export async function doubleText(page) {
    await page.addStyleTag({ content: '[data-scaled] { font-size: var(--size) !important; line-height: var(--line) !important }' });
    await page.evaluate(() => document.fonts.ready);
    // A list answers taller rows by laying out again, and may mount others.
    for (let pass = 0; pass < 2; pass++) {
        await page.evaluate(scaleText, 2);
        await page.waitForTimeout(150);
    }
}
