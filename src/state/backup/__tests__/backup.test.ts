import fc from 'fast-check';

import { buildSample, SAMPLES } from '../../../../dev/samples';
import { anyLog } from '../../../../test/support/anyLog';
import { BACKUP_TEXT, backupWith, damagedBackup, fileOf } from '../../../../test/support/backups';
import { logOf } from '../../../../test/support/documents';
import { createTestServices, openStore, readDocument, writeDocument } from '../../../../test/support/services';
import { BackupRefusal } from '../../../domain/backup/refusal';
import { countRecords } from '../../../domain/backup/summary';
import { selectGoalOn } from '../../log/selectors';
import { changeGoal, logPractice, tapSwings } from '../../practice/thunks';
import { exportBackup, inspectBackup, restoreBackup } from '../thunks';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T19:00:00') }));

async function deviceWith(log = undefined, options = {}) {
    const services = createTestServices(options);
    if (log) await writeDocument(services.storage, log);
    const store = await openStore(services);
    await jest.advanceTimersByTimeAsync(0);
    return {
        services,
        store,
        onDisk: () => readDocument(services.storage),
        restore: async (text) => store.dispatch(restoreBackup(await inspectBackup(fileOf(text)))),
        async export() {
            await store.dispatch(exportBackup());
            return services.files.shareJson.mock.lastCall[1];
        },
    };
}

async function movedToFreshInstall(old) {
    const fresh = await deviceWith();
    await fresh.restore(await old.export());
    return fresh;
}

test('export then restore reproduces any log', () =>
    fc.assert(
        fc.asyncProperty(anyLog, async (log) => {
            const fresh = await movedToFreshInstall(await deviceWith(log));
            expect(await fresh.onDisk()).toEqual({ ...log, installation: { ...log.installation, lastExportOn: '2027-01-07' } });
        }),
        { examples: [[logOf()]] }
    ));

test('export then restore reproduces ten years', async () => {
    const log = buildSample(SAMPLES.decade, { today: '2027-01-07' });
    const fresh = await movedToFreshInstall(await deviceWith(log));
    expect(countRecords(await fresh.onDisk())).toEqual({ ...countRecords(log), swings: 1_826_500 });
});

test('a damaged file is refused with nothing changed, or restores to a log whose own export restores', async () => {
    const device = await deviceWith(logOf({ '2027-01-07': { swings: 40 } }));
    const outcomes = new Set();
    await fc.assert(
        fc.asyncProperty(damagedBackup, async (text) => {
            const { log } = device.store.getState();
            const stored = [...device.services.storage.values];
            const refusal = await device.restore(text).then(
                () => null,
                (error) => error
            );
            outcomes.add(refusal?.reason ?? 'restored');
            if (refusal) {
                expect(refusal).toBeInstanceOf(BackupRefusal);
                expect(device.store.getState().log).toBe(log);
                expect([...device.services.storage.values]).toEqual(stored);
            } else {
                const again = await inspectBackup(fileOf(await device.export()));
                expect(await device.onDisk()).toEqual({ ...again.log, installation: expect.anything() });
            }
        }),
        { numRuns: 2000 }
    );
    expect([...outcomes]).toEqual(
        expect.arrayContaining([
            'restored',
            'notJson',
            'wrongShape',
            'impossibleDate',
            'duplicateId',
            'brokenReference',
            'negativeDay',
        ])
    );
});

test('past goals survive an export and a restore', async () => {
    jest.setSystemTime(new Date('2026-08-15T19:00:00'));
    const old = await deviceWith();
    await old.store.dispatch(logPractice({ swings: 100 }));
    jest.setSystemTime(new Date('2026-08-16T19:00:00'));
    await old.store.dispatch(logPractice({ swings: 120 }));
    await old.store.dispatch(changeGoal(200));
    const state = (await movedToFreshInstall(old)).store.getState();
    expect([14, 15, 16].map((day) => selectGoalOn(state, `2026-08-${day}`))).toEqual([100, 100, 200]);
});

test('a 70 MB file is refused without being read', async () => {
    const text = jest.fn();
    await expect(inspectBackup({ size: 70e6, text })).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(text).not.toHaveBeenCalled();
});

test('an export past the limit is handed over, and flagged', async () => {
    const device = await deviceWith(logOf({ '2027-01-07': { journals: Array(23_000).fill({ noticed: '振'.repeat(1000) }) } }));
    expect(await device.store.dispatch(exportBackup())).toEqual({ isOversize: true });
    expect(device.services.files.shareJson.mock.calls.length).toBe(1);
});

test.each(['page', 'root'])('a restore whose %s write fails leaves the old log, on screen and on disk', async (part) => {
    const log = logOf({ '2027-01-07': { swings: 40 } });
    const device = await deviceWith(log);
    device.services.storage.beforeStep = (kind, key) => {
        if (kind === 'write' && key.includes(part)) throw new Error('Disk full');
    };
    await expect(device.restore(BACKUP_TEXT)).rejects.toMatchObject({ reason: 'writeFailed' });
    expect(device.store.getState().log).toEqual(log);
    expect(await device.onDisk()).toEqual(log);
    expect(device.services.reminders.pending).toEqual([]);
});

test.each([
    ['2026-11-20T12:00:00', '2026-11-20'],
    ['2030-01-01T12:00:00', '2027-01-07'],
])('after restoring a file of %s, the last export is %s', async (moment, lastExportOn) => {
    const device = await deviceWith(logOf({}, { installation: { lastExportOn: '2027-01-02' } }));
    await device.restore(backupWith({ exportedAt: new Date(moment).toISOString() }));
    expect((await device.onDisk()).installation).toMatchObject({ lastExportOn });
});

test.each([
    ['is added to the restored log', false, 80],
    ['goes with a restore that fails', true, 40],
])('a tap while a restore is being written %s', async (_outcome, isFull, swings) => {
    const device = await deviceWith(logOf({ '2027-01-07': { swings: 40 } }));
    const { storage } = device.services;
    const { write } = storage;
    storage.isFull = isFull;
    jest.spyOn(storage, 'write').mockImplementationOnce((entries) => {
        device.store.dispatch(tapSwings(10));
        return write(entries);
    });
    await Promise.allSettled([device.restore(BACKUP_TEXT)]);
    await jest.advanceTimersByTimeAsync(0);
    expect(countRecords(await device.onDisk()).swings).toBe(swings);
    expect(device.store.getState().log).toEqual(await device.onDisk());
});

test('an export works on a full store, and raises no save failure', async () => {
    const device = await deviceWith(logOf({ '2027-01-07': { swings: 40 } }));
    device.services.storage.isFull = true;
    expect(JSON.parse(await device.export()).swingEntries).toHaveLength(2);
    expect(device.store.announcements).toEqual([]);
});

test('Premium, the account and the appearance are neither exported nor restored', async () => {
    const account = { appUserId: 'this-device', email: 'player@example.com' };
    const device = await deviceWith(logOf({}, { installation: { account, appearance: 'dark' } }), {
        switches: { premium: 'active' },
    });
    expect(await device.export()).not.toMatch(/premium|this-device|example\.com|dark/);
    await device.restore(backupWith({ installation: logOf().installation }));
    expect((await device.onDisk()).installation).toMatchObject({ account, appearance: 'dark', entitlement: { premium: true } });
});

test.each([true, false])('analytics and crash reports stay %s, whatever the file says', async (isOn) => {
    const device = await deviceWith(logOf({}, { settings: { analyticsOn: isOn, crashOn: isOn } }));
    await device.restore(backupWith({ 'settings.0.analyticsOn': !isOn, 'settings.0.crashOn': !isOn }));
    expect((await device.onDisk()).settings).toMatchObject({ analyticsOn: isOn, crashOn: isOn });
});
