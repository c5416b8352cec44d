import { byId } from '../support/browser';

export const scenes = {
    'today-empty': { url: '/' },
    'today-practice': { url: '/?sample=season' },
    'today-goal-met': { url: '/?sample=season', taps: ['add-several', 'several-100', 'add-20'] },
    'today-past-day': { url: '/?sample=season', taps: ['week-2027-01-05'] },
    'today-rest': { url: '/', taps: ['mark-rest'] },
    'today-late-night': { url: '/', now: '2027-01-07T00:30:00Z' },
    'today-add-several': { url: '/', taps: ['add-several'] },
    'today-save-failed': { url: '/?storage=fail', taps: ['add-10'] },
    'today-goal-refused': {
        url: '/',
        taps: ['swing-goal'],
        async steps(page) {
            await byId(page, 'goal-input').fill('5');
            await byId(page, 'goal-save').click();
        },
    },
    'not-found': { url: '/nowhere' },
};
