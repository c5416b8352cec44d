import fc from 'fast-check';

import { amountField, batchField, goalField, recordDateField, requiredTextField, scoreField } from '../fields';
import { foldText, parseTypedNumber } from '../typedText';

const fullWidth = (text) => text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
const problemOf = (field, text) => field.safeParse(text).error?.issues[0].message;

test.each([
    ['１５０', 150],
    ['1,000', 1000],
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['７。５', 7.5],
    ['.5', 0.5],
    ['7.', 7],
    ['　040 ', 40],
    ['1,234.5', 1234.5],
])('"%s" is %d', (text, value) => {
    expect(parseTypedNumber(text)).toBe(value);
});

test.each(['', ' ', 'abc', '-5', '1e3', '0x10', '1.000', '1,0000', '1,2,3', '1 0', 'Infinity', '10²', '½'])(
    '"%s" is not a number',
    (text) => {
        expect(parseTypedNumber(text)).toBeNull();
    }
);

test('every way of typing an amount reads as that amount', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 99_990 }), (tenths) => {
            const value = tenths / 10;
            const spellings = [String(value), String(value).replace('.', ','), value.toLocaleString('en-US'), ` ${value} `];
            for (const text of [...spellings, ...spellings.map(fullWidth)]) expect(amountField('minutes').parse(text)).toBe(value);
        })
    );
});

test('any text is either a goal in range or refused with the range', () => {
    fc.assert(
        fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,-]{0,6}$/)), (text) => {
            const { data, error } = goalField.safeParse(text);
            expect(error ? error.issues[0].message === 'goal' : Number.isInteger(data) && data >= 10 && data <= 5000).toBe(true);
        }),
        { numRuns: 500 }
    );
});

test.each([
    ['goal', goalField, ['10', '155', '5,000'], ['9', '5001', '10.5', '']],
    ['batch', batchField, ['10', '5000'], ['0', '15', '5010']],
    ['score', scoreField, ['0', '99'], ['', '100', '-1', '1.5']],
    ['wholeAmount', amountField('balls'), ['1', '9,999'], ['0', '10,000', '7.5', 'ten']],
    ['minutes', amountField('minutes'), ['0.1', '9999'], ['0', '7.55']],
    ['futureDate', recordDateField('2027-01-07'), ['2027-01-07', '2024-02-29'], ['2027-01-08', '2026-02-30']],
    ['tooLong', requiredTextField(200), [`${'a'.repeat(199)}😀`], [`${'a'.repeat(200)}😀`]],
    ['required', requiredTextField(200), ['a'], ['', ' 　']],
])('the %s rule holds at its edges', (problem, field, accepted, refused) => {
    expect(accepted.map((text) => problemOf(field, text))).toEqual(accepted.map(() => undefined));
    expect(refused.map((text) => problemOf(field, text))).toEqual(refused.map(() => problem));
});

test('text compares without case, width or outer spaces', () => {
    expect(foldText('　ＴＥＥ Work ')).toBe('tee work');
    expect(foldText('ﾊﾞﾝﾄ')).toBe('バント');
});
