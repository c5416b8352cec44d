import * as areas from '../strings';
import { wordingFor } from '../wording';

const flatten = (strings, path) =>
    typeof strings === 'string'
        ? [[path, strings]]
        : Object.entries(strings).flatMap(([key, value]) => flatten(value, `${path}.${key}`));
const stringsIn = (language) => Object.entries(areas).flatMap(([area, strings]) => flatten(strings[language], area));
const placeholders = ([path, text]) => [path, [...new Set(text.match(/(?<=\{\{)\w+/g))].sort()];

test('each string takes the same values in both languages', () => {
    const comparable = (language) =>
        stringsIn(language)
            .filter(([path]) => !path.endsWith('_one'))
            .map(placeholders);
    expect(Object.fromEntries(comparable('ja'))).toEqual(Object.fromEntries(comparable('en')));
});

test.each([
    ['en', ['Thu, Jan 7', 'January 2027', '7:42 PM', '10,000', '25,000', '1 rep', '1,200 balls', '7.5 min']],
    ['ja', ['1月7日(木)', '2027年1月', '19:42', '1万', '25,000', '1回', '1,200球', '7.5分']],
])('dates and numbers are worded in %s', (language, expected) => {
    const { date, time, threshold, amount } = wordingFor(language);
    expect([
        date('2027-01-07', 'medium'),
        date('2027-01', 'month'),
        time(new Date(2027, 0, 7, 19, 42)),
        threshold(10_000),
        threshold(25_000),
        amount(1, 'reps'),
        amount(1200, 'balls'),
        amount(7.5, 'minutes'),
    ]).toEqual(expected);
});

test.each(['$t(common.save)', '{{label}}', '$& $1 $$', '<b>&amp;</b>'])(
    "a player's text %s passes through a string unchanged",
    (label) => {
        expect(wordingFor('en').t('common.increase', { label })).toBe(`Increase ${label}`);
    }
);
