import { byId } from '../support/browser';

const SEASON = '?sample=season';
const PREMIUM = '?sample=season&premium=active';

const scrollTo = (id) => (page) => byId(page, id).last().scrollIntoViewIfNeeded();

export const scenes = {
    'progress-month-empty': { url: '/progress' },
    'progress-month-running': { url: `/progress${SEASON}` },
    'progress-month-past': { url: `/progress${PREMIUM}`, taps: ['month-previous'] },
    'progress-month-day': {
        url: `/progress${SEASON}`,
        taps: ['month-previous', 'month-chart-plot'],
        steps: scrollTo('month-average'),
    },
    'progress-all-time-empty': { url: '/progress', taps: ['progress-all-time'] },
    'progress-all-time': { url: `/progress${SEASON}`, taps: ['progress-all-time'] },
    'compare-locked': { url: '/progress', taps: ['progress-compare'] },
    'compare-empty': { url: '/progress?premium=active', taps: ['progress-compare'] },
    'compare-months': { url: `/progress${PREMIUM}`, taps: ['progress-compare'] },
    'compare-weeks': { url: `/progress${PREMIUM}`, taps: ['progress-compare', 'period-week'] },
    'compare-years': {
        url: `/progress${PREMIUM}`,
        taps: ['progress-compare', 'period-year'],
        steps: scrollTo('compare-goals-met-change'),
    },
    'compare-custom': { url: `/progress${PREMIUM}`, taps: ['progress-compare', 'period-custom'] },
    'report-locked': { url: '/report?premium=lapsed' },
    'report-empty': { url: '/report?premium=active' },
    'report-month': { url: `/report${PREMIUM}`, taps: ['report-earlier'] },
    'report-custom': { url: `/report${PREMIUM}`, taps: ['period-custom'] },
};
