import { logOf } from '../../../test/support/documents';
import { gamesByMonth, recentOpponents } from '../gameList';

const { months } = logOf({
    '2027-01-02': { games: [{ opponent: 'ＮＯＲＴＨ', type: 'practice' }, { opponent: 'East' }] },
    '2026-10-03': { games: [{ opponent: 'West', type: 'practice' }] },
    '2026-11-10': { swings: 100 },
    '2026-12-05': { games: [{ opponent: 'north' }] },
    '2026-12-19': { games: [{ opponent: '' }] },
});

const listed = (filter) =>
    gamesByMonth(months, filter).map(({ month, games }) => [month, ...games.map(({ game, number }) => `${game.date} ${number}`)]);

test('months and days run newest first, and a double-header in its entry order', () => {
    expect(listed('all')).toEqual([
        ['2027-01', '2027-01-02 1', '2027-01-02 2'],
        ['2026-12', '2026-12-19 null', '2026-12-05 null'],
        ['2026-10', '2026-10-03 null'],
    ]);
});

test('a filter drops emptied months, and the second game of a day is still the second', () => {
    expect(listed('official')).toEqual([
        ['2027-01', '2027-01-02 2'],
        ['2026-12', '2026-12-19 null', '2026-12-05 null'],
    ]);
});

test('recent opponents leave out blanks, and repeats in another case or width', () => {
    expect(recentOpponents(months, 6)).toEqual(['ＮＯＲＴＨ', 'East', 'West']);
    expect(recentOpponents(months, 1)).toEqual(['ＮＯＲＴＨ']);
});
