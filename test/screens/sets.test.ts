import { fireEvent, screen, within } from 'expo-router/testing-library';

import { launch, press, pressEach, resumeAt, settle, type } from '../support/launch';
import { drill, DRILLS, entriesIn, practiceLog, setsOf } from '../support/practice';
import { readDocument } from '../support/services';

const TODAY = '2027-01-07';
const usualOn = (date) => [
    [date, 'Tee work', 50],
    [date, 'Stretching', 10],
];
const withSwings = (days) => practiceLog(days, { practiceSets: setsOf(1, { swings: 100 }) });
const all = (testID) => screen.getAllByTestId(testID);
const stored = (app) => readDocument(app.services.storage);
const storedEntries = async (app) => entriesIn(await stored(app));
const count = () => screen.getByTestId('swing-count');

describe('Log from set', () => {
    test('acceptance 4, log from set: a set of 2 drills makes 2 entries dated today', async () => {
        const app = await launch({ log: practiceLog() });
        for (const button of ['log-from-set', 'choose-set', 'log-set']) await press(button);
        expect(app.pathname()).toBe('/');
        expect(all('day-drill')).toHaveLength(2);
        expect(await storedEntries(app)).toEqual(usualOn(TODAY));
    });

    test.each([
        ['leaves the set alone', [], 50],
        ['becomes the default when asked', ['make-default'], 55],
    ])('a changed amount is logged without the unticked rows, and %s', async (_, taps, newDefault) => {
        const app = await launch({
            log: withSwings({ '2026-12-30': { drills: [{ drillId: 'tee', amount: 45 }] }, [TODAY]: { swings: 40 } }),
        });
        await press('today-set');
        expect(screen.getByText('Last time 45 balls')).toBeVisible();
        expect(screen.getByText('Total: 40 → 140')).toBeVisible();
        await press(screen.getByLabelText('Increase Tee work amount'));
        await press(all('run-tick')[2]);
        expect(screen.getByTestId('log-set')).toHaveTextContent('Log 100 swings and 1 drill');
        for (const button of [...taps, 'log-set']) await press(button);

        expect(count()).toHaveTextContent('140');
        expect((await storedEntries(app)).slice(1)).toEqual([[TODAY, 'Tee work', 55]]);
        expect((await stored(app)).practiceSets[0].items.map((item) => item.defaultAmount)).toEqual([newDefault, 10]);
    });

    test('nothing is logged while no row is ticked', async () => {
        const app = await launch({ url: '/sets/log?id=set-1', log: practiceLog() });
        for (const tick of all('run-tick')) await press(tick);
        await press('log-set');
        expect(screen.getByText('Select at least one row to log.')).toBeVisible();
        expect(app.pathname()).toBe('/sets/log');
    });

    test('a failed write keeps the form and logs none of the set', async () => {
        const app = await launch({ log: withSwings() });
        await press('week-2027-01-03');
        await press(all('today-set')[0]);
        await type(all('run-amount')[1], '65');
        app.services.storage.isFull = true;
        await press('log-set');
        expect(all('run-amount')[1]).toHaveDisplayValue('65');
        expect((await stored(app)).months).toEqual({});

        app.services.storage.isFull = false;
        await press('log-set');
        expect(screen.getByText('Logged Set 1 to Jan 3')).toBeOnTheScreen();
        expect(await storedEntries(app)).toEqual([
            ['2027-01-03', 'Tee work', 65],
            ['2027-01-03', 'Stretching', 10],
        ]);
    });
});

describe('one tap on Today', () => {
    test('Undo removes what the tap added and nothing logged before or since', async () => {
        const app = await launch({ log: withSwings({ [TODAY]: { swings: 20, drills: [{ drillId: 'tee', amount: 50 }] } }) });
        await press('quick-log-set');
        await settle(1000);
        await press('add-10');
        expect(count()).toHaveTextContent('130');
        await press('notice-action');
        expect(count()).toHaveTextContent('30');
        expect(await storedEntries(app)).toEqual([[TODAY, 'Tee work', 50]]);
    });

    test('a double tap logs once, before or after the save finishes; a later tap logs again', async () => {
        const app = await launch({ log: practiceLog() });
        fireEvent.press(screen.getByTestId('quick-log-set'));
        await press('quick-log-set');
        expect(await storedEntries(app)).toHaveLength(2);
        await press('quick-log-set');
        expect(await storedEntries(app)).toHaveLength(2);
        await settle(1000);
        await press('quick-log-set');
        expect(await storedEntries(app)).toHaveLength(4);
    });

    test('as Undo appears, the spot just tapped is shielded from a second tap for a moment', async () => {
        const app = await launch({ log: practiceLog() });
        fireEvent(screen.getByTestId('quick-log-set'), 'touchStart', { nativeEvent: { pageX: 300, pageY: 100 } });
        await press('quick-log-set');
        expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 276, top: 76, width: 48, height: 48 });
        await settle();
        expect(screen.queryByTestId('tap-shield')).toBeNull();
        expect(await storedEntries(app)).toEqual(usualOn(TODAY));
    });

    test('a press on Undo that slides is not given up to the swipe', async () => {
        await launch({ log: practiceLog() });
        await press('quick-log-set');
        expect(screen.getByTestId('notice-action').props.onResponderTerminationRequest()).toBe(false);
    });

    test('it logs to the selected day, and to the new day after midnight', async () => {
        const app = await launch({ log: practiceLog() });
        await press('week-2027-01-05');
        await press('quick-log-set');
        await settle(1000);
        await resumeAt('2027-01-08T06:00:00');
        await press('quick-log-set');
        expect(await storedEntries(app)).toEqual([...usualOn('2027-01-05'), ...usualOn('2027-01-08')]);
    });

    test.each([
        ['a milestone', { '2027-01-02': { swings: 950 } }, /1,000/],
        ['a cleared rest mark', { [TODAY]: { rest: true } }, /rest/i],
    ])('the Undo toast still tells of %s', async (_, days, news) => {
        await launch({ log: withSwings(days) });
        await press('quick-log-set');
        expect(screen.getByTestId('notice')).toHaveTextContent(news);
        expect(screen.getByTestId('notice-action')).toHaveTextContent('Undo');
    });

    test("Undo brings back the rest mark and the set's old defaults", async () => {
        const app = await launch({ log: withSwings({ [TODAY]: { rest: true } }) });
        await press('today-set');
        await type(all('run-amount')[0], '300');
        await pressEach('make-default', 'log-set');
        expect((await stored(app)).practiceSets[0].swings).toBe(300);
        await press('notice-action');
        expect((await stored(app)).practiceSets[0].swings).toBe(100);
        expect(screen.getByTestId('mark-rest')).toBeChecked();
    });

    test('Undo leaves the rest mark off once other swings have followed', async () => {
        await launch({ log: withSwings({ [TODAY]: { rest: true } }) });
        await pressEach('quick-log-set', 'add-10', 'notice-action');
        expect(count()).toHaveTextContent('10');
        expect(screen.getByTestId('mark-rest')).not.toBeChecked();
    });

    test('an archived drill is left out, and starts unticked in the form', async () => {
        const app = await launch({ log: practiceLog({}, { drills: [drill('tee', 'Tee work', 'balls', true), DRILLS[1]] }) });
        await press('quick-log-set');
        expect(await storedEntries(app)).toEqual([[TODAY, 'Stretching', 10]]);
        await press('today-set');
        expect(all('run-tick')[0]).not.toBeChecked();
        expect(all('run-tick')[1]).toBeChecked();
    });

    test('of 50 sets Today shows three, then a link to the list', async () => {
        await launch({ log: practiceLog({}, { practiceSets: setsOf(50) }) });
        expect(all('quick-log-set')).toHaveLength(3);
        await press(screen.getByText('All 50 sets'));
        expect(screen.getByTestId('set-count')).toHaveTextContent('50 sets');
        expect(all('set-card').length).toBeLessThan(50);
    });
});

describe('editing sets', () => {
    test('a first set is built from a suggestion and a new drill, and outlasts a failed write', async () => {
        const app = await launch({ url: '/sets' });
        await press('new-set');
        await type('set-name', ' Evening ');
        await press('add-line');
        await press(screen.getByText('Soft toss'));
        await press('add-line');
        await type('drill-search', 'Jump rope');
        await press('new-drill');
        await type(all('line-amount')[1], '１５０');
        await press(all('move-up')[1]);

        app.services.storage.isFull = true;
        await press('set-save');
        expect(await stored(app)).toMatchObject({ drills: [], practiceSets: [] });
        expect(screen.getByTestId('drill-name')).toHaveDisplayValue('Jump rope');

        app.services.storage.isFull = false;
        await press('set-save');
        expect(screen.getByTestId('set-card')).toHaveTextContent(/^Evening2 drills.*Jump rope 150 repsSoft toss 50 balls/);
        expect(screen.getByTestId('set-count')).toHaveTextContent('1 of 3 free sets');
        expect((await stored(app)).drills).toHaveLength(2);
    });

    test('an empty name, a bad amount and an empty set are each explained, and nothing typed is lost', async () => {
        const app = await launch({ url: '/sets/edit?id=set-1', log: practiceLog() });
        await type('set-name', '');
        await type(all('line-amount')[0], '10,000');
        await press('set-save');
        expect(screen.getByText('Fill this in to save.')).toBeVisible();
        await press(all('move-down')[0]);
        expect(within(all('set-line')[1]).getByText('Enter a whole number from 1 to 9,999.')).toBeVisible();
        expect(all('line-amount')[1]).toHaveDisplayValue('10,000');

        await type('set-name', 'Swings only');
        for (const row of [1, 0]) await press(all('remove-line')[row]);
        await press('set-save');
        expect(screen.getByText('Add a drill or some swings to save this set.')).toBeVisible();
        await type('set-swings', '200');
        await press('set-save');
        expect((await stored(app)).practiceSets).toEqual([{ id: 'set-1', name: 'Swings only', items: [], swings: 200, order: 0 }]);
    });

    test('leaving after only reordering its drills asks first', async () => {
        await launch({ url: '/sets/edit?id=set-1', log: practiceLog() });
        await press(all('move-down')[0]);
        await press('back');
        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('editing or deleting a set never changes what was logged', async () => {
        const app = await launch({ log: practiceLog() });
        for (const button of ['quick-log-set', 'manage-sets', 'edit-set']) await press(button);
        await type(all('line-amount')[0], '99');
        for (const button of ['set-save', 'edit-set', 'set-delete', 'confirm-accept']) await press(button);
        expect(screen.getByText('No practice sets yet')).toBeOnTheScreen();
        expect(await storedEntries(app)).toEqual(usualOn(TODAY));
    });

    test('a set moved to the top stands first on Today', async () => {
        const app = await launch({ url: '/sets', log: practiceLog({}, { practiceSets: setsOf(4) }) });
        await press(screen.getByLabelText('More for Set 4'));
        await press('move-first');
        await app.relaunch();
        expect(all('today-set').map((row) => within(row).getByText(/^Set/).props.children)).toEqual(['Set 4', 'Set 1', 'Set 2']);
    });

    test('Save as set turns the day’s drills into a set', async () => {
        const app = await launch({ log: practiceLog({ [TODAY]: { drills: [{ drillId: 'stretch', amount: 7.5 }] } }) });
        await press('save-as-set');
        await type('set-name', 'Light day');
        await press('set-save');
        expect(all('today-set')[1]).toHaveTextContent(/Light day/);
        expect((await stored(app)).practiceSets[1].items).toEqual([{ drillId: 'stretch', defaultAmount: 7.5 }]);
    });

    test.each(['/sets/edit?id=gone', '/sets/edit?copy=gone', '/sets/log'])('%s says that the set was not found', async (url) => {
        await launch({ url });
        expect(screen.getByText('Record not found')).toBeVisible();
    });
});
