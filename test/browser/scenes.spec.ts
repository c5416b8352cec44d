import { expect, expectAccessible, test } from '../support/browser';
import { flawedText } from '../support/flawedText';
import { COVERING_LOOKS, LARGE_TEXT_LOOKS, optionsFor, REQUESTED_LOOKS, SCENES, stage } from '../support/scenes';

// Unless looks are asked for, each scene takes one plain look and one with large text, which keeps the run short.
const looksOf = (index) => REQUESTED_LOOKS ?? [COVERING_LOOKS, LARGE_TEXT_LOOKS].map((looks) => looks[index % looks.length]);

for (const [index, [name, scene]] of SCENES.entries()) {
    for (const look of looksOf(index)) {
        test.describe(look, () => {
            test.use(optionsFor(look));
            test(`${name} is accessible and its text is sound`, async ({ page }) => {
                await stage(page, scene, look);
                const flaws = await flawedText(page);
                expect(flaws.filter((flaw) => !(scene.slidesTextAway && flaw.endsWith('clipped')))).toEqual([]);
                await expectAccessible(page);
            });
        });
    }
}
