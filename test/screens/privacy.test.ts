import { screen } from 'expo-router/testing-library';

import { logOf } from '../support/documents';
import { launch, press, settle, type } from '../support/launch';
import { createTestServices, readDocument } from '../support/services';

const TYPED = { drill: 'Towel drill', note: 'My elbow hurts', opponent: 'Harbor Gulls', address: 'player@example.com' };
const PRIVATE = /towel|elbow|gulls|player@/i;

const reportsOf = ({ telemetry }) => telemetry.send.mock.calls.flat();
const throwUncaught = ({ telemetry }) =>
    telemetry.onUncaughtError.mock.lastCall?.[0](new RangeError(Object.values(TYPED).join('\n')));

/** A test id to press, or a test id and what to type there. */
async function perform(...steps) {
    for (const step of steps) await (Array.isArray(step) ? type(...step) : press(step));
}

async function tour(...switches) {
    const { services } = await launch({ url: '/settings' });
    await perform(...switches, 'tab-today', 'mark-rest', 'add-10', 'undo');
    await perform('add-drill', 'new-drill', ['drill-name', TYPED.drill], ['drill-amount', '20'], 'drill-entry-save');
    await perform('write-journal', ['journal-note', TYPED.note], 'journal-save');
    await perform('add-game', ['game-opponent', TYPED.opponent], ['game-teamScore', '3'], ['game-oppScore', '2'], 'game-save');
    await perform('tab-history', 'tab-games', 'tab-progress', 'tab-settings', 'export-json');
    await perform('get-premium', 'subscribe', ['email-input', TYPED.address], 'send-code');
    await perform(['code-input', services.mail.sendSignInCode.mock.lastCall[0].code], 'verify-code');
    await settle();
    throwUncaught(services);

    const stored = JSON.stringify(await readDocument(services.storage));
    for (const text of Object.values(TYPED)) expect(stored).toContain(text);
    return services;
}

test('after a full tour with both switches on, no report holds anything that was typed', async () => {
    const reports = reportsOf(await tour('analytics-switch', 'crash-switch'));
    const names =
        'rest_marked practice_logged swings_undone practice_logged drill_saved record_saved record_saved purchase_completed';
    expect(reports).toEqual([
        ...names.split(' ').map((name) => ({ type: 'event', name, count: 1 })),
        {
            type: 'crash',
            errorClass: 'RangeError',
            frames: expect.arrayContaining([expect.objectContaining({ file: 'privacy.test.ts' })]),
        },
    ]);
    expect(JSON.stringify(reports)).not.toMatch(PRIVATE);
});

test('the switches start off, and the same tour sends nothing, then or once they are turned on', async () => {
    const services = await tour();
    await perform('analytics-switch', 'crash-switch');
    expect(reportsOf(services)).toEqual([]);
});

test.each([
    ['analytics-switch', 'crash'],
    ['crash-switch', 'event'],
])('turning off %s leaves only the %s report', async (switchId, left) => {
    const { services } = await launch({ url: '/settings', log: logOf({}, { settings: { analyticsOn: true, crashOn: true } }) });
    services.telemetry.send.mockClear();
    await perform(switchId, 'tab-today', 'add-10');
    throwUncaught(services);
    expect(reportsOf(services)).toMatchObject([{ type: left }]);
});

test('a screen that crashes is reported once, without its message', async () => {
    const services = createTestServices();
    services.billing.getProducts = () => {
        throw new TypeError(TYPED.note);
    };
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launch({ url: '/paywall', services, log: logOf({}, { settings: { crashOn: true } }) });
    logError.mockRestore();
    expect(screen.getByTestId('crash')).toBeVisible();
    expect(reportsOf(services)).toMatchObject([{ type: 'crash', errorClass: 'TypeError' }]);
    expect(JSON.stringify(reportsOf(services))).not.toMatch(PRIVATE);
});
