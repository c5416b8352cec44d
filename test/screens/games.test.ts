import { fireEvent, screen } from 'expo-router/testing-library';

import { addDays } from '../../src/domain/dates';
import { daysNewestFirst } from '../../src/domain/days';
import { logOf } from '../support/documents';
import { launch, press, TABLET, type } from '../support/launch';
import { createTestServices, readDocument } from '../support/services';

const SEASON = {
    '2026-12-19': { games: [{ opponent: 'East Valley', teamScore: 1, oppScore: 5, results: ['flyout', 'walk', 'triple'] }] },
    '2027-01-07': {
        games: [
            { id: 'opener', teamScore: 6, oppScore: 4, results: ['single', 'strikeout', 'homeRun'] },
            { type: 'practice', teamScore: 3, oppScore: 3, results: ['groundout', 'sacrifice'] },
        ],
    },
};

const lines = () => screen.queryAllByTestId('game-line');

function expectFigures(figures) {
    for (const [id, text] of Object.entries(figures)) expect(screen.getByTestId(id)).toHaveTextContent(text);
}

async function enterGame(us, them, results = []) {
    await type('game-teamScore', us);
    await type('game-oppScore', them);
    for (const result of results) await press(`result-${result}`);
}

async function storedGames({ services }) {
    const { months } = await readDocument(services.storage);
    return [...daysNewestFirst(months)].flatMap((day) => day.games);
}

test('acceptance 5, batting average: single, strikeout, walk and double is .667 with 2 hits, and .500 after a groundout', async () => {
    await launch({ url: '/games' });
    expectFigures({ 'games-avg': '---', 'games-played': '0' });
    await press('new-game');
    await enterGame('6', '4', ['single', 'strikeout', 'walk', 'double']);
    expectFigures({ 'game-outcome': 'Win', 'game-batting': '2 for 3', 'game-avg': '.667' });
    await press('game-save');
    expectFigures({ 'games-avg': '.667', 'games-hits': '2', 'games-at-bats': '3' });

    for (const id of ['game-line', 'result-groundout', 'game-save']) await press(id);
    expectFigures({ 'games-avg': '.500', 'games-hits': '2', 'games-played': '1' });
});

test('acceptance 6, game result: a game saved 3–3 counts as a tie', async () => {
    const app = await launch();
    await press('add-game');
    await enterGame('3', '３');
    expectFigures({ 'game-outcome': 'Tie' });
    await press('game-save');
    expect(lines()[0]).toHaveAccessibleName('Unnamed opponent, Tie 3–3, Official');

    await app.relaunch({ url: '/games' });
    expectFigures({ 'games-record': '0-0-1', 'games-played': '1', 'games-avg': '---' });
});

describe('the game editor', () => {
    test('refuses a score of 100, a blank score, a long name and a linked future date, and loses nothing', async () => {
        const app = await launch({ url: '/game?date=2027-01-08' });
        await type('game-opponent', 'x'.repeat(61));
        await enterGame('100', '', ['triple']);
        await press('game-save');
        expect(screen.getAllByText('Enter a whole number from 0 to 99.')).toHaveLength(2);
        expect(screen.getByText('Too long. Use up to 60 characters.')).toBeVisible();
        expect(screen.getByText('Choose today or an earlier date.')).toBeVisible();
        expect(screen.getByTestId('game-teamScore')).toHaveDisplayValue('100');
        expect(screen.getByTestId('game-opponent')).toHaveDisplayValue('x'.repeat(61));
        expect(screen.getByTestId('appearance-1')).toHaveAccessibleName('Plate appearance 1: Triple');
        expect(screen.queryByTestId('game-outcome')).toBeNull();
        expect(await storedGames(app)).toEqual([]);
    });

    test('changes one plate appearance, removes another and numbers the rest again', async () => {
        const app = await launch({ url: '/game?id=opener', log: logOf(SEASON) });
        for (const id of ['appearance-2', 'result-walk', 'appearance-1', 'appearance-remove', 'result-other']) await press(id);
        expectFigures({ 'game-batting': '1 for 2' });
        await press('game-save');
        const [first] = await storedGames(app);
        expect(first.plateAppearances).toMatchObject([
            { gameId: 'opener', seq: 1, result: 'walk' },
            { gameId: 'opener', seq: 2, result: 'homeRun' },
            { gameId: 'opener', seq: 3, result: 'other' },
        ]);
    });

    test('takes a recent opponent with one tap and the type from its picker, on a linked past day', async () => {
        const app = await launch({ url: '/game?date=2026-06-01&type=friendly', log: logOf(SEASON) });
        expect(screen.getAllByTestId('recent-opponent')).toHaveLength(2);
        await press(screen.getByLabelText('Recent opponent: East Valley'));
        fireEvent(screen.getByTestId('game-type'), 'valueChange', 'practice');
        await enterGame('0', '99');
        await press('game-save');
        const oldest = (await storedGames(app)).at(-1);
        expect(oldest).toMatchObject({ date: '2026-06-01', opponent: 'East Valley', type: 'practice', teamScore: 0, oppScore: 99 });
    });

    test('deletes only once confirmed, and the plate appearances go too', async () => {
        const app = await launch({ url: '/games', log: logOf(SEASON) });
        await press(lines()[0]);
        for (const id of ['result-single', 'game-delete', 'confirm-decline']) await press(id);
        expect(await storedGames(app)).toHaveLength(3);
        for (const id of ['game-delete', 'confirm-accept']) await press(id);
        expectFigures({ 'games-record': '0-1-1', 'games-hits': '1', 'games-at-bats': '3' });
        expect(screen.queryByText(/Game \d/)).toBeNull();
    });

    test('says so when a link leads to a deleted game', async () => {
        await launch({ url: '/game?id=gone' });
        expect(screen.getByText('Record not found')).toBeVisible();
    });
});

describe('the Games tab', () => {
    test('filters the list and the summary together, and starts a new game as that type', async () => {
        await launch({ url: '/games', log: logOf(SEASON) });
        expectFigures({ 'games-record': '1-1-1', 'games-avg': '.500', 'games-single': '1', 'games-double': '0' });
        expect(lines()[0]).toHaveAccessibleName('Harbor Gulls, Win 6–4, Jan 7, Game 1, Official, 2 for 3');
        expect(lines()[1]).toHaveAccessibleName('Harbor Gulls, Tie 3–3, Jan 7, Game 2, Practice, 0 for 1');

        await press('games-filter-official');
        expectFigures({ 'games-record': '1-1-0', 'games-avg': '.600', 'games-played': '2' });
        expect(lines()).toHaveLength(2);

        await press('games-filter-practice');
        expect(screen.queryByText('December 2026')).toBeNull();
        await press('new-game');
        await enterGame('2', '1');
        await press('game-save');
        expectFigures({ 'games-record': '1-0-1', 'games-avg': '.000' });
    });

    test('locks the split on the free plan, behind the Paywall', async () => {
        const app = await launch({ url: '/games', log: logOf(SEASON) });
        expect(screen.queryByTestId('games-split')).toBeNull();
        await press('premium-lock');
        expect(app.pathname()).toBe('/paywall');
    });

    test('gives Premium both types side by side, whatever the filter', async () => {
        const services = createTestServices({ switches: { premium: 'active' } });
        await launch({ url: '/games', size: TABLET, services, log: logOf(SEASON, { settings: { language: 'ja' } }) });
        await press('games-filter-practice');
        expect(screen.queryByTestId('premium-lock')).toBeNull();
        expectFigures({
            'split-avg-official': '.600',
            'split-avg-practice': '.000',
            'split-record-official': '1勝1敗0分',
            'split-walk-official': '1',
            'split-sacrifice-official': '0',
            'split-sacrifice-practice': '1',
        });
    });

    test('counts 800 games and draws only the first screens of them', async () => {
        const days = Array.from({ length: 800 }, (_, index) => [addDays('2027-01-07', -4 * index), { games: [{}] }]);
        await launch({ url: '/games', log: logOf(Object.fromEntries(days)) });
        expectFigures({ 'games-played': '800' });
        expect(lines().length).toBeGreaterThan(0);
        expect(lines().length).toBeLessThan(40);
    });
});
