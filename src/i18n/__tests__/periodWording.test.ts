import { changeBetween } from '../../domain/change';
import { periodCaption, swingChangeText } from '../periodWording';
import { wordingFor } from '../wording';

test.each([
    ['en', 1000, 1200, '+200 (+20%)'],
    ['ja', 1000, 1200, '+200回 (+20%)'],
    ['en', 4000, 1000, '−3,000 (−75%)'],
    ['en', 500, 500, '±0 (±0%)'],
    ['en', 0, 400, '+400 (—)'],
])('in %s, from %d to %d swings reads %s', (language, before, after, text) => {
    expect(swingChangeText(changeBetween(before, after), wordingFor(language))).toBe(text);
});

test.each([
    ['en', 'week', '2026-12-27', '2027-01-02', 'Dec 27 – Jan 2', '2026/2027 · 7 days'],
    ['en', 'month', '2027-01-01', '2027-01-01', 'January 2027', 'Jan 1'],
    ['ja', 'year', '2027-01-01', '2027-01-07', '2027年', '1月1日〜1月7日'],
    ['ja', 'custom', '2026-04-01', '2026-04-30', '2026年4月1日〜4月30日', '30日間'],
    ['en', 'custom', '2026-12-31', '2027-01-01', 'Dec 31, 2026 – Jan 1, 2027', '2 days'],
])('in %s, the %s period from %s to %s is named %s', (language, kind, start, end, name, detail) => {
    expect(periodCaption({ start, end }, kind, wordingFor(language))).toEqual({ name, detail });
});
