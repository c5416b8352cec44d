import { byId } from '../support/browser';
import { askForCode, enterCode, signIn } from '../support/signIn';

/** Signs in, then taps these. */
const signInThen =
    (...taps) =>
    async (page) => {
        await signIn(page);
        for (const id of taps) await byId(page, id).click();
    };

export const scenes = {
    'premium-paywall': { url: '/paywall' },
    'premium-paywall-offline': { url: '/paywall?store=offline' },
    'premium-paywall-subscribed': { url: '/paywall?premium=active' },
    'premium-paywall-pending': { url: '/paywall?purchase=pending', taps: ['subscribe'], steps: signIn },
    'premium-paywall-refused': { url: '/paywall?purchase=refused', taps: ['subscribe'], steps: signIn },
    'premium-plan-active': { url: '/settings', taps: ['get-premium', 'subscribe'], steps: signIn },
    'premium-plan-ended': { url: '/settings?premium=lapsed' },
    'premium-privacy-switches': { url: '/settings', taps: ['crash-switch'] },
    'premium-sign-in': { url: '/account' },
    'premium-sign-in-device': { url: '/account?mail=none' },
    'premium-sign-in-bad-address': { url: '/account', taps: ['send-code'] },
    'premium-sign-in-wrong-code': {
        url: '/account',
        steps: async (page) => enterCode(page, (await askForCode(page)) === '000000' ? '000001' : '000000'),
    },
    'premium-account': { url: '/settings', taps: ['open-account'], steps: signInThen('open-account') },
    'premium-account-delete': { url: '/settings', taps: ['open-account'], steps: signInThen('open-account', 'delete-account') },
    'premium-terms': { url: '/terms' },
    'premium-privacy': { url: '/privacy' },
};
