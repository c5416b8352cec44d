import { byId } from '../support/browser';

export const scenes = {
    'journal-new': { url: '/journal' },
    'journal-edit': { url: '/?sample=season', taps: ['focus-open'] },
    'journal-refused': { url: '/journal?date=2027-01-08', taps: ['journal-remind', 'journal-save'] },
    'journal-discard': { url: '/', taps: ['write-journal', 'mood-4', 'back'] },
    'journal-focus-done': { url: '/?sample=season', taps: ['focus-done'] },
    'journal-on-today': {
        url: '/?sample=season',
        taps: ['week-2027-01-06'],
        async steps(page) {
            for (const [us, them] of ['64', '33']) {
                for (const id of ['add-game', 'recent-opponent', 'result-single']) await byId(page, id).first().click();
                await byId(page, 'game-teamScore').fill(us);
                await byId(page, 'game-oppScore').fill(them);
                await byId(page, 'game-save').click();
            }
            await byId(page, 'add-game').scrollIntoViewIfNeeded();
        },
    },
};
