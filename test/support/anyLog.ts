import fc from 'fast-check';

import { logOf } from './documents';
import { addDays } from '../../src/domain/dates';
import { dayAt } from '../../src/domain/days';
import { LIMITS } from '../../src/domain/limits';
import { DRILL_UNITS, GAME_TYPES, LANGUAGES, MOODS, PLATE_RESULTS } from '../../src/domain/records';

const few = (item) => fc.array(item, { maxLength: 3 });
const text = (maxLength) => fc.string({ unit: 'binary', maxLength, size: 'max' }).map((typed) => typed.trim());
const requiredText = (maxLength) => text(maxLength).filter(Boolean);
const goal = fc.integer({ min: LIMITS.minGoal, max: LIMITS.maxGoal });
const date = fc.integer({ min: -800, max: 800 }).map((offset) => addDays('2028-02-29', offset));
const twoDigits = (max) => fc.nat(max).map((value) => String(value).padStart(2, '0'));
const record = (fields) => fc.record(fields, { noNullPrototype: true });

const settings = record({
    language: fc.constantFrom(...LANGUAGES),
    defaultGoal: goal,
    reminderOn: fc.boolean(),
    reminderTime: fc.tuple(twoDigits(23), twoDigits(59)).map((parts) => parts.join(':')),
});

const journal = record({
    note: requiredText(LIMITS.noteLength),
    wentWell: text(LIMITS.reflectionLength),
    noticed: text(20),
    nextFocus: text(20),
    mood: fc.constantFrom(null, ...MOODS),
    remindNext: fc.boolean(),
    reminderShown: fc.boolean(),
});

const game = record({
    opponent: text(LIMITS.opponentLength),
    type: fc.constantFrom(...GAME_TYPES),
    teamScore: fc.nat(LIMITS.maxScore),
    oppScore: fc.nat(LIMITS.maxScore),
    results: fc.array(fc.constantFrom(...PLATE_RESULTS)),
});

const drill = record({ name: requiredText(LIMITS.nameLength), unit: fc.constantFrom(...DRILL_UNITS), archived: fc.boolean() });

function logWith(drillFields) {
    const drills = drillFields.map((fields, index) => ({ id: `drill-${index}`, ...fields }));
    const drillUse = (amountKey) =>
        fc.constantFrom(...drills).chain(({ id, unit }) => {
            const steps = unit === 'minutes' ? 10 : 1;
            return fc
                .integer({ min: 1, max: LIMITS.maxAmount * steps })
                .map((count) => ({ drillId: id, [amountKey]: count / steps }));
        });
    const set = fc
        .record(
            {
                name: requiredText(LIMITS.nameLength),
                items: few(drillUse('defaultAmount')),
                swings: fc.integer({ min: 1, max: 500 }).map((tens) => tens * 10),
            },
            { requiredKeys: ['name', 'items'] }
        )
        .filter(({ items, swings }) => items.length > 0 || swings > 0);
    const day = record({
        swings: fc.nat(12).map((tens) => tens * 10),
        undone: fc.nat(3),
        isBatch: fc.boolean(),
        goal,
        rest: fc.boolean(),
        drills: few(drillUse('amount')),
        journals: few(journal),
        games: few(game),
    });

    return fc.tuple(fc.dictionary(date, day), fc.array(set), settings).map(([days, sets, chosen]) => {
        const practiceSets = sets.map((fields, order) => ({ id: `set-${order}`, order, ...fields }));
        const log = logOf(days, { drills, practiceSets, settings: chosen });
        for (const [key, { undone, isBatch }] of Object.entries(days)) {
            const { swingEntries } = dayAt(log.months, key);
            if (isBatch) for (const entry of swingEntries) entry.batchId = key;
            swingEntries.push(
                ...swingEntries.slice(0, undone).map((entry) => ({ ...entry, id: `undo-${entry.id}`, count: -entry.count }))
            );
        }
        return log;
    });
}

/** A log with every record type, and values out to each limit of the forms. */
export const anyLog = fc.array(drill, { minLength: 1, maxLength: 4 }).chain(logWith);
