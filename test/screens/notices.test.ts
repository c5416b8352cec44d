import { screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { launch, press, pressEach, settle, type } from '../support/launch';
import { practiceLog, setsOf } from '../support/practice';

const notice = () => screen.queryByTestId('notice');

/** A rest day, 50 swings short of a milestone, on storage that takes a moment to write. */
async function launchResting() {
    const days = { '2027-01-02': { swings: 950 }, '2027-01-07': { rest: true } };
    const app = await launch({ log: practiceLog(days, { practiceSets: setsOf(1, { swings: 100 }) }) });
    const { storage } = app.services;
    const { write } = storage;
    storage.write = (entries) => new Promise((resolve) => setTimeout(resolve, 150)).then(() => write(entries));
    return app;
}

test.each([
    ['Add several', ['add-several', 'several-100'], [/1,000 swings reached/, /Rest day cleared/]],
    ['a set', ['quick-log-set'], [/Logged/, /1,000 swings reached/, /Rest day cleared/]],
    ['a drill', ['add-drill', 'drill-option', 'drill-entry-save'], [/saved/, /Rest day cleared/]],
])('what %s brought about is still on show once it is saved', async (_way, taps, told) => {
    await launchResting();
    for (const id of taps) await press(screen.getAllByTestId(id)[0]);
    await settle(500);
    for (const words of told) expect(notice()).toHaveTextContent(words);
});

test('a failed save does not claim the milestone that it took back', async () => {
    const app = await launchResting();
    app.services.storage.isFull = true;
    await press('quick-log-set');
    await settle(500);
    expect(notice()).toHaveTextContent(/save/);
    expect(notice()).not.toHaveTextContent(/reached|cleared/);
});

test('a failed save is told inside the open dialog, though an earlier toast has just timed out behind it', async () => {
    const app = await launchResting();
    await pressEach('add-10', 'add-several');
    await settle(8000);
    app.services.storage.isFull = true;
    await press('several-50');
    await settle(500);
    expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('notice')).toHaveTextContent(/Could not save/);
});

test('a form that opens straight after a failed save leaves its error on show', async () => {
    const app = await launch();
    app.services.storage.isFull = true;
    await pressEach('add-10', 'write-journal');
    expect(notice()).toHaveTextContent(/Could not save/);
});

test("a form opens clear of the last one's notice", async () => {
    await launch();
    await press('write-journal');
    await type('journal-note', 'Stayed back');
    await press('journal-save');
    expect(notice()).toHaveTextContent(/saved/);
    await press('add-game');
    expect(notice()).toBeNull();
});
