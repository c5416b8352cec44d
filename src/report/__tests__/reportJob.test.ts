import fc from 'fast-check';

import { reportJob } from '..';
import { logOf } from '../../../test/support/documents';
import { TEE } from '../../../test/support/practiceDays';
import { monthPeriod } from '../../domain/dates';
import { reviewPeriod } from '../../domain/review';
import { wordingFor } from '../../i18n/wording';

const today = '2027-01-07';

function jobFor(log, { language = 'en', region = 'US' } = {}) {
    return reportJob(reviewPeriod(log, monthPeriod('2026-12'), today), {
        kind: 'month',
        today,
        wording: wordingFor(language),
        region,
    });
}

/** The same words stand in every field that a player types. */
function logSaying(words) {
    const journal = { note: words, wentWell: words, noticed: words, nextFocus: words, mood: 4 };
    return logOf(
        {
            '2026-12-04': { swings: 940, drills: [{ drillId: TEE.id, amount: 50 }], journals: [journal] },
            '2026-12-05': {
                swings: 60,
                goal: 200,
                games: [{ opponent: words, results: ['single', 'strikeout', 'walk', 'double'] }],
            },
        },
        { drills: [{ ...TEE, name: words }] }
    );
}

const tagsOf = ({ html }) => html.match(/<[^>]*>/g);

const textOf = ({ html }) =>
    html
        .slice(html.indexOf('<body>'))
        .replace(/<[^>]*>/g, ' ')
        .replace(/\s+/g, ' ')
        .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

test.each([
    '1,000 Swings 2 Practice days 500 Per practice day 1 Goals met 940 Best day 0 Rest days',
    'Daily goal 100 to 200 swings Goal met 1 of 2 days with swings',
    '1,000 swings reached Dec 5, 2026',
    'Gulls 50 balls',
    'Official 1 1-0-0 4 3 2 1 0 0 1 1 .667 Practice 0 0-0-0 0 0 0 0 0 0 0 0 ---',
    'Dec 5, 2026 Gulls Official W 1–0 2 for 3',
    'How I felt: Good Gulls What went well Gulls',
])('a month reads "%s"', (passage) => {
    expect(textOf(jobFor(logSaying('Gulls')))).toContain(passage);
});

test('a Japanese report has no English in it', () => {
    const job = jobFor(logSaying('港ガルズ'), { language: 'ja' });
    expect(job.html).toContain('<html lang="ja">');
    expect(textOf(job)).toContain('3打数2安打');
    expect(textOf(job)).not.toMatch(/[a-z]/i);
});

test('an empty period says so, with no empty section', () => {
    const job = jobFor(logOf());
    expect(textOf(job)).toContain('— Per practice day');
    expect(textOf(job)).toContain('Nothing was logged in this period.');
    expect(job.html).not.toMatch(/<section|NaN/);
});

test('whatever a player types comes out as typed and adds no markup', () => {
    const plainTags = tagsOf(jobFor(logSaying('Gulls')));
    const pieces = fc.constantFrom(
        '<script>',
        '</td>',
        '<!--',
        '"',
        "'",
        '&amp;',
        '&#60;',
        '{{date}}',
        '$t(report.title)',
        '$&',
        '⚾',
        'a'
    );
    fc.assert(
        fc.property(fc.array(pieces, { minLength: 1, maxLength: 5 }), (parts) => {
            const words = `[${parts.join('')}]`;
            const job = jobFor(logSaying(words));
            expect(tagsOf(job)).toEqual(plainTags);
            expect(textOf(job).split(words)).toHaveLength(7);
        })
    );
});

test('the page refers to nothing outside itself', () => {
    expect(jobFor(logSaying('Gulls')).html).not.toMatch(/https?:|url\(|@import|\b(src|href)=/);
});

test.each([
    ['US', 612, 792],
    ['CA', 612, 792],
    ['JP', 595, 842],
    [null, 595, 842],
])('paper in %s is %d by %d points', (region, width, height) => {
    expect(jobFor(logOf(), { region })).toMatchObject({
        fileName: 'hitofuri-report-2026-12-01-to-2026-12-31.pdf',
        page: { width, height },
    });
});
