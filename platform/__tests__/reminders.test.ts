/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { AndroidImportance, IosAuthorizationStatus } from 'expo-notifications';
import { Platform } from 'react-native';

import { commit } from '../../src/state/log/thunks';
import { markRest, tapSwings, undoSwings } from '../../src/state/practice/thunks';
import { settingsChanged } from '../../src/state/preferences/slice';
import { switchReminder } from '../../src/state/reminders/thunks';
import { readClock, resumeApp } from '../../src/state/runtime/thunks';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { centre } from '../../test/support/notificationCentre';
import { createTestServices, openStore } from '../../test/support/services';
import { createReminders } from '../reminders';

jest.mock('expo-notifications', () => jest.requireActual('../../test/support/notificationCentre').notificationsModule);

let store;
let storage;

async function run(...thunks) {
    for (const thunk of thunks) {
        await store.dispatch(thunk);
        await jest.advanceTimersByTimeAsync(0);
    }
}

async function openApp() {
    store = await openStore(createTestServices({ storage, reminders: createReminders() }));
    await jest.advanceTimersByTimeAsync(0);
}

async function switchOnAt(moment, reminderTime = '20:00') {
    jest.useFakeTimers({ now: new Date(moment) });
    await openApp();
    await run(commit(settingsChanged({ reminderTime })), switchReminder(true));
}

const status = () => ({
    isOn: store.getState().log.settings.reminderOn,
    ...store.getState().reminders,
    pending: centre.pending.size,
});

beforeEach(() => {
    globalThis.setTimeZone('America/Los_Angeles');
    centre.reset();
    storage = createMemoryStorage();
});
afterEach(() => jest.restoreAllMocks());

test('acceptance 9, reminder skip: nothing arrives on a day marked as rest before 20:00', async () => {
    await switchOnAt('2027-01-07T18:00');
    await run(markRest('2027-01-07', true), resumeApp());
    await openApp();
    expect(centre.passTimeTo('2027-01-08T23:00')).toEqual(['2027-01-08 20:00']);
});

test('after logging on Monday, an app left shut until Friday reminds on the three days between', async () => {
    await switchOnAt('2027-01-04T18:00');
    await run(tapSwings(10));
    expect(centre.passTimeTo('2027-01-08T08:00')).toEqual(['2027-01-05 20:00', '2027-01-06 20:00', '2027-01-07 20:00']);
});

test('sixty arrive, one a day, however often the app was opened before', async () => {
    await switchOnAt('2026-12-20T18:00');
    await run(resumeApp(), resumeApp());
    await openApp();
    const arrived = centre.passTimeTo('2027-06-01T00:00');
    expect([arrived.length, new Set(arrived).size, arrived[0], arrived.at(-1)]).toEqual([
        60,
        60,
        '2026-12-20 20:00',
        '2027-02-17 20:00',
    ]);
});

test('a time that has passed today first arrives tomorrow', async () => {
    await switchOnAt('2027-01-07T20:01');
    expect(centre.passTimeTo('2027-01-08T23:00')).toEqual(['2027-01-08 20:00']);
});

test.each([
    ['go forward', '20:00', ['2027-03-13 20:00', '2027-03-14 20:00', '2027-03-15 20:00']],
    ['go back', '20:00', ['2027-11-06 20:00', '2027-11-07 20:00', '2027-11-08 20:00']],
    ['skip its time', '02:30', ['2027-03-13 02:30', '2027-03-14 03:30', '2027-03-15 02:30']],
    ['repeat its time', '01:30', ['2027-11-06 01:30', '2027-11-07 01:30', '2027-11-08 01:30']],
])('one reminder a day keeps to the wall clock when the clocks %s', async (_change, time, expected) => {
    await switchOnAt(`${expected[0].slice(0, 10)}T00:10`, time);
    const offset = new Date().getTimezoneOffset();
    expect(centre.passTimeTo(`${expected[2].slice(0, 10)}T23:00`)).toEqual(expected);
    expect(Math.abs(new Date().getTimezoneOffset() - offset)).toBe(60);
});

test('reminders follow the phone into another time zone', async () => {
    await switchOnAt('2027-01-07T08:00');
    globalThis.setTimeZone('America/New_York');
    await run(readClock());
    expect(centre.passTimeTo('2027-01-08T23:30')).toEqual(['2027-01-07 20:00', '2027-01-08 20:00']);
});

test('a new time and a new language replace every pending reminder', async () => {
    await switchOnAt('2027-01-07T18:00');
    await run(commit(settingsChanged({ reminderTime: '06:45' })), commit(settingsChanged({ language: 'ja' })));
    expect(new Set([...centre.pending.values()].map(({ content }) => content.title))).toEqual(new Set(['練習リマインダー']));
    expect(centre.passTimeTo('2027-01-08T23:00')).toEqual(['2027-01-08 06:45']);
});

test('a tap and its undo each touch one notification', async () => {
    await switchOnAt('2027-01-07T18:00');
    centre.writes = 0;
    await run(tapSwings(10), undoSwings());
    expect(centre.writes).toBe(2);
    expect(centre.passTimeTo('2027-01-07T23:00')).toEqual(['2027-01-07 20:00']);
});

test('logging takes a reminder that has already arrived out of the tray', async () => {
    await switchOnAt('2027-01-07T18:00');
    expect(centre.passTimeTo('2027-01-07T20:30')).toHaveLength(1);
    await run(tapSwings(10));
    expect(centre.tray.size).toBe(0);
});

test('a launch sets again the alarms that a force stop dropped', async () => {
    await switchOnAt('2027-01-07T18:00');
    centre.armed.clear();
    await openApp();
    expect(centre.passTimeTo('2027-01-07T23:00')).toEqual(['2027-01-07 20:00']);
});

test('switching off cancels them all', async () => {
    await switchOnAt('2027-01-07T18:00');
    await run(switchReminder(false));
    expect(status()).toEqual({ isOn: false, obstacle: null, pending: 0 });
});

test('a refusal leaves the reminder off', async () => {
    centre.answer = 'denied';
    await switchOnAt('2027-01-07T18:00');
    expect(centre.prompts).toBe(1);
    expect(status()).toEqual({ isOn: false, obstacle: 'refused', pending: 0 });
});

test('notifications switched off in system settings count as withdrawn, even while `granted` stays true', async () => {
    await switchOnAt('2027-01-07T18:00');
    centre.permission = { status: 'denied', granted: true, canAskAgain: true };
    await run(resumeApp());
    expect(status()).toEqual({ isOn: false, obstacle: 'withdrawn', pending: 0 });
});

if (Platform.OS === 'android') {
    test('a blocked channel counts as withdrawn', async () => {
        await switchOnAt('2027-01-07T18:00');
        for (const channel of centre.channels.values()) channel.importance = AndroidImportance.NONE;
        await run(resumeApp());
        expect(status()).toEqual({ isOn: false, obstacle: 'withdrawn', pending: 0 });
    });
} else {
    test('provisional permission is enough', async () => {
        centre.permission = { status: 'undetermined', ios: { status: IosAuthorizationStatus.PROVISIONAL } };
        expect(await createReminders().hasPermission()).toBe(true);
    });
}

test('a reminder shows while the app is open, and its tap is heard until the listener leaves', async () => {
    const listener = jest.fn();
    const stop = createReminders().onTapped(listener);
    expect(await centre.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
    centre.listeners.forEach((hear) => hear());
    stop();
    expect([listener.mock.calls.length, centre.listeners.size]).toEqual([1, 0]);
});

test('a browser asks for nothing and schedules nothing', async () => {
    jest.replaceProperty(Platform, 'OS', 'web');
    await switchOnAt('2027-01-07T18:00');
    expect(centre.prompts).toBe(0);
    expect(status()).toEqual({ isOn: false, obstacle: 'unsupported', pending: 0 });
});
