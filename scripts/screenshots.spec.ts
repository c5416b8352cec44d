import { test } from '../test/support/browser';
import { ALL_LOOKS, COVERING_LOOKS, optionsFor, SCENES, stage } from '../test/support/scenes';

const LOOKS = process.env.LOOKS;

for (const look of LOOKS === 'all' ? ALL_LOOKS : (LOOKS?.split(',') ?? COVERING_LOOKS)) {
    test.describe(look, () => {
        test.use(optionsFor(look));
        for (const [name, scene] of SCENES) {
            test(name, async ({ page }) => {
                await stage(page, scene);
                await page.screenshot({ path: `screenshots/${name}.${look}.png` });
            });
        }
    });
}
