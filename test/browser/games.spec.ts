import { byId, byText, expect, expectAccessible, setClock, test, untilSaved } from '../support/browser';

async function enterGame(page, us, them, results = []) {
    await byId(page, 'game-teamScore').fill(us);
    await byId(page, 'game-oppScore').fill(them);
    for (const result of results) await byId(page, `result-${result}`).click();
}

test.beforeEach(({ page }) => setClock(page));

test('acceptance 5, batting average: 2 hits in 3 at-bats is .667, and .500 after a groundout', async ({ page }) => {
    await page.goto('/games');
    await byId(page, 'new-game').click();
    await enterGame(page, '6', '4', ['single', 'strikeout', 'walk', 'double']);
    await byId(page, 'game-save').click();
    await expect(byId(page, 'games-avg')).toHaveText('.667');
    await expect(byId(page, 'games-hits')).toHaveText('2');

    for (const id of ['game-line', 'result-groundout', 'game-save']) await byId(page, id).click();
    await expect(byId(page, 'games-avg')).toHaveText('.500');
});

test('acceptance 6, game result: a game saved 3–3 counts as a tie', async ({ page }) => {
    await page.goto('/games?premium=active');
    await byId(page, 'new-game').click();
    await byId(page, 'game-type').selectOption('practice');
    await enterGame(page, '3', '3');
    await byId(page, 'game-save').click();
    await expect(byId(page, 'games-record')).toHaveText('0-0-1');

    await untilSaved(page);
    await page.reload();
    await expect(byId(page, 'split-record-practice')).toHaveText('0-0-1');
    await byId(page, 'split-breakdown').click();
    await expectAccessible(page);
});

test('a refused game keeps its input, saves once mended, and can be moved to another day', async ({ page }) => {
    const pickDay = async (day) => {
        await byId(page, 'date-field').click();
        await byId(page, `day-2027-01-0${day}`).click();
    };
    await page.goto('/game?date=9999-12-31');
    await enterGame(page, '100', '', ['homeRun']);
    await byId(page, 'game-save').click();
    await expect(byText(page, 'Choose today or an earlier date.')).toBeInViewport();
    await expect(byText(page, 'Enter a whole number from 0 to 99.')).toHaveCount(2);
    await expect(byId(page, 'game-teamScore')).toHaveValue('100');

    await pickDay(7);
    await enterGame(page, '10', '0');
    await byId(page, 'game-save').click();
    await byId(page, 'game-line').click();
    await pickDay(2);
    await byId(page, 'game-save').click();
    await byId(page, 'tab-games').click();
    await expect(byId(page, 'game-line')).toHaveAccessibleName('Unnamed opponent, Win 10–0, Jan 2, Official, 1 for 1');
});

test('the result grid stays where it is while plate appearances are added, chosen and removed', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/game');
    const grid = byId(page, 'result-grid');
    await grid.evaluate((element) => element.scrollIntoView({ block: 'end' }));
    const place = await grid.boundingBox();
    for (const id of [...Array(8).fill('result-other'), 'appearance-8', 'appearance-remove', 'appearance-7']) {
        await expect(byId(page, id)).toBeInViewport();
        await byId(page, id).click();
        expect(await grid.boundingBox()).toEqual(place);
    }
    await expectAccessible(page);
});

test('the list keeps its place while a game is edited, and shows the change', async ({ page }) => {
    await page.goto('/games?sample=season');
    const november = byId(page, 'games-month-2026-11');
    await november.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    const game = byId(page, 'game-line').filter({ hasText: 'Nov 14' });
    await game.click();
    await byId(page, 'game-opponent').fill('Renamed');
    await byId(page, 'game-save').click();
    await expect(game).toContainText('Renamed');
    await expect(game).toBeInViewport();
});

test('a game deleted from Today is gone from the Games tab that was already open', async ({ page }) => {
    await page.goto('/games');
    await byId(page, 'new-game').click();
    await enterGame(page, '2', '1');
    await byId(page, 'game-save').click();
    await expect(byId(page, 'games-played')).toHaveText('1');
    await byId(page, 'tab-today').click();
    await expect(byId(page, 'games-played')).toHaveCount(0);
    for (const id of ['game-line', 'game-delete', 'confirm-accept', 'tab-games']) await byId(page, id).click();
    await expect(byText(page, 'No games yet')).toBeVisible();
    await expectAccessible(page);
});
