import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { nightPalette } from '../../src/styles';
import { logOf } from '../support/documents';
import { launch, press, resumeAt, settle, type } from '../support/launch';
import { createTestServices } from '../support/services';

const REMINDED = { settings: { reminderOn: true } };

const toggle = () => screen.getByTestId('reminder-toggle');
const valueOf = (row) => screen.getByTestId(`${row}-value`);

test('the goal set in Settings is the goal on Today', async () => {
    await launch({ url: '/settings' });
    expect(screen.getByTestId('app-version')).toHaveTextContent('Version 1.0.0');
    await press('daily-goal');
    await type('goal-input', '１５０');
    await press('goal-save');
    expect(valueOf('daily-goal')).toHaveTextContent('150 swings');
    await press('tab-today');
    expect(screen.getByTestId('swing-goal')).toHaveTextContent('150');
});

test('language and appearance apply at once, reach the reminders and survive a relaunch', async () => {
    const app = await launch({ url: '/settings', log: logOf({}, REMINDED) });
    expect(valueOf('reminder-time')).toHaveTextContent('8:00 PM');
    for (const id of ['language', 'language-ja', 'appearance', 'appearance-dark']) await press(id);
    expect(screen.getByText('バックアップを書き出す')).toBeVisible();
    expect(valueOf('reminder-time')).toHaveTextContent('20:00');
    expect(screen.getByTestId('settings')).toHaveStyle({ backgroundColor: nightPalette.page });
    expect(app.services.reminders.wording.title).toBe('練習リマインダー');

    await app.relaunch({ url: '/settings' });
    expect(valueOf('appearance')).toHaveTextContent('ダーク');
});

test('acceptance 9, reminder skip: a day marked as rest before 20:00 gets no reminder', async () => {
    const app = await launch({ url: '/settings', now: '2027-01-07T18:00:00' });
    const { reminders } = app.services;
    await press('reminder-toggle');
    expect(toggle()).toBeChecked();
    expect(reminders.pending[0]).toBe('2027-01-07 20:00');

    await press('tab-today');
    await press('mark-rest');
    expect(reminders.calls.slice(-3)).toEqual(['requestPermission', 'scheduleDaily 20:00', 'cancelToday']);
    await app.relaunch();
    expect(reminders.pending[0]).toBe('2027-01-08 20:00');
});

test('a new reminder time is scheduled, and its dialog stays until it is saved', async () => {
    const { services } = await launch({ url: '/settings', log: logOf({}, REMINDED) });
    await press('reminder-time');
    fireEvent(screen.getByTestId('reminder-hour'), 'valueChange', '06');
    fireEvent(screen.getByTestId('reminder-minute'), 'valueChange', '05');
    services.storage.isFull = true;
    await press('reminder-time-save');
    expect(services.reminders.pending[0]).toBe('2027-01-07 20:00');

    services.storage.isFull = false;
    await press('reminder-time-save');
    expect(valueOf('reminder-time')).toHaveTextContent('6:05 AM');
    expect(services.reminders.pending[0]).toBe('2027-01-08 06:05');
});

test('a refused permission leaves the toggle off and leads to system settings', async () => {
    const { services } = await launch({
        url: '/settings',
        services: createTestServices({ switches: { notifications: 'denied' } }),
    });
    await press('reminder-toggle');
    expect(toggle()).not.toBeChecked();
    expect(screen.getByTestId('reminder-advice')).toHaveTextContent(/Allow them in system settings/);
    await press('open-system-settings');
    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);

    services.reminders.isAllowed = true;
    await resumeAt('2027-01-07T19:01:00');
    expect(screen.queryByTestId('reminder-advice')).toBeNull();
    await press('reminder-toggle');
    expect(toggle()).toBeChecked();
    expect(screen.queryByTestId('reminder-advice')).toBeNull();
});

test('a permission withdrawn later turns the toggle off, and is explained on whichever screen is open', async () => {
    const { services } = await launch({ log: logOf({}, REMINDED) });
    services.reminders.isAllowed = false;
    await resumeAt('2027-01-08T09:00:00');
    expect(screen.getByText('Reminder turned off')).toBeOnTheScreen();
    await press('notice-action');
    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
    await press('tab-settings');
    expect(toggle()).not.toBeChecked();
    expect(screen.getByTestId('open-system-settings')).toBeVisible();
});

test.each(['/', '/settings', '/journal'])('a reminder tapped at %s opens Today, on today', async (url) => {
    const app = await launch({ log: logOf({ '2027-01-05': { swings: 60 } }, REMINDED) });
    await press('week-2027-01-05');
    await press('tab-history');
    act(() => router.navigate(url));
    await settle();
    act(() => app.services.reminders.tap());
    await settle();
    expect(app.pathname()).toBe('/');
    expect(router.canDismiss()).toBe(false);
    expect(screen.getByTestId('swing-count')).toHaveTextContent('0');
});
