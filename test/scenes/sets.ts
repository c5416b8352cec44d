import { byId } from '../support/browser';

const SEASON = 'sample=season';

async function archiveFirstDrill(page) {
    for (const id of ['drill-row', 'archive-drill', 'drill-save']) await byId(page, id).first().click();
    await byId(page, 'bring-back-drill').scrollIntoViewIfNeeded();
}

export const scenes = {
    'sets-empty': { url: '/sets' },
    'sets-list': { url: `/sets?${SEASON}` },
    'sets-tools': { url: `/sets?${SEASON}`, taps: ['set-more', 'move-down', 'move-down'] },
    'sets-delete': { url: `/sets?${SEASON}`, taps: ['set-more', 'delete-set'] },
    'sets-edit': { url: `/sets?${SEASON}`, taps: ['edit-set'] },
    'sets-edit-refused': { url: '/sets/edit', taps: ['set-save'] },
    'sets-edit-picker': { url: `/sets?${SEASON}`, taps: ['edit-set', 'add-line'] },
    'sets-edit-new-drill': { url: '/sets/edit', taps: ['add-line', 'new-drill'] },
    'sets-limit': { url: `/sets/edit?${SEASON}`, steps: (page) => byId(page, 'paywall').getByRole('button').first().click() },
    'sets-log': { url: `/?${SEASON}`, taps: ['today-set'], steps: (page) => byId(page, 'run-tick').last().click() },
    'sets-log-refused': {
        url: `/?${SEASON}`,
        taps: ['today-set'],
        async steps(page) {
            await byId(page, 'run-amount').first().fill('55');
            await byId(page, 'run-amount').last().fill('0');
            await byId(page, 'log-set').click();
        },
    },
    'sets-logged': { url: `/?${SEASON}`, taps: ['quick-log-set'] },
    'sets-missing': { url: '/sets/log?id=gone' },
    'drills-starters': { url: '/drill-entry' },
    'drills-picker': { url: `/drill-entry?${SEASON}` },
    'drills-no-match': { url: `/drill-entry?${SEASON}`, steps: (page) => byId(page, 'drill-search').fill('Long toss') },
    'drills-entry': { url: `/drill-entry?${SEASON}`, taps: ['drill-option'] },
    'drills-entry-refused': { url: '/drill-entry', taps: ['new-drill', 'drill-entry-save'] },
    'drills-entry-edit': { url: `/?${SEASON}`, taps: ['day-drill'] },
    'drills-empty': { url: '/drills' },
    'drills-list': { url: `/drills?${SEASON}`, steps: archiveFirstDrill },
    'drills-edit': { url: `/drills?${SEASON}`, taps: ['drill-row'] },
};
