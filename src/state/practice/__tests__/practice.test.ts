import fc from 'fast-check';

import { logOf } from '../../../../test/support/documents';
import { createTestServices, openStore, readDocument, writeDocument } from '../../../../test/support/services';
import { addDays } from '../../../domain/dates';
import { allTimeSwings, kindsOn } from '../../../domain/days';
import { selectDay, selectGoalOn, selectSwingsOn } from '../../log/selectors';
import { dateChosen } from '../../runtime/slice';
import { readClock } from '../../runtime/thunks';
import { selectLastAddition } from '../selectors';
import { changeGoal, logPractice, markRest, takeBackPractice, tapSwings, undoSwings } from '../thunks';

const TODAY = '2027-01-30';
const goTo = (date) => jest.setSystemTime(new Date(`${date}T19:00:00`));
const sum = (counts) => counts.reduce((total, count) => total + count, 0);

beforeEach(() => {
    jest.useFakeTimers();
    goTo(TODAY);
});

test('any run of taps, batches, undos, goal changes, midnights and relaunches agrees with a stack for each day', async () => {
    const step = fc.oneof(
        fc.record({ tap: fc.constantFrom(10, 20) }),
        fc.record({ batch: fc.integer({ min: 1, max: 50 }).map((tens) => tens * 10) }),
        fc.record({ goal: fc.integer({ min: 10, max: 5000 }) }),
        fc.constant({ undo: true }),
        fc.constantFrom({ relaunch: true }, { midnight: true })
    );
    await fc.assert(
        fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
            goTo(TODAY);
            const services = createTestServices();
            let store = await openStore(services);
            const days = [{ date: TODAY, stack: [], goal: 100 }];
            const saves = [];
            for (const { tap, batch, goal, undo, relaunch, midnight } of steps) {
                const day = days.at(-1);
                if (tap || batch) day.stack.push(tap ?? batch);
                if (undo) day.stack.pop();
                if (goal) day.goal = goal;
                if (midnight) days.push({ date: addDays(day.date, 1), stack: [], goal: day.goal });

                goTo(days.at(-1).date);
                saves.push(
                    store.dispatch(
                        (tap && tapSwings(tap)) ||
                            (batch && logPractice({ swings: batch })) ||
                            (goal && changeGoal(goal)) ||
                            (undo && undoSwings()) ||
                            readClock()
                    )
                );
                if (relaunch) store = await Promise.all(saves).then(() => openStore(services));

                const state = store.getState();
                expect(
                    days.map(({ date }) => [
                        selectSwingsOn(state, date),
                        selectLastAddition(state, date)?.count,
                        selectGoalOn(state, date),
                    ])
                ).toEqual(days.map(({ stack, goal }) => [sum(stack), stack.at(-1), goal]));
                expect(selectDay(state, day.date).swingEntries.filter(({ count }) => ![10, 20].includes(Math.abs(count)))).toEqual(
                    []
                );
            }
        }),
        { numRuns: 60 }
    );
});

test('200 rapid taps share a few saves and give 2,000 after a relaunch', async () => {
    const services = createTestServices();
    const write = jest.spyOn(services.storage, 'write');
    const store = await openStore(services);
    await Promise.all(Array.from({ length: 200 }, () => store.dispatch(tapSwings(10))));
    expect(write.mock.calls.length).toBeLessThan(10);
    expect(selectSwingsOn((await openStore(services)).getState(), TODAY)).toBe(2000);
});

test('whichever writes fail, screen and disk end up holding exactly the taps that were reported saved', async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.boolean(), { maxLength: 60, size: 'max' }),
            fc.array(fc.nat(25), { minLength: 1, maxLength: 20 }),
            async (failures, gaps) => {
                const services = createTestServices();
                const store = await openStore(services);
                let step = 0;
                services.storage.beforeStep = () => {
                    if (failures[step++]) throw new Error('I/O');
                };
                const saves = [];
                for (const gap of gaps) {
                    saves.push(store.dispatch(tapSwings(10)));
                    for (let tick = 0; tick < gap; tick++) await Promise.resolve();
                }
                const kept = (await Promise.all(saves)).filter(Boolean).length;
                expect(selectSwingsOn(store.getState(), TODAY)).toBe(kept * 10);
                expect(await readDocument(services.storage)).toEqual(store.getState().log);
                expect(store.announcements.at(-1)).toEqual(kept < gaps.length ? { kind: 'saveFailed' } : undefined);
            }
        )
    );
});

test('one failed write is retried and loses nothing', async () => {
    const services = createTestServices();
    const store = await openStore(services);
    jest.spyOn(services.storage, 'write').mockRejectedValueOnce(new Error('Busy'));
    expect(await store.dispatch(tapSwings(20))).toBe(true);
    expect(allTimeSwings((await readDocument(services.storage)).months)).toBe(20);
});

test('a goal change never rewrites the past', async () => {
    goTo('2026-08-15');
    const store = await openStore();
    await store.dispatch(logPractice({ swings: 100 }));
    goTo('2026-08-16');
    await store.dispatch(logPractice({ swings: 120 }));
    await store.dispatch(changeGoal(200));
    await store.dispatch(logPractice({ date: '2026-08-13', swings: 10 }));
    const goals = ['13', '14', '15', '16', '17'].map((day) => selectGoalOn(store.getState(), `2026-08-${day}`));
    expect(goals).toEqual([100, 100, 100, 200, 200]);
});

test('a tap is filed under the date at that moment, even if no timer has told of midnight', async () => {
    const store = await openStore();
    store.dispatch(dateChosen('2027-01-28'));
    goTo('2027-01-31');
    await store.dispatch(tapSwings(10));
    expect(Object.keys(store.getState().log.months['2027-01'])).toEqual(['2027-01-31']);
});

test('a day undone to zero has no swing record, and marking rest deletes nothing', async () => {
    const store = await openStore();
    await store.dispatch(tapSwings(10));
    await store.dispatch(markRest(TODAY, true));
    expect(kindsOn(selectDay(store.getState(), TODAY))).toEqual(['swings', 'rest']);
    await store.dispatch(undoSwings());
    expect(kindsOn(selectDay(store.getState(), TODAY))).toEqual(['rest']);
});

test.each([
    ['a later tap', tapSwings(10), 30],
    ['its swings already undone', undoSwings(), 20],
])('taking back a practice with %s removes only what is left of it', async (_case, between, total) => {
    const store = await openStore();
    await store.dispatch(tapSwings(20));
    const receipt = await store.dispatch(logPractice({ swings: 100, drills: [{ drillId: 'tee', amount: 50 }] }));
    await store.dispatch(between);
    await store.dispatch(takeBackPractice(receipt));
    expect(selectSwingsOn(store.getState(), TODAY)).toBe(total);
    expect(selectDay(store.getState(), TODAY).drillEntries).toEqual([]);
});

test('nothing can be written over a log that would not open', async () => {
    const services = createTestServices();
    await writeDocument(services.storage, logOf({ [TODAY]: { swings: 40 } }));
    services.storage.values.set('hitofuri/root', '{');
    const before = new Map(services.storage.values);
    const store = await openStore(services);
    expect(await store.dispatch(tapSwings(10))).toBe(false);
    expect(services.storage.values).toEqual(before);
});
