import { byId } from '../support/browser';

const results = (...names) => names.map((name) => `result-${name}`);
const FOUR_TRIPS = results('single', 'strikeout', 'walk', 'double');
const scrollTo = (id) => (page) => byId(page, id).evaluate((element) => element.scrollIntoView({ block: 'center' }));

async function fillScores(page, us, them) {
    await byId(page, 'game-teamScore').fill(us);
    await byId(page, 'game-oppScore').fill(them);
}

export const scenes = {
    'games-empty': { url: '/games' },
    'games-free': { url: '/games?sample=season' },
    'games-premium': { url: '/games?sample=season&premium=active' },
    'games-decade': { url: '/games?sample=decade&premium=active' },
    'games-list': { url: '/games?sample=season', steps: scrollTo('games-month-2026-12') },
    'games-breakdown': {
        url: '/games?sample=season&premium=active',
        async steps(page) {
            const toggle = byId(page, 'split-breakdown');
            if ((await toggle.getAttribute('aria-expanded')) === 'false') await toggle.click();
            await scrollTo('split-walk-official')(page);
        },
    },
    'game-new': { url: '/game' },
    'game-entered': {
        url: '/game?sample=season',
        taps: ['recent-opponent', ...FOUR_TRIPS],
        async steps(page) {
            await fillScores(page, '6', '4');
            await scrollTo('result-single')(page);
        },
    },
    'game-changing-result': {
        url: '/game',
        taps: [...FOUR_TRIPS, ...results('homeRun', 'other', 'sacrifice', 'flyout'), 'appearance-7'],
        steps: scrollTo('result-single'),
    },
    'game-refused': {
        url: '/game?date=2027-01-08',
        async steps(page) {
            await fillScores(page, '100', '');
            await byId(page, 'game-save').click();
        },
    },
    'game-delete': { url: '/games?sample=season', taps: ['game-line', 'game-delete'] },
    'game-missing': { url: '/game?id=gone' },
};
