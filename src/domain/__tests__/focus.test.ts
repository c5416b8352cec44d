import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { addDays } from '../dates';
import { focusesOn, toJournalEntry } from '../focus';
import { journalDraft } from '../journalForm';

const focus = (nextFocus) => ({ nextFocus, remindNext: true });
const shownOn = ({ months }, date) => focusesOn(months, date).map(({ nextFocus }) => nextFocus);

test('a focus shows exactly when no practice day lies between its entry and the day', () => {
    const plan = fc.record({
        activity: fc.constantFrom({}, { rest: true }, { games: [{}] }, { swings: 10 }, { drills: [{ drillId: 'tee', amount: 5 }] }),
        switches: fc.option(fc.record({ remindNext: fc.boolean(), reminderShown: fc.boolean() })),
    });
    // Steps of nine days cross months and a new year.
    const dateAt = (index) => addDays('2026-11-20', index * 9);
    fc.assert(
        fc.property(fc.array(plan, { maxLength: 10 }), fc.nat(11), (plans, viewed) => {
            const days = plans.map(({ activity, switches }, index) => [
                dateAt(index),
                { ...activity, journals: switches ? [{ ...switches, nextFocus: dateAt(index) }] : [] },
            ]);
            const expected = plans.slice(0, viewed).flatMap(({ switches }, index) => {
                const isUsedUp = plans.slice(index + 1, viewed).some(({ activity }) => activity.swings || activity.drills);
                return switches?.remindNext && !switches.reminderShown && !isUsedUp ? [dateAt(index)] : [];
            });
            expect(shownOn(logOf(Object.fromEntries(days)), dateAt(viewed))).toEqual(expected.reverse());
        }),
        { numRuns: 500 }
    );
});

test('a day whose swings were all undone does not use a focus up', () => {
    const log = logOf({ '2027-01-04': { journals: [focus('Stay back')] }, '2027-01-05': { swings: 10 } });
    log.months['2027-01']['2027-01-05'].swingEntries.push({ count: -10 });
    expect(shownOn(log, '2027-01-06')).toEqual(['Stay back']);
});

test('the search reads no month before the last practice day', () => {
    const log = logOf({ '2026-12-31': { swings: 10, journals: [focus('First'), focus('Second')] } });
    const readOldMonth = jest.fn(() => ({}));
    Object.defineProperty(log.months, '2026-11', { enumerable: true, get: readOldMonth });
    expect(shownOn(log, '2027-01-07')).toEqual(['Second', 'First']);
    expect(readOldMonth).not.toHaveBeenCalled();
});

test.each([
    ['stays put away when the note changes', { note: 'Reworded' }, true],
    ['comes back when it is reworded', { nextFocus: 'Hands inside' }, false],
    ['is ready to show again once its reminder is switched', { remindNext: false }, false],
])('a ticked-off focus %s', (_title, change, reminderShown) => {
    const draft = { ...journalDraft('2027-01-05'), note: 'A note', ...focus('Stay back') };
    const before = { ...draft, id: 'entry', reminderShown: true };
    expect(toJournalEntry('entry', { ...draft, ...change }, before)).toEqual({ ...before, ...change, reminderShown });
});
