import { byId } from '../support/browser';
import { swipeOpen } from '../support/swipe';

const url = '/history?sample=season';
const search = (text) => (page) => byId(page, 'history-search').fill(text);
const newest = (kind) => ['history-list', `history-filter-${kind}`, `record-${kind}`];

export const scenes = {
    'history-empty': { url: '/history' },
    'history-calendar': { url },
    'history-earlier-month': { url, taps: ['calendar-previous'] },
    'history-earlier-day': { url, taps: ['calendar-previous', 'day-2026-12-19'] },
    'history-jump': { url, taps: ['calendar-previous', 'calendar-jump'] },
    'history-add': { url, taps: ['add-record'] },
    'history-swiped': { slidesTextAway: true, url, steps: (page) => swipeOpen(page, byId(page, 'record-swings')) },
    'history-list': { url, taps: ['history-list'] },
    'history-list-empty': { url: '/history', taps: ['history-list'] },
    'history-no-match': { url, taps: ['open-search'], steps: search('knuckleball') },
    'history-record-swings': { url, taps: ['day-2027-01-06', 'record-swings'] },
    'history-record-drill': { url, taps: newest('drill') },
    'history-record-journal': { url, taps: newest('journal') },
    'history-record-game': { url, taps: newest('game') },
    'history-record-rest': { url, taps: newest('rest') },
    'history-record-delete': { url, taps: [...newest('game'), 'delete-record'] },
    'history-record-missing': { url: '/record?kind=journal&id=gone' },
};
