import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { readDocument } from '../../../test/support/services';
import { allTimeSwings } from '../../domain/days';
import { blankDocument } from '../../domain/document';
import { createDocumentStore } from '../documentStore';
import { decodeRoot, encodePage, NewerStoreError, ROOT_KEY } from '../format';

const OLD = logOf({ '2026-11-30': { swings: 30 }, '2026-12-01': { swings: 40 }, '2027-01-02': { swings: 50 } });
const NEW = {
    ...OLD,
    months: { '2026-11': OLD.months['2026-11'], ...logOf({ '2027-01-02': { swings: 70 }, '2027-02-01': { swings: 10 } }).months },
    settings: { ...OLD.settings, defaultGoal: 300 },
};

const storeOn = (storage) => createDocumentStore(storage, blankDocument(), randomUUID);
const pageKey = (storage, name) => [...storage.values.keys()].find((key) => key.includes(`/${name}/`));

/** Reads the two newest months first, then the rest. */
async function launchOn(storage) {
    const store = storeOn(storage);
    await store.load(() => true);
    await store.loadOlder();
}

async function openWith(document) {
    const storage = createMemoryStorage();
    const store = storeOn(storage);
    await store.load();
    if (document) await store.save(document);
    return { storage, store };
}

describe.each([
    ['over an existing log', OLD],
    ['on a fresh install', undefined],
])('a save %s', (_when, before) => {
    const FAULTS = {
        'a crash': { fails: (step, at) => step >= at },
        'one error': { fails: (step, at) => step === at },
        'a full disk': { fails: (step, at, kind) => step >= at && kind === 'write' },
    };

    test.each(Object.keys(FAULTS).flatMap((fault) => ['beforeStep', 'afterStep'].map((hook) => [fault, hook])))(
        'with %s at any %s leaves the state that it reports, never a mix',
        async (fault, hook) => {
            const outcomes = new Set();
            for (let at = 0; at < 12; at++) {
                const { storage, store } = await openWith(before);
                let step = 0;
                storage[hook] = (kind) => {
                    if (FAULTS[fault].fails(step++, at, kind)) throw new Error(fault);
                };
                const saved = await store.save(NEW).then(
                    () => true,
                    () => false
                );
                outcomes.add(saved);
                expect(await readDocument(storage)).toEqual(saved ? NEW : (before ?? blankDocument()));
                expect(store.saved()).toEqual(await readDocument(storage));

                storage[hook] = () => {};
                await store.save(NEW);
                expect(await readDocument(storage)).toEqual(NEW);
            }
            expect(outcomes).toEqual(new Set([true, false]));
        }
    );
});

test('a save writes only the changed pages, and the root last', async () => {
    const { storage, store } = await openWith(OLD);
    const written = [];
    storage.beforeStep = (kind, key) => kind === 'write' && written.push(key === ROOT_KEY ? 'root' : key.split('/')[2]);
    await store.save(NEW);
    expect(written).toEqual(['settings', '2027-01', '2027-02', 'root']);
    expect(storage.values.get(ROOT_KEY).length).toBeGreaterThan(1024);
});

test('a launch sweeps orphaned pages and nothing else', async () => {
    const { storage } = await openWith(OLD);
    storage.values.set('hitofuri/page/2027-01/orphan/0', '{}').set('another-library', 'kept');
    await launchOn(storage);
    const inUse = Object.values(decodeRoot(storage.values.get(ROOT_KEY))).flat();
    expect([...storage.values.keys()].sort()).toEqual(['another-library', ROOT_KEY, ...inUse].sort());
});

test('a second load does not pass for whole on the strength of the first', async () => {
    const { store } = await openWith(OLD);
    await store.loadOlder();
    await store.load(() => true);
    expect(store.saved().unreadMonths).toEqual(['2026-11']);
});

test('a setting that the store lacks takes its default', async () => {
    const { storage } = await openWith(OLD);
    storage.values.set(pageKey(storage, 'settings'), '{"defaultGoal":300}');
    expect((await storeOn(storage).load()).settings).toMatchObject({ defaultGoal: 300, language: 'en', reminderTime: '20:00' });
});

test('20,000 taps of +10 come back from storage that cannot read 2 MB', async () => {
    const log = logOf({ '2027-01-07': {} });
    log.months['2027-01']['2027-01-07'].swingEntries = Array.from({ length: 20_000 }, () => ({
        id: randomUUID(),
        date: '2027-01-07',
        count: 10,
        createdAt: '2027-01-07T10:00:00.000Z',
    }));
    const { storage } = await openWith(log);
    expect(allTimeSwings((await readDocument(storage)).months)).toBe(200_000);
});

test('pages are cut under 1 MB and never inside a surrogate pair', () => {
    fc.assert(
        fc.property(fc.nat(5), fc.constantFrom('😀', '𠮷振', '振'), (offset, text) => {
            const page = { note: 'x'.repeat(offset) + text.repeat(350_000) };
            const chunks = encodePage(page).map((chunk) => Buffer.from(chunk));
            expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThan(1_000_000);
            expect(chunks.join('') === JSON.stringify(page)).toBe(true);
        }),
        { numRuns: 12 }
    );
});

test.each([
    ['a missing page', (storage) => storage.values.delete(pageKey(storage, '2026-12')), Error],
    ['a truncated page', (storage) => storage.values.set(pageKey(storage, '2026-12'), '{"2026-12-01":'), SyntaxError],
    ['a missing old month', (storage) => storage.values.delete(pageKey(storage, '2026-11')), Error],
    ['a truncated old month', (storage) => storage.values.set(pageKey(storage, '2026-11'), '{"2026-11-30":'), SyntaxError],
    ['a page that is no object', (storage) => storage.values.set(pageKey(storage, 'settings'), 'null'), Error],
    ['a day without its lists', (storage) => storage.values.set(pageKey(storage, '2026-12'), '{"2026-12-01":{}}'), Error],
    ['drills that are no list', (storage) => storage.values.set(pageKey(storage, 'drills'), '{}'), Error],
    ['a missing root', (storage) => storage.values.delete(ROOT_KEY), Error],
    ['an empty root', (storage) => storage.values.set(ROOT_KEY, ''), SyntaxError],
    ['a root of another shape', (storage) => storage.values.set(ROOT_KEY, '{}'), Error],
    ['a newer version', (storage) => storage.values.set(ROOT_KEY, '{"version":2,"pages":{}}'), NewerStoreError],
    ['a failed read', (storage) => (storage.read = () => Promise.reject(new Error('I/O'))), Error],
])('%s is not a fresh install, and nothing is touched', async (_damage, damage, error) => {
    const { storage } = await openWith(OLD);
    damage(storage);
    storage.values.set('hitofuri/page/2027-01/orphan/0', '{}');
    const before = new Map(storage.values);
    await expect(launchOn(storage)).rejects.toThrow(error);
    expect(storage.values).toEqual(before);
});
