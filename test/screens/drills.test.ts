import { fireEvent, screen } from 'expo-router/testing-library';

import { launch, press, settle, type } from '../support/launch';
import { drill, entriesIn, practiceLog } from '../support/practice';
import { createTestServices, readDocument } from '../support/services';

const TODAY = '2027-01-07';
const LOGGED_TODAY = { [TODAY]: { drills: [{ drillId: 'tee', amount: 50 }] } };
const stored = (app) => readDocument(app.services.storage);
const pressText = (text) => press(screen.getByText(text));

async function chooseUnit(unit) {
    fireEvent(screen.getByTestId('drill-unit'), 'valueChange', unit);
    await settle();
}

describe('Drill Entry', () => {
    test('starters are offered in the current language, and only the one that is logged joins the list', async () => {
        const app = await launch({ services: createTestServices({ language: 'ja' }) });
        await press('add-drill');
        expect(screen.getAllByTestId('starter-drill')).toHaveLength(8);
        await pressText('キャッチボール');
        await press('drill-entry-save');
        expect(app.pathname()).toBe('/');
        expect(screen.getByTestId('day-drill')).toHaveTextContent('キャッチボール15分');
        expect((await stored(app)).drills).toMatchObject([{ name: 'キャッチボール', unit: 'minutes' }]);
    });

    test('the most recent drill comes first, starts at last time’s amount and logs to the selected day', async () => {
        const app = await launch({ log: practiceLog({ '2026-11-02': { drills: [{ drillId: 'sprint', amount: 6 }] } }) });
        await press('week-2027-01-05');
        await press('add-drill');
        await press(screen.getAllByTestId('drill-option')[0]);
        expect(screen.getByTestId('drill-amount')).toHaveDisplayValue('6');
        await press(screen.getByLabelText('Increase Amount'));
        await press('drill-entry-save');
        expect(entriesIn(await stored(app)).at(-1)).toEqual(['2027-01-05', 'Sprints', 7]);
    });

    test('a round amount is one tap, and leaving asks only once something was entered', async () => {
        const app = await launch({ log: practiceLog() });
        await press('add-drill');
        await pressText('Tee work');
        await press('back');
        expect(app.pathname()).toBe('/');

        await press('add-drill');
        await pressText('Tee work');
        await press(screen.getByLabelText('100 balls'));
        for (const button of ['back', 'confirm-decline', 'drill-entry-save']) await press(button);
        expect(entriesIn(await stored(app))).toEqual([[TODAY, 'Tee work', 100]]);
    });

    test('a decimal comma typed key by key gives 7.5 minutes', async () => {
        const app = await launch({ url: '/drill-entry' });
        await press('new-drill');
        await type('drill-name', 'Jog');
        await chooseUnit('minutes');
        for (const text of ['7', '7,', '7,5']) {
            await type('drill-amount', text);
            expect(screen.getByTestId('drill-amount')).toHaveDisplayValue(text);
        }
        await press('drill-entry-save');
        expect(entriesIn(await stored(app))).toEqual([[TODAY, 'Jog', 7.5]]);
    });

    test('a bad amount or an empty name gets a message, and stays as typed', async () => {
        await launch({ url: '/drill-entry' });
        await press('new-drill');
        for (const amount of ['0', '-5', '10,000', 'abc', '', '2.5']) {
            await type('drill-amount', amount);
            await press('drill-entry-save');
            expect(screen.getByText('Enter a whole number from 1 to 9,999.')).toBeVisible();
            expect(screen.getByTestId('drill-amount')).toHaveDisplayValue(amount);
        }
        expect(screen.getByText('Fill this in to save.')).toBeVisible();
    });

    test('a drill created in place is neither lost nor half saved by a failed write', async () => {
        const app = await launch({ url: '/drill-entry' });
        await type('drill-search', 'Long toss');
        await press('new-drill');
        app.services.storage.isFull = true;
        await press('drill-entry-save');
        expect((await stored(app)).drills).toEqual([]);

        await press('back');
        await press('confirm-decline');
        app.services.storage.isFull = false;
        await press('drill-entry-save');
        expect((await stored(app)).drills).toHaveLength(1);
        expect(entriesIn(await stored(app))).toEqual([[TODAY, 'Long toss', 10]]);
    });

    test('a new name that matches a drill selects that drill', async () => {
        const app = await launch({ url: '/drill-entry', log: practiceLog() });
        await press('new-drill');
        await type('drill-name', ' ＳＰＲＩＮＴＳ');
        expect(screen.getByText('You already have “Sprints”, so that drill is used.')).toBeVisible();
        await press('drill-entry-save');
        expect(entriesIn(await stored(app))).toEqual([[TODAY, 'Sprints', 10]]);
    });

    test('an entry on Today is edited, then deleted after confirming', async () => {
        const app = await launch({ log: practiceLog(LOGGED_TODAY) });
        await press('day-drill');
        await type('drill-amount', '12');
        await press('change-drill');
        await pressText('Sprints');
        await press('drill-entry-save');
        expect(screen.getByTestId('day-drill')).toHaveTextContent('Sprints12reps');

        for (const button of ['day-drill', 'drill-entry-delete', 'confirm-decline']) await press(button);
        expect(entriesIn(await stored(app))).toHaveLength(1);
        for (const button of ['drill-entry-delete', 'confirm-accept']) await press(button);
        expect(app.pathname()).toBe('/');
        expect(entriesIn(await stored(app))).toEqual([]);
    });

    test('of 200 drills a screenful is drawn, and a search finds the last', async () => {
        const drills = Array.from({ length: 200 }, (_, index) => drill(`drill-${index}`, `Station ${index + 1}`));
        await launch({ url: '/drill-entry', log: practiceLog({}, { drills, practiceSets: [] }) });
        expect(screen.getAllByTestId('drill-option').length).toBeLessThan(50);
        await type('drill-search', 'station ２００');
        expect(screen.getByTestId('drill-option')).toHaveTextContent(/Station 200/);
    });
});

describe('managing drills', () => {
    test('a drill in use can be renamed, but not to another’s name; it keeps its unit and cannot be deleted', async () => {
        const drills = [drill('tee', 'Tee work'), drill('toss', 'Soft toss')];
        const app = await launch({ url: '/drills', log: practiceLog(LOGGED_TODAY, { drills, practiceSets: [] }) });
        await pressText('Tee work');
        expect(screen.queryByTestId('drill-unit')).toBeNull();
        expect(screen.queryByTestId('drill-delete')).toBeNull();
        await type('drill-name', 'soft toss');
        await press('drill-save');
        expect(screen.getByText(/You already have “Soft toss” in this unit/)).toBeVisible();
        await type('drill-name', 'High tee');
        await press('drill-save');
        expect(entriesIn(await stored(app))).toEqual([[TODAY, 'High tee', 50]]);
    });

    test('an archived drill leaves the picker, stays in the day’s list and can be brought back', async () => {
        await launch({ url: '/drill?id=tee', log: practiceLog(LOGGED_TODAY) });
        for (const button of ['archive-drill', 'drill-save']) await press(button);
        expect(screen.getByTestId('day-drill')).toHaveTextContent(/Tee work/);
        await press('add-drill');
        expect(screen.queryByText('Tee work')).toBeNull();
        for (const button of ['manage-drills', 'bring-back-drill', 'back']) await press(button);
        expect(screen.getByText('Tee work')).toBeOnTheScreen();
    });

    test('an unused drill can change its unit and be deleted', async () => {
        const app = await launch({ url: '/drills', log: practiceLog() });
        await pressText('Sprints');
        await chooseUnit('minutes');
        await press('drill-save');
        expect((await stored(app)).drills[2]).toEqual(drill('sprint', 'Sprints', 'minutes'));
        await pressText('Sprints');
        for (const button of ['drill-delete', 'confirm-accept']) await press(button);
        expect(screen.getAllByTestId('drill-row')).toHaveLength(2);
    });
});

test.each(['/drill-entry?id=gone', '/drill?id=gone'])('%s says that the record was not found', async (url) => {
    await launch({ url });
    expect(screen.getByText('Record not found')).toBeVisible();
});
