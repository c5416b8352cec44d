import { test } from '../test/support/browser';
import { COVERING_LOOKS, optionsFor, REQUESTED_LOOKS, SCENES, stage } from '../test/support/scenes';

for (const look of REQUESTED_LOOKS ?? COVERING_LOOKS) {
    test.describe(look, () => {
        test.use(optionsFor(look));
        for (const [name, scene] of SCENES) {
            test(name, async ({ page }) => {
                await stage(page, scene, look);
                await page.screenshot({ path: `screenshots/${name}.${look}.png` });
            });
        }
    });
}
