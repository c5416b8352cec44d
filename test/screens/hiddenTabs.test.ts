import { act, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { logOf } from '../support/documents';
import { launch, press, pressEach, resize, resumeAt, settle, TABLET } from '../support/launch';

const rotate = () => resize({ width: TABLET.height, height: TABLET.width });
const log = () => logOf({ '2026-12-05': { swings: 300 }, '2027-01-07': { swings: 90 } });

// In each, a render that changes no selector comes just before the tab is hidden.
describe('a tab shows what changed while it was hidden', () => {
    test("in History's list", async () => {
        await launch({ url: '/history', log: log(), size: TABLET });
        await press('history-list');
        await rotate();
        await pressEach('tab-today', 'add-20', 'tab-history');
        expect(screen.getAllByTestId('record-swings')[0]).toHaveTextContent(/110 swings/);
    });

    test.each([
        ['games', 'games-filter-official'],
        ['progress', 'progress-compare'],
    ])('in what Premium unlocks on %s', async (tab, segment) => {
        const { services } = await launch({ url: `/${tab}`, log: log() });
        await press(segment);
        expect(screen.getByTestId('premium-lock')).toBeOnTheScreen();

        await press('tab-today');
        await services.billing.purchase((await services.billing.getProducts())[0].id);
        await resumeAt('2027-01-07T19:05:00');
        await press(`tab-${tab}`);
        expect(screen.queryByTestId('premium-lock')).toBeNull();
    });
});

test('a return to the search does not bring the keyboard back', async () => {
    await launch({ url: '/history', log: log() });
    await press('open-search');
    expect(screen.getByTestId('history-search')).toHaveProp('autoFocus', true);
    await pressEach('tab-today', 'tab-history');
    expect(screen.getByTestId('history-search')).toHaveProp('autoFocus', false);
});

test('a tapped reminder closes the dialog of the tab that it hides', async () => {
    const app = await launch({ url: '/settings' });
    await press('reminder-time');
    act(() => app.services.reminders.tap());
    await settle();
    expect(app.pathname()).toBe('/');
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("Progress keeps its month through a look at another view, and past the running month's end", async () => {
    await launch({ url: '/progress', log: log() });
    await pressEach('month-previous', 'progress-all-time', 'progress-monthly');
    await resumeAt('2027-02-01T00:01:00');
    expect(screen.getByTestId('month-total')).toHaveTextContent('300');
});
