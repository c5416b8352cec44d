import { expect, expectAccessible, test } from '../support/browser';
import { COVERING_LOOKS, optionsFor, SCENES, stage } from '../support/scenes';

/** Visible text that is tiny, in a font that is not ours, past the window's side, or an untranslated key. */
function flawedText() {
    const flaws = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const { parentElement: element, data: text } = texts.currentNode;
        if (!text.trim() || !element.checkVisibility({ opacityProperty: true })) continue;
        const { fontFamily, fontSize } = getComputedStyle(element);
        const { left, right } = element.getBoundingClientRect();
        if (!/^"?(MPLUS1p|BarlowCondensed|material-community)/.test(fontFamily)) flaws.push(`${text}: ${fontFamily}`);
        if (parseFloat(fontSize) < 12) flaws.push(`${text}: ${fontSize}`);
        if (left < innerWidth && right > innerWidth + 1) flaws.push(`${text}: off the side`);
        if (/\{\{|^[a-z]+(\.[a-zA-Z]+)+$|undefined|NaN/.test(text)) flaws.push(`${text}: unworded`);
    }
    return flaws;
}

for (const look of COVERING_LOOKS) {
    test.describe(look, () => {
        test.use(optionsFor(look));
        for (const [name, scene] of SCENES) {
            test(`${name} is accessible and its text is sound`, async ({ page }) => {
                await stage(page, scene);
                expect(await page.evaluate(flawedText)).toEqual([]);
                await expectAccessible(page);
            });
        }
    });
}
