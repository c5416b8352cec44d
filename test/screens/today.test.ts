import { act, fireEvent, renderHook, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { buildSample, SAMPLES } from '../../dev/samples';
import { ignoreSecondTap, useShieldedSpot } from '../../src/hooks/secondTap';
import { logOf } from '../support/documents';
import { launch, press, pressEach, resumeAt, settle, TABLET, type } from '../support/launch';
import { holdPage } from '../support/memoryStorage';
import { createTestServices } from '../support/services';

const count = () => screen.getByTestId('swing-count');
const goal = () => screen.getByTestId('swing-goal');
const undo = () => screen.getByTestId('undo');

test('acceptance 1, logging swings: +10, +10 and +20 show 40 of 100, also after a restart', async () => {
    const app = await launch();
    expect(screen.getByText('Tap +10 to log your first swings.')).toBeVisible();
    await pressEach('add-10', 'add-10', 'add-20');
    expect(count()).toHaveTextContent('40');
    expect(goal()).toHaveTextContent('100');
    expect(screen.getByText('60 to go')).toBeVisible();
    expect(screen.getByText(/last \+20 at 7:00 PM/)).toBeVisible();

    await app.relaunch();
    expect(count()).toHaveTextContent('40');
});

test('acceptance 2, undo floor: undo takes 10 back to 0 and is disabled there', async () => {
    await launch();
    expect(undo()).toBeDisabled();
    await press('add-10');
    expect(undo()).toHaveTextContent(/Undo \+10$/);
    await press('undo');
    expect(count()).toHaveTextContent('0');
    expect(undo()).toBeDisabled();
});

test('a tap is felt and spoken, keeps the screen awake, and the goal is celebrated once', async () => {
    const { services } = await launch({ log: logOf({ '2027-01-07': { swings: 80 } }) });
    await press('add-10');
    expect(screen.queryByTestId('goal-met')).toBeNull();
    await pressEach('add-10', 'add-20');
    expect(screen.getByTestId('goal-met')).toBeVisible();
    expect(screen.getByTestId('second-lap', { includeHiddenElements: true })).toBeTruthy();
    expect(services.device.haptic.mock.calls.flat()).toEqual(['tap', 'success', 'tap']);
    expect(services.device.stayAwake).toHaveBeenLastCalledWith(600_000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('120 of 100 swings');
});

test('400 swings take two taps, pass a milestone, and one undo cancels them after a restart', async () => {
    const app = await launch({ log: logOf({ '2026-12-01': { swings: 700 } }) });
    await pressEach('add-several', 'several-400');
    expect(count()).toHaveTextContent('400');
    expect(screen.getByText('1,000 swings reached')).toBeOnTheScreen();

    await app.relaunch();
    expect(undo()).toHaveTextContent(/Undo \+400$/);
    await press('undo');
    expect(count()).toHaveTextContent('0');
});

test('a batch or a goal out of range is refused beside its field, with the text kept', async () => {
    await launch();
    await press('add-several');
    await type('several-input', '125');
    await press('several-save');
    expect(screen.getByText('Enter a multiple of 10, from 10 to 5,000.')).toBeOnTheScreen();
    expect(screen.getByTestId('several-input')).toHaveDisplayValue('125');
    await pressEach('several-to-goal', 'swing-goal');
    expect(count()).toHaveTextContent('100');

    await type('goal-input', '5001');
    await press('goal-save');
    expect(screen.getByText('Enter a whole number from 10 to 5,000.')).toBeOnTheScreen();
    await type('goal-input', '1,000');
    await press('goal-save');
    expect(goal()).toHaveTextContent('1,000');
});

test.each([
    ['while open', () => settle(61_000)],
    ['in the background', () => resumeAt('2026-06-01T00:01:00')],
])('Today rolls over at midnight %s', async (_how, passMidnight) => {
    await launch({ now: '2026-05-31T23:59:00', log: logOf({ '2026-05-31': { swings: 40 } }) });
    await passMidnight();
    expect(screen.getByTestId('today-date')).toHaveTextContent('Monday, Jun 1');
    expect(count()).toHaveTextContent('0');
    expect(undo()).toBeDisabled();
    await press('add-10');
    expect(count()).toHaveTextContent('10');
    await press('log-to-yesterday');
    expect(count()).toHaveTextContent('40');
    await press('back-to-today');
    await resumeAt('2026-06-01T04:00:00');
    expect(screen.queryByTestId('log-to-yesterday')).toBeNull();
});

test('Add several keeps the day that it was opened for when midnight passes', async () => {
    await launch({ now: '2027-01-07T23:59:00' });
    await pressEach('week-2027-01-05', 'add-several');
    await resumeAt('2027-01-08T00:01:00');
    await press('several-200');
    expect(count()).toHaveTextContent('0');
    await press('week-2027-01-05');
    expect(count()).toHaveTextContent('200');
});

test('a day of the strip takes the taps until the date changes', async () => {
    await launch();
    await pressEach('week-2027-01-05', 'add-20');
    expect(screen.getByText('Logging to Jan 5')).toBeVisible();
    expect(screen.getByLabelText('Tuesday, Jan 5, 20 of 100 swings')).toBeChecked();
    await resumeAt('2027-01-08T09:00:00');
    expect(screen.queryByTestId('back-to-today')).toBeNull();
    expect(count()).toHaveTextContent('0');
});

test('swinging on a rest day clears the mark and says so', async () => {
    await launch();
    await press('mark-rest');
    expect(screen.getByTestId('mark-rest')).toBeChecked();
    await press('add-10');
    expect(screen.getByTestId('mark-rest')).not.toBeChecked();
    expect(screen.getByText(/Rest day cleared/)).toBeOnTheScreen();
});

test('a failed write shows a toast and puts the count back to what is stored', async () => {
    const { services } = await launch({ log: logOf({ '2027-01-07': { swings: 40 } }) });
    services.storage.isFull = true;
    await press('add-20');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(count()).toHaveTextContent('40');
    services.storage.isFull = false;
    await press('add-10');
    expect(count()).toHaveTextContent('50');
});

test('with five years of records, twenty fast taps each show at once and survive a relaunch', async () => {
    const app = await launch({ log: buildSample({ ...SAMPLES.decade, days: 1826 }, { today: '2027-01-06' }) });
    for (let taps = 1; taps <= 20; taps++) {
        fireEvent.press(screen.getByTestId('add-10'));
        expect(count()).toHaveTextContent(String(taps * 10));
    }
    await settle();
    await app.relaunch();
    expect(count()).toHaveTextContent('200');
});

test("a past day's goal cannot be edited, and a late entry says when it was made", async () => {
    await launch();
    await pressEach('week-2027-01-04', 'add-20');
    expect(screen.queryByLabelText(/goal.*Change/)).toBeNull();
    expect(screen.getByText(/last \+20 at Jan 7 7:00 PM/)).toBeOnTheScreen();
    await press('back-to-today');
    expect(screen.getByLabelText(/goal.*Change/)).toBeOnTheScreen();
});

test('"Log to yesterday" lasts through a break, but not until the evening', async () => {
    await launch({ now: '2027-01-07T00:30:00' });
    await press('log-to-yesterday');
    await resumeAt('2027-01-07T04:30:00');
    expect(screen.getByTestId('today-date')).toHaveTextContent(/Jan 6/);
    await resumeAt('2027-01-07T17:00:00');
    expect(screen.getByTestId('today-date')).toHaveTextContent(/Jan 7/);
});

test('a day opened from History brings its own week', async () => {
    await launch({ url: '/record?kind=swings&id=2026-12-20', log: logOf({ '2026-12-20': { swings: 30 } }) });
    await press('edit-record');
    expect(screen.getByTestId('week-2026-12-20')).toBeChecked();
    await press('week-2026-12-24');
    expect(screen.getAllByRole('radio').map(({ props }) => props.testID.slice(-2))).toEqual([
        '18',
        '19',
        '20',
        '21',
        '22',
        '23',
        '24',
    ]);
});

test('Today takes taps while old months are being read, and other screens wait for the whole log', async () => {
    const services = createTestServices();
    const release = holdPage(services.storage, '2020-01');
    const log = logOf({ '2020-01-01': { swings: 500 }, '2026-12-01': { swings: 100 }, '2027-01-07': { swings: 40 } });
    await launch({ services, log });
    await pressEach('add-20', 'add-several', 'several-50');
    expect(count()).toHaveTextContent('110');

    await press('tab-settings');
    expect(screen.queryByTestId('export-json')).toBeNull();
    release();
    await settle();
    await pressEach('tab-progress', 'progress-all-time');
    expect(screen.getByTestId('all-time-total')).toHaveTextContent('710');
});

test('a damaged log shows recovery, hands over the raw data, and opens once it reads again', async () => {
    const app = await launch({ log: logOf({ '2027-01-07': { swings: 40 } }) });
    const { storage, files } = app.services;
    const root = storage.values.get('hitofuri/root');
    storage.values.set('hitofuri/root', root.slice(0, 20));
    const damaged = Object.fromEntries(storage.values);
    await app.relaunch();

    await press(screen.getByText('Save the raw data'));
    expect(JSON.parse(files.shareJson.mock.calls[0][1])).toEqual(damaged);
    expect(Object.fromEntries(storage.values)).toEqual(damaged);
    storage.values.set('hitofuri/root', root);
    await press(screen.getByText('Try again'));
    expect(count()).toHaveTextContent('40');
});

test("the first launch speaks the device's language, and only a tablet may rotate", async () => {
    const app = await launch({ services: createTestServices({ language: 'ja' }) });
    expect(screen.getByTestId('today-date')).toHaveTextContent('1月7日(木)');
    expect(app.services.device.allowRotation).toHaveBeenLastCalledWith(false);
    await app.relaunch({ size: TABLET });
    expect(app.services.device.allowRotation).toHaveBeenLastCalledWith(true);
});

test('a screen that closes just after a swing tap does not shield the button from the next', async () => {
    await launch();
    fireEvent(screen.getByTestId('add-10'), 'touchStart', { nativeEvent: { pageX: 170, pageY: 740 } });
    await press('add-10');
    act(ignoreSecondTap);
    expect(renderHook(useShieldedSpot).result.current).toBeNull();
});

test('a stored record that crashes a screen still leads to recovery', async () => {
    const printed = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launch({ log: logOf({ '2027-01-06': { journals: [{ remindNext: true, nextFocus: null }] } }) });
    await press(screen.getByText('If it keeps happening'));
    expect(screen.getByTestId('restore-json')).toBeOnTheScreen();
    printed.mockRestore();
});
