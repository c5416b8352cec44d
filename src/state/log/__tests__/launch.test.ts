import fc from 'fast-check';

import { logOf } from '../../../../test/support/documents';
import { holdPage } from '../../../../test/support/memoryStorage';
import { createTestServices, createTestStore, readDocument, writeDocument } from '../../../../test/support/services';
import { addDays, datesIn } from '../../../domain/dates';
import { allTimeSwings, dayAt } from '../../../domain/days';
import { recentDays } from '../../../domain/recentDays';
import { selectFocuses } from '../../journal/selectors';
import { selectHasEverSwung } from '../../practice/selectors';
import { tapSwings } from '../../practice/thunks';
import { selectIsLogPartial, selectLoggingDate, selectLogStatus } from '../../runtime/selectors';
import { dateChosen } from '../../runtime/slice';
import { selectDay, selectGoalOn } from '../selectors';
import { openLog } from '../thunks';

const TODAY = '2027-01-03';
const OLD_MONTH = '2026-05';
const LOG = logOf({ '2026-05-01': { swings: 900 }, '2026-12-01': { swings: 50 }, '2027-01-02': { swings: 40 } });

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T19:00:00`) }));

/** A launch that has drawn Today and waits on the old month. */
async function launchSlowly() {
    const services = createTestServices();
    const { storage } = services;
    await writeDocument(storage, LOG);
    const release = holdPage(storage, OLD_MONTH);
    const store = createTestStore(services);
    const opening = store.dispatch(openLog());
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().log.unreadMonths).toEqual([OLD_MONTH]);
    const oldKey = [...storage.values.keys()].find((key) => key.includes(OLD_MONTH));
    return { store, storage, oldKey, release, opening };
}

test('Today shows the same before the older months are read as after', async () => {
    const day = fc.record({
        swings: fc.constantFrom(0, 0, 20),
        goal: fc.integer({ min: 10, max: 5000 }),
        hasMeta: fc.boolean(),
        drills: fc.constantFrom([], [], [{ drillId: 'tee', amount: 5 }]),
        journals: fc.constantFrom([], [{ nextFocus: 'Stay back', remindNext: true }]),
    });
    const date = fc.integer({ min: -400, max: 70 }).map((offset) => addDays(TODAY, offset));
    const todayIn = (state) => ({
        hasEverSwung: selectHasEverSwung(state),
        days: datesIn(recentDays(TODAY)).map((key) => [selectDay, selectGoalOn, selectFocuses].map((select) => select(state, key))),
    });
    let launchesCutShort = 0;

    await fc.assert(
        fc.asyncProperty(fc.noBias(fc.dictionary(date, day, { maxKeys: 16 })), async (days) => {
            const log = logOf(days);
            for (const key of Object.keys(days)) if (!days[key].hasMeta) dayAt(log.months, key).meta = null;
            const services = createTestServices();
            await writeDocument(services.storage, log);
            const store = createTestStore(services);
            let early;
            store.subscribe(() => (early ??= selectIsLogPartial(store.getState()) ? store.getState() : undefined));
            await store.dispatch(openLog());

            expect(store.getState().log).toEqual(log);
            expect(todayIn(early)).toEqual(todayIn(store.getState()));
            if (early.log.unreadMonths.length > 0) launchesCutShort++;
        })
    );
    expect(launchesCutShort).toBeGreaterThan(10);
});

test('a tap reaches the disk before the older months are read, and its milestone is announced after', async () => {
    const { store, storage, release, opening } = await launchSlowly();
    expect(await store.dispatch(tapSwings(10))).toBe(true);
    expect(allTimeSwings((await readDocument(storage)).months)).toBe(1000);
    expect(store.announcements).toEqual([]);

    release();
    await opening;
    expect(store.announcements).toEqual([{ kind: 'milestone', threshold: 1000 }]);
});

test('however taps and failed writes fall around the older months arriving, screen and disk agree and the old page is kept', async () => {
    const step = fc.oneof(fc.constantFrom('tap', 'tap', 'release', 'toggleFull'), fc.nat(12));
    await fc.assert(
        fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
            const { store, storage, oldKey, release, opening } = await launchSlowly();
            const taps = [];
            for (const next of steps) {
                if (next === 'tap') taps.push(store.dispatch(tapSwings(10)));
                else if (next === 'release') release();
                else if (next === 'toggleFull') storage.isFull = !storage.isFull;
                else for (let turn = 0; turn < next; turn++) await null;
            }
            release();
            await opening;
            const savedTaps = (await Promise.all(taps)).filter(Boolean).length;

            expect(allTimeSwings(store.getState().log.months)).toBe(990 + savedTaps * 10);
            expect(await readDocument(storage)).toEqual(store.getState().log);
            expect(storage.values.has(oldKey)).toBe(true);
        })
    );
});

test('a clock set back into an unread month cannot overwrite it', async () => {
    const { store, storage, release, opening } = await launchSlowly();
    jest.setSystemTime(new Date('2026-05-20T19:00:00'));
    expect(await store.dispatch(tapSwings(10))).toBe(false);

    release();
    await opening;
    expect(store.getState().log).toEqual(LOG);
    expect(await readDocument(storage)).toEqual(LOG);
});

test('damage found in an old month leads to recovery, keeping both that page and a tap made meanwhile', async () => {
    const { store, storage, oldKey, release, opening } = await launchSlowly();
    const soundPage = storage.values.get(oldKey);
    storage.values.set(oldKey, '{');
    await store.dispatch(tapSwings(20));
    release();
    await opening;
    expect(selectLogStatus(store.getState())).toBe('damaged');
    expect(await store.dispatch(tapSwings(10))).toBe(false);
    expect(storage.values.get(oldKey)).toBe('{');

    storage.values.set(oldKey, soundPage);
    await store.dispatch(openLog());
    expect(allTimeSwings(store.getState().log.months)).toBe(1010);
});

test('opening again waits for a slow save, whichever of their steps comes first, and returns to today', async () => {
    await fc.assert(
        fc.asyncProperty(fc.infiniteStream(fc.nat(50)), async (delays) => {
            const { store, storage, release, opening } = await launchSlowly();
            release();
            await opening;
            for (const name of ['read', 'keys', 'write', 'remove']) {
                const call = storage[name];
                storage[name] = (keys) =>
                    call(keys).finally(() => new Promise((resolve) => setTimeout(resolve, delays.next().value)));
            }

            const tap = store.dispatch(tapSwings(10));
            store.dispatch(dateChosen('2026-05-01'));
            void store.dispatch(openLog());
            await jest.runAllTimersAsync();

            expect(await tap).toBe(true);
            expect(allTimeSwings(store.getState().log.months)).toBe(1000);
            expect(await readDocument(storage)).toEqual(store.getState().log);
            expect(selectLoggingDate(store.getState())).toBe(TODAY);
        })
    );
});
