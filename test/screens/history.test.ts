import { fireEvent, screen, within } from 'expo-router/testing-library';

import { logOf } from '../support/documents';
import { launch, press, pressEach, resumeAt, settle, TABLET, type } from '../support/launch';
import { readDocument } from '../support/services';

const FULL_DAY = '2027-01-05';

const DAYS = {
    '2024-03-09': { games: [{ opponent: '港ガルズ' }] },
    [FULL_DAY]: {
        swings: 120,
        rest: true,
        drills: [{ id: 'entry', drillId: 'tee', amount: 50 }],
        journals: [{ id: 'note', note: 'Stayed back on the curve', noticed: 'Tired legs. My hips flew open.', mood: 4 }],
        games: [{ id: 'game', teamScore: 6, oppScore: 4, results: ['single', 'strikeout', 'walk', 'double'] }],
    },
};

function openHistory({ days = DAYS, settings = {}, ...options } = {}) {
    const drills = [{ id: 'tee', name: 'Tee work', unit: 'balls', archived: true }];
    return launch({ url: '/history', log: logOf(days, { drills, settings }), ...options });
}

const kindsIn = (scope, prefix) =>
    scope.queryAllByTestId(new RegExp(`^${prefix}`)).map(({ props }) => props.testID.slice(prefix.length));
const dotsOn = (date) => kindsIn(within(screen.getByTestId(`day-${date}`)), 'dot-');
const listedKinds = () => kindsIn(screen, 'record-');

async function actOn(kind, actionName) {
    fireEvent(screen.getByTestId(`record-${kind}`), 'accessibilityAction', { nativeEvent: { actionName } });
    await settle();
}

describe('the calendar', () => {
    test('opens on today, marks and speaks each kind of record, and lists a tapped day', async () => {
        await openHistory();
        expect(screen.getByLabelText('Today, Thursday, Jan 7, No records')).toBeSelected();
        expect(dotsOn(FULL_DAY)).toEqual(['swings', 'drill', 'journal', 'game', 'rest']);
        await press(screen.getByLabelText('Tuesday, Jan 5, Swings, Drills, Journal, Game, Rest'));
        expect(listedKinds()).toEqual(dotsOn(FULL_DAY));
        for (const line of [
            '120 swings',
            'Goal 100 · met',
            '50 balls',
            'Felt: Good',
            'W 6–4 vs Harbor Gulls',
            'Official · 2 for 3',
        ])
            expect(screen.getByText(line)).toBeVisible();
    });

    test('jumps to a month years ago, and back to today', async () => {
        await openHistory({ settings: { language: 'ja' } });
        expect(screen.getByTestId('calendar-next')).toBeDisabled();
        await pressEach('calendar-jump', 'jump-previous-year', 'jump-previous-year', 'jump-previous-year');
        await press(screen.getByLabelText('2024年3月, 試合'));
        expect(screen.getByTestId('glance-games')).toHaveTextContent('1');
        await press('day-2024-03-09');
        expect(screen.getByText('2024年3月9日(土)')).toBeVisible();
        expect(screen.getByText('勝 1–0 対 港ガルズ')).toBeVisible();
        await press('calendar-today');
        expect(screen.getByTestId('day-2027-01-07')).toBeSelected();
    });

    test('moves on with the date when it was left on today', async () => {
        await openHistory({ now: '2027-01-31T23:00:00' });
        await resumeAt('2027-02-01T07:00:00');
        expect(screen.getByTestId('day-2027-02-01')).toBeSelected();
    });

    test('shows a record dated after today, but adds to no future day', async () => {
        await openHistory({ now: '2027-01-31T20:00:00', days: { '2027-02-01': { swings: 40 } } });
        await pressEach('calendar-next', 'day-2027-02-01');
        expect(screen.getByTestId('day-2027-02-02')).toBeDisabled();
        expect(screen.queryByTestId('add-record')).toBeNull();
        expect(screen.getByTestId('record-swings').props.accessibilityActions).toEqual([{ name: 'delete', label: 'Delete' }]);
        await press('record-swings');
        expect(screen.getByTestId('delete-record')).toBeVisible();
        expect(screen.queryByTestId('edit-record')).toBeNull();
    });

    test('adds to a past day', async () => {
        const app = await openHistory();
        await pressEach('day-2027-01-02', 'add-record', 'add-record-swings', 'add-20', 'tab-history');
        await pressEach('add-record', 'add-record-rest', 'add-record', 'add-record-journal');
        await type('journal-note', 'Windy');
        await press('journal-save');
        expect(dotsOn('2027-01-02')).toEqual(['swings', 'journal', 'rest']);
        expect(dotsOn('2027-01-07')).toEqual([]);

        for (const [kind, editor] of Object.entries({ game: '/game', drill: '/drill-entry' })) {
            await pressEach('add-record', `add-record-${kind}`);
            expect(app.pathname()).toBe(editor);
            expect(screen).toHaveSearchParams({ date: '2027-01-02' });
            await press('back');
        }
    });
});

describe('the list', () => {
    test('is sorted by date, filtered by type and searched without case or width', async () => {
        await openHistory();
        await press('open-search');
        expect(listedKinds()).toEqual(['swings', 'drill', 'journal', 'game', 'rest', 'game']);
        await type('history-search', 'ＴＥＥ');
        expect(listedKinds()).toEqual(['drill']);
        await type('history-search', 'HIPS');
        expect(screen.getByText('My hips flew open.')).toBeOnTheScreen();
        await type('history-search', 'ｶﾞﾙｽﾞ');
        expect(screen.getByText('Sat, Mar 9, 2024')).toBeOnTheScreen();
        await press('history-filter-journal');
        expect(screen.getByText('No matching records')).toBeVisible();
        await pressEach(screen.getByText('Show all records'), 'history-filter-game');
        expect(listedKinds()).toEqual(['game', 'game']);
    });

    test('leads to Today when the log is empty', async () => {
        const app = await openHistory({ days: {} });
        await press('history-list');
        await press(screen.getByText('Log swings'));
        expect(app.pathname()).toBe('/');
    });

    test('on a tablet, reads and deletes a record beside the list', async () => {
        const app = await openHistory({ size: TABLET });
        await pressEach('history-list', 'record-journal');
        expect(app.pathname()).toBe('/history');
        expect(screen.getByText('Tired legs. My hips flew open.')).toBeVisible();
        await pressEach('delete-record', 'confirm-accept');
        expect(listedKinds()).toEqual(['swings', 'drill', 'game', 'rest', 'game']);
    });

    test('on a tablet, a delete moves on to a record nearby and not to the newest', async () => {
        const day = (noticed) => ({ journals: [{ noticed }] });
        await openHistory({
            size: TABLET,
            days: { '2027-01-06': day('Newest'), '2026-05-02': day('Middle'), '2026-05-01': day('Oldest') },
        });
        await press('history-list');
        await press(screen.getAllByTestId('record-journal')[1]);
        await pressEach('delete-record', 'confirm-accept');
        expect(screen.getByText('Oldest')).toBeVisible();
    });
});

describe('a record', () => {
    test('acceptance 12, delete: a journal deleted from History leaves the calendar dot and the list', async () => {
        const app = await openHistory();
        await pressEach(`day-${FULL_DAY}`, 'record-journal', 'delete-record', 'confirm-decline');
        expect(screen.getByText('Tired legs. My hips flew open.')).toBeVisible();
        await pressEach('delete-record', 'confirm-accept');
        expect(app.pathname()).toBe('/history');
        expect(dotsOn(FULL_DAY)).toEqual(['swings', 'drill', 'game', 'rest']);
        expect(listedKinds()).toEqual(['swings', 'drill', 'game', 'rest']);
        await press('history-list');
        expect(listedKinds()).toEqual(['swings', 'drill', 'game', 'rest', 'game']);
        await app.relaunch({ url: '/history' });
        expect(dotsOn(FULL_DAY)).toEqual(['swings', 'drill', 'game', 'rest']);
    });

    test('of any kind is deleted from its row, and a game takes its plate appearances along', async () => {
        const { services } = await openHistory();
        await press(`day-${FULL_DAY}`);
        const left = dotsOn(FULL_DAY);
        while (left.length > 0) {
            await actOn(left.shift(), 'delete');
            await press('confirm-accept');
            expect(dotsOn(FULL_DAY)).toEqual(left);
        }
        expect(JSON.stringify(await readDocument(services.storage))).not.toContain('strikeout');
    });

    test('stays open when its delete cannot be saved', async () => {
        const app = await openHistory({ url: '/record?kind=game&id=game' });
        app.services.storage.isFull = true;
        await pressEach('delete-record', 'confirm-accept');
        expect(app.pathname()).toBe('/record');
        expect(screen.getByText('.667')).toBeVisible();
        expect(screen.getByTestId('notice')).toHaveTextContent(/Could not save/);
    });

    test('shows an edit at once, and closes when its editor deletes it', async () => {
        const app = await openHistory();
        await pressEach(`day-${FULL_DAY}`, 'record-journal', 'edit-record');
        await type('journal-note', 'Waited on the slider');
        await press('journal-save');
        expect(screen.getByTestId('opened-record')).toHaveTextContent(/Waited on the slider/);
        await pressEach('edit-record', 'journal-delete', 'confirm-accept');
        expect(app.pathname()).toBe('/history');
    });

    test('of swings is edited on that day’s counter', async () => {
        await openHistory();
        await pressEach(`day-${FULL_DAY}`, 'record-swings', 'edit-record', 'undo');
        expect(screen.getAllByTestId('tab-today', { includeHiddenElements: true })).toHaveLength(1);
        await press('tab-history');
        expect(screen.getByText('100 swings')).toBeVisible();
    });

    test.each(['', '?kind=bunt&id=note', '?kind=game&id=note', '?kind=swings&id=2027-01-06'])(
        'is not found at /record%s',
        async (query) => {
            await openHistory({ url: `/record${query}` });
            expect(screen.getByText('Record not found')).toBeVisible();
        }
    );
});
