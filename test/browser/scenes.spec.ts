import { expect, expectAccessible, test } from '../support/browser';
import { COVERING_LOOKS, optionsFor, REQUESTED_LOOKS, SCENES, stage } from '../support/scenes';

/** Visible text that is tiny, in a font that is not ours, past the window's side, or an untranslated key. */
function flawedText() {
    const mayOverflow = (element) => {
        const { overflowX, textOverflow } = getComputedStyle(element);
        return (
            overflowX === 'auto' || textOverflow === 'ellipsis' || (element !== document.body && mayOverflow(element.parentElement))
        );
    };
    const flaws = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const { parentElement: element, data: text } = texts.currentNode;
        if (!text.trim() || !element.checkVisibility({ opacityProperty: true })) continue;
        const { fontFamily, fontSize } = getComputedStyle(element);
        const letters = new Range();
        letters.selectNode(texts.currentNode);
        if (!/^"?(MPLUS1p|BarlowCondensed|material-community)/.test(fontFamily)) flaws.push(`${text}: ${fontFamily}`);
        if (parseFloat(fontSize) < 12) flaws.push(`${text}: ${fontSize}`);
        if (letters.getBoundingClientRect().right > innerWidth + 1 && !mayOverflow(element)) flaws.push(`${text}: off the side`);
        if (/\{\{|^[a-z]+(\.[a-zA-Z]+)+$|undefined|NaN/.test(text)) flaws.push(`${text}: unworded`);
    }
    return flaws;
}

// Unless looks are asked for, the scenes take the covering looks in turn, which keeps the run short.
const scenesIn = (look) =>
    SCENES.filter((_scene, index) => REQUESTED_LOOKS || COVERING_LOOKS[index % COVERING_LOOKS.length] === look);

for (const look of REQUESTED_LOOKS ?? COVERING_LOOKS) {
    test.describe(look, () => {
        test.use(optionsFor(look));
        for (const [name, scene] of scenesIn(look)) {
            test(`${name} is accessible and its text is sound`, async ({ page }) => {
                await stage(page, scene);
                expect(await page.evaluate(flawedText)).toEqual([]);
                await expectAccessible(page);
            });
        }
    });
}
