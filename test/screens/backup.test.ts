import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import fc from 'fast-check';

import { ROOT_KEY } from '../../src/db/format';
import { BACKUP_TEXT, backupWith, damagedBackup, fileOf } from '../support/backups';
import { logOf } from '../support/documents';
import { launch, press, settle } from '../support/launch';
import { createMemoryStorage } from '../support/memoryStorage';
import { createTestServices, readDocument } from '../support/services';

const FORTY_SWINGS = { '2027-01-07': { swings: 40 } };

const byId = (id) => screen.getByTestId(id);

async function pick({ services }, text) {
    services.files.pick.mockResolvedValueOnce(fileOf(text));
    await press('restore-json');
}

async function visit(url) {
    act(() => router.navigate(url));
    await settle();
}

function expectRefusal(cause) {
    expect(screen.getByText('Incompatible backup')).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
}

test('acceptance 10, restore: an exported file reproduces all records on a fresh free install', async () => {
    const log = logOf(
        {
            '2027-01-06': { rest: true },
            '2027-01-07': {
                swings: 130,
                drills: [{ drillId: 'tee', amount: 50 }],
                journals: [{ note: '腰で振る⚾' }],
                games: [{ teamScore: 3, oppScore: 3, results: ['single', 'flyout'] }],
            },
        },
        {
            drills: [{ id: 'tee', name: 'Tee work', unit: 'balls', archived: false }],
            practiceSets: [0, 1, 2, 3, 4].map((order) => ({
                id: `set-${order}`,
                name: `Set ${order}`,
                items: [],
                swings: 50,
                order,
            })),
        }
    );
    const old = await launch({ url: '/settings', log });
    await press('export-json');
    const [[fileName, json]] = old.services.files.shareJson.mock.calls;
    expect(fileName).toBe('hitofuri-backup-2027-01-07.json');

    const fresh = await old.relaunch({ services: createTestServices() });
    for (const tab of ['tab-games', 'tab-settings']) await press(tab);
    await pick(fresh, json);
    await press('confirm-accept');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(await readDocument(fresh.services.storage)).toEqual(await readDocument(old.services.storage));
    expect(screen.getByText('Last export: Jan 7, 2027')).toBeVisible();

    await press('tab-games');
    expect(byId('games-record')).toHaveTextContent('0-0-1');
    await press('tab-today');
    expect(byId('swing-count')).toHaveTextContent('130');
    expect(screen.getByText('腰で振る⚾')).toBeVisible();
    await visit('/sets');
    expect(screen.getAllByTestId('set-card')).toHaveLength(5);
});

test('acceptance 10, restore: a malformed file shows "Incompatible backup" with its cause and changes nothing', async () => {
    const log = logOf(FORTY_SWINGS);
    const app = await launch({ url: '/settings', log });
    for (const [text, cause] of [
        ['date,count\n2027-01-05,20', /not JSON/],
        ['', /is empty/],
        [BACKUP_TEXT.slice(0, 1500), /cut short/],
        [backupWith({ schemaVersion: 2 }), /newer version \(format 2\)/],
        [backupWith({ 'games.1.date': '2027-02-30' }), /games\[1\]\.date is not a real date/],
    ]) {
        await pick(app, text);
        expectRefusal(cause);
        expect(screen.queryByTestId('confirm-accept')).toBeNull();
    }
    app.services.files.pick.mockRejectedValueOnce(new Error('The provider is offline'));
    await press('restore-json');
    expectRefusal(/could not be opened/);

    expect(await readDocument(app.services.storage)).toEqual(log);
    await press('tab-today');
    expect(byId('swing-count')).toHaveTextContent('40');
});

test('the prompt counts both sides and warns of a smaller file; cancelling it or the picker changes nothing', async () => {
    const log = logOf({ '2027-01-07': { swings: 1200 } });
    const app = await launch({ url: '/settings', log });
    await press('restore-json');
    await pick(app, BACKUP_TEXT);
    expect(byId('device-count-swings')).toHaveTextContent('1,200');
    expect(byId('file-count-swings')).toHaveTextContent('70');
    expect(screen.getByText(/fewer records than this device/)).toBeOnTheScreen();
    await press('confirm-decline');
    expect(screen.queryByTestId('notice')).toBeNull();
    expect(await readDocument(app.services.storage)).toEqual(log);
});

test('a slow file shows that the app is busy, and a double tap opens one picker', async () => {
    const { services } = await launch({ url: '/settings' });
    services.files.pick.mockResolvedValue({
        size: 25e6,
        text: () => new Promise((resolve) => setTimeout(resolve, 3000, BACKUP_TEXT)),
    });
    fireEvent.press(byId('restore-json'));
    await press('restore-json');
    expect(byId('busy')).toHaveTextContent('Checking the file');
    await settle(3000);
    expect(screen.queryByTestId('busy')).toBeNull();
    expect(services.files.pick).toHaveBeenCalledTimes(1);
});

test('a restore that cannot be written shows "Incompatible backup" and keeps the old log', async () => {
    const app = await launch({ url: '/settings', log: logOf(FORTY_SWINGS) });
    app.services.storage.isFull = true;
    await pick(app, backupWith({ 'settings.0.language': 'ja' }));
    await press('confirm-accept');
    expectRefusal(/could not be saved/);
    await press('tab-today');
    expect(byId('swing-count')).toHaveTextContent('40');
});

test("a restore brings the file's language, goal and reminder", async () => {
    const app = await launch({ url: '/settings' });
    await pick(app, backupWith({ 'settings.0.language': 'ja' }));
    await press('confirm-accept');
    expect(screen.getByText('バックアップを復元しました')).toBeOnTheScreen();
    expect(byId('daily-goal-value')).toHaveTextContent('150回');
    expect(app.services.reminders.pending[0]).toBe('2027-01-07 21:15');
});

test('without permission, a restore leaves the reminder off and says so', async () => {
    const app = await launch({ url: '/settings', services: createTestServices({ switches: { notifications: 'denied' } }) });
    await pick(app, BACKUP_TEXT);
    await press('confirm-accept');
    expect(screen.getByText(/The reminder is off/)).toBeOnTheScreen();
    expect(byId('reminder-toggle')).not.toBeChecked();
    expect(byId('reminder-time-value')).toHaveTextContent('9:15 PM');
    expect(app.services.reminders.calls).not.toContain('requestPermission');
});

test('the refusal of one file does not stay over the question about the next', async () => {
    const app = await launch({ url: '/settings' });
    await pick(app, '');
    await pick(app, BACKUP_TEXT);
    expect(byId('confirm-accept')).toBeOnTheScreen();
    expect(screen.queryByText('Incompatible backup', { includeHiddenElements: true })).toBeNull();
});

test('a backup can be restored over a store that will not open', async () => {
    const storage = createMemoryStorage({ [ROOT_KEY]: '{"version":1,"pa' });
    const app = await launch({ services: createTestServices({ storage }) });
    expect(byId('log-damaged')).toBeVisible();
    await pick(app, BACKUP_TEXT);
    expect(byId('device-count-swings')).toHaveTextContent('—');
    await press('confirm-accept');
    expect(byId('swing-goal')).toHaveTextContent('150');
    expect(app.services.reminders.pending[0]).toBe('2027-01-07 21:15');
    await app.relaunch({ url: '/games' });
    expect(byId('games-record')).toHaveTextContent('1-0-1');
});

test('old unexported records bring a prompt, which only a successful export clears', async () => {
    const { services } = await launch({ url: '/settings', log: logOf({ '2026-11-30': { swings: 10 } }) });
    services.files.shareJson.mockRejectedValueOnce(new Error('No room for the file'));
    await press('export-json');
    expect(screen.getByText('The backup could not be exported')).toBeOnTheScreen();
    expect(byId('export-due')).toBeVisible();
    await press('export-json');
    expect(screen.queryByTestId('export-due')).toBeNull();
    expect(screen.getByText('Last export: Jan 7, 2027')).toBeVisible();
});

function screensOf({ swingEntries, drillEntries, practiceSets, journalEntries, games }) {
    const each = (records, path) => records.map(({ id }) => `${path}id=${encodeURIComponent(id)}`);
    return [
        ...['/', '/history', '/games', '/progress', '/sets', '/drills', '/report'],
        `/record?kind=swings&id=${swingEntries[0]?.date}`,
        ...each(drillEntries, '/drill-entry?'),
        ...each(practiceSets, '/sets/log?'),
        ...each(journalEntries, '/journal?'),
        ...each(games, '/game?'),
    ];
}

const AT_THE_EXTREMES = backupWith({
    'swingEntries.3.date': '9999-12-31',
    'swingEntries.4.date': '1000-01-01',
    'games.1.date': '1000-01-01',
    'journalEntries.0.date': '2027-01-07',
    'journalEntries.0.id': 'a/b?c#d&e%41',
    'practiceSets.0.name': '$t(common.save) {{count}}',
}).replaceAll('"wall"', '"__proto__"');

test.each([AT_THE_EXTREMES, ...fc.sample(damagedBackup, 12)].map((text, index) => [index, text]))(
    'damaged file %i is refused with the data unchanged, or opens on every screen',
    async (_index, text) => {
        const log = logOf(FORTY_SWINGS);
        const app = await launch({ url: '/settings', log, services: createTestServices({ switches: { premium: 'active' } }) });
        await pick(app, text);
        if (screen.queryByText('Incompatible backup'))
            return expect((await readDocument(app.services.storage)).months).toEqual(log.months);

        await press('confirm-accept');
        for (const url of screensOf(JSON.parse(text))) {
            await visit(url);
            if (url === '/progress') await press('progress-all-time');
            expect([app.pathname(), screen.queryByTestId('crash')]).toEqual([url.split('?')[0], null]);
            if (!url.includes('kind=swings')) expect(screen.queryByText('Record not found')).toBeNull();
            if (router.canDismiss()) act(() => router.dismissAll());
        }
    }
);
