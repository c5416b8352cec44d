import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { drill, DRILLS, practiceLog } from '../../../test/support/practice';
import { addDays } from '../dates';
import { draftOfNewDrill, lineSchema } from '../drillForms';
import { amountStep, findNamesake, isDrillInUse, lastEntryOf, matchesSearch, recentFirst, settleLines } from '../drills';
import { DRILL_UNITS } from '../records';
import { steppedFrom } from '../stepping';
import { foldText } from '../typedText';

const typed = (name, unit = 'balls') => ({ drillId: null, name, unit, amount: 20 });

describe('naming a drill', () => {
    test.each(['tee work', ' TEE WORK ', 'Ｔｅｅ　ｗｏｒｋ'])('"%s" selects the drill that is already there', (name) => {
        expect(settleLines(DRILLS, [typed(name)], randomUUID)).toEqual({
            amounts: [{ drillId: 'tee', amount: 20 }],
            changedDrills: [],
        });
    });

    test('minutes typed for a drill that has since changed its unit stay minutes', () => {
        const line = { ...typed('Tee work', 'minutes'), drillId: 'tee', amount: 7.5 };
        expect(settleLines(DRILLS, [line], () => 'new')).toEqual({
            amounts: [{ drillId: 'new', amount: 7.5 }],
            changedDrills: [drill('new', 'Tee work', 'minutes')],
        });
    });

    test('the same name in another unit is another drill', () => {
        expect(findNamesake(DRILLS, typed('Tee work', 'minutes'))).toBeUndefined();
    });

    test('typing the name of an archived drill brings it back, but a line that already held it does not', () => {
        const archive = [drill('tee', 'Tee work', 'balls', true)];
        expect(settleLines(archive, [typed('tee work')], randomUUID).changedDrills).toEqual([drill('tee', 'Tee work')]);
        expect(settleLines(archive, [{ ...typed('Tee work'), drillId: 'tee' }], randomUUID).changedDrills).toEqual([]);
    });

    test('whatever is typed, every line gets a drill of its name and unit, and no two drills are namesakes', () => {
        const names = fc.constantFrom('Tee work', 'TEE WORK', 'Bunts', 'bunts', 'ダッシュ', 'ﾀﾞｯｼｭ');
        const identity = ({ name, unit }) => `${foldText(name)}/${unit}`;
        fc.assert(
            fc.property(fc.array(fc.tuple(names, fc.constantFrom(...DRILL_UNITS))), (pairs) => {
                const lines = pairs.map(([name, unit]) => typed(name, unit));
                const { amounts, changedDrills } = settleLines(DRILLS, lines, randomUUID);
                const all = [...DRILLS, ...changedDrills];
                expect(amounts.map(({ drillId }) => identity(all.find(({ id }) => id === drillId)))).toEqual(lines.map(identity));
                expect(new Set(all.map(identity)).size).toBe(all.length);
            })
        );
    });
});

test.each([
    ['Tee work', ' WORK', true],
    ['ストレッチ', 'すとれ', true],
    ['置きティー', 'ﾃｨｰ', true],
    ['Tee work', '.*', false],
])('searching %s for "%s" gives %s', (name, query, found) => {
    expect(matchesSearch(name, query)).toBe(found);
});

describe('last time', () => {
    test('is the last entry of the latest day, in whatever order the days were logged', () => {
        const entry = fc.record({ drillId: fc.constantFrom('tee', 'stretch'), amount: fc.integer({ min: 1, max: 99 }) });
        const days = fc.uniqueArray(fc.tuple(fc.nat(400), fc.array(entry, { maxLength: 3 })), { selector: ([offset]) => offset });
        fc.assert(
            fc.property(days, (logged) => {
                const { months } = logOf(
                    Object.fromEntries(logged.map(([offset, drills]) => [addDays('2026-01-01', offset), { drills }]))
                );
                const inDateOrder = [...logged].sort(([a], [b]) => a - b).flatMap(([, drills]) => drills);
                expect(lastEntryOf(months, 'tee')?.amount).toBe(inDateOrder.findLast(({ drillId }) => drillId === 'tee')?.amount);
            })
        );
    });

    test('orders the drills, with those never logged at the end', () => {
        const { months } = logOf({
            '2026-03-01': { drills: [{ drillId: 'stretch', amount: 5 }] },
            '2027-01-02': { drills: [{ drillId: 'sprint', amount: 6 }] },
        });
        expect(recentFirst(DRILLS, months).map((use) => use.drill.id)).toEqual(['sprint', 'stretch', 'tee']);
    });

    test('a drill that was never logged does not cause old months to be read again after a change', () => {
        const { months } = logOf({ '2017-01-05': {} });
        const readEntries = jest.fn(() => []);
        Object.defineProperty(months['2017-01']['2017-01-05'], 'drillEntries', { get: readEntries });
        recentFirst(DRILLS, months);
        recentFirst(DRILLS, { ...months, ...logOf({ '2027-01-07': { swings: 10 } }).months });
        expect(readEntries).toHaveBeenCalledTimes(1);
    });
});

test('a drill is in use while a record or a set holds it', () => {
    expect(isDrillInUse(practiceLog(), 'tee')).toBe(true);
    expect(isDrillInUse(practiceLog(), 'sprint')).toBe(false);
    expect(isDrillInUse(practiceLog({ '2020-05-01': { drills: [{ drillId: 'sprint', amount: 6 }] } }), 'sprint')).toBe(true);
});

test('a line reports its name and its amount together, by the rule of its unit', () => {
    const problems = (fields) =>
        lineSchema.safeParse({ ...draftOfNewDrill(''), ...fields }).error?.issues.map(({ message }) => message);
    expect(problems({ amount: '7,5' })).toEqual(['required', 'wholeAmount']);
    expect(problems({ name: 'Jog', unit: 'minutes', amount: '7,5' })).toBeUndefined();
    expect(problems({ name: '走'.repeat(41), unit: 'minutes', amount: '7.55' })).toEqual(['tooLong', 'minutes']);
});

test.each([
    [50, 45, 55],
    [10, 9, 15],
    [12, 10, 15],
    [7.5, 7, 8],
    [1, 1, 2],
    [9998, 9995, 9999],
])('an amount of %d steps down to %d and up to %d', (amount, down, up) => {
    const range = { step: amountStep, min: 1, max: 9999 };
    expect([steppedFrom(amount, -1, range), steppedFrom(amount, 1, range)]).toEqual([down, up]);
});
