import { button, byId, byText, expect, expectAccessible, setClock, test, untilSaved } from '../support/browser';
import { signIn } from '../support/signIn';

const HEADER_HEIGHT = 60;

test.beforeEach(({ page }) => setClock(page));

test('acceptance 3, set limit: New set with 3 free sets shows the Paywall, and a purchase carries on', async ({ page }) => {
    await page.goto('/sets?sample=season');
    await expect(byId(page, 'set-card')).toHaveCount(3);
    await byId(page, 'new-set').click();
    await expect(byId(page, 'paywall')).toBeVisible();

    await byId(page, 'subscribe').click();
    await signIn(page);
    await byId(page, 'set-name').fill('Morning swings');
    await expect(page).toHaveURL(/\/sets\/edit/);
    await byId(page, 'set-swings').fill('50');
    await byId(page, 'set-save').click();
    await expect(byId(page, 'set-count')).toHaveText('4 sets');
});

test('a link to a fourth set meets the Paywall', async ({ page }) => {
    await page.goto('/sets/edit?sample=season');
    await expect(byId(page, 'paywall')).toBeVisible();
    await expect(page.getByTestId('set-name')).toHaveCount(0);
});

test('acceptance 4, log from set: a set of 2 drills makes 2 entries dated today', async ({ page }) => {
    await page.goto('/');
    await byId(page, 'log-from-set').click();
    await byId(page, 'new-set').click();
    await byId(page, 'set-name').fill('Evening');
    for (const name of ['Tee work', 'Playing catch']) {
        await byId(page, 'add-line').click();
        await byText(page, name).click();
    }
    await expectAccessible(page);
    await byId(page, 'set-save').click();
    await byId(page, 'choose-set').click();
    await button(page, 'Log 2 drills').click();
    await expect(byText(page, 'Today’s drills')).toBeVisible();

    await untilSaved(page);
    await page.reload();
    await expect(byId(page, 'day-drill')).toHaveText(['Tee work50balls', 'Playing catch15min']);
});

test('a double tap on Log logs once, and Undo takes it back', async ({ page }) => {
    await page.goto('/?sample=season');
    await byId(page, 'quick-log-set').first().dblclick({ delay: 80 });
    await expect(byId(page, 'notice')).toContainText('100 swings and 3 drills');
    await expect(byId(page, 'swing-count')).toHaveText('240');
    // On a slow machine the toast can stand still for a few frames on its way in.
    await expect.poll(async () => (await byId(page, 'notice').boundingBox()).y).toBeCloseTo(HEADER_HEIGHT, 0);
    await byId(page, 'notice-action').click();
    await expect(byId(page, 'swing-count')).toHaveText('140');
    await expect(byId(page, 'day-drill')).toHaveCount(3);
});

test('a set is logged to a day chosen in the calendar', async ({ page }) => {
    await page.goto('/sets/log?id=sample-set-1&sample=season');
    await byId(page, 'date-field').click();
    await byId(page, 'day-2027-01-04').click();
    await byId(page, 'log-set').click();
    await expect(byId(page, 'notice')).toContainText('Logged Cage day to Jan 4');
    await expect(byId(page, 'day-drill')).toHaveCount(3);
});

async function convertAndConfirm(page) {
    const keyboard = await page.context().newCDPSession(page);
    for (const text of ['す', 'すぶり', '素振り']) {
        await keyboard.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    }
    await keyboard.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', code: 'Enter', windowsVirtualKeyCode: 229 });
    await keyboard.send('Input.insertText', { text: '素振り' });
    await keyboard.send('Input.dispatchKeyEvent', { type: 'keyUp', key: 'Enter', code: 'Enter', windowsVirtualKeyCode: 13 });
}

test('a new drill takes a converted Japanese name and a decimal comma', async ({ page }) => {
    await page.goto('/drill-entry');
    await byId(page, 'new-drill').click();
    await expect(byId(page, 'drill-name')).toBeFocused();
    await convertAndConfirm(page);
    await expect(byId(page, 'drill-name')).toHaveValue('素振り');

    await byId(page, 'drill-unit').selectOption('minutes');
    await byId(page, 'drill-amount').clear();
    await byId(page, 'drill-amount').pressSequentially('7,5', { delay: 50 });
    await page.keyboard.press('Enter');
    await expect(byId(page, 'day-drill')).toHaveText('素振り7.5min');
});

test('where Enter saves a name, the Enter that confirms a conversion does not', async ({ page }) => {
    await page.goto('/drill?id=sample-drill-0&sample=season');
    await byId(page, 'drill-name').clear();
    await convertAndConfirm(page);
    await byId(page, 'back').click();
    await byId(page, 'confirm-decline').click();
    await byId(page, 'drill-name').press('End');
    await page.keyboard.type('2');
    await page.keyboard.press('Enter');
    await expect(byId(page, 'day-drill').first()).toContainText('素振り2');
});
