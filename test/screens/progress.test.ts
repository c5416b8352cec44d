import { fireEvent, screen } from 'expo-router/testing-library';

import { logOf } from '../support/documents';
import { launch, press, resumeAt, settle, TABLET } from '../support/launch';
import { STRETCH, TEE } from '../support/practiceDays';

const url = '/progress';
const expectText = (id, text) => expect(screen.getByTestId(id)).toHaveTextContent(text);

/** Leaves 310 points for the bars: 10 for each day. */
async function layOutChart() {
    fireEvent(screen.getByTestId('month-chart'), 'layout', { nativeEvent: { layout: { width: 341 } } });
    await settle();
}

const tapDay = (day) =>
    fireEvent(screen.getByTestId('month-chart-plot'), 'responderRelease', { nativeEvent: { locationX: day * 10 - 5 } });

test('acceptance 7, month comparison: 1,000 last month and 1,200 this month show +200 (+20%)', async () => {
    await launch({
        url,
        log: logOf({ '2026-12-07': { swings: 400 }, '2026-12-20': { swings: 600 }, '2027-01-05': { swings: 1200 } }),
    });
    expectText('month-total', '1,200');
    expectText('month-change', '+200 (+20%)');
    expectText('month-same-days', '+800 (+200%)');
    expect(screen.getByTestId('month-next')).toBeDisabled();

    await press('month-previous');
    expectText('month-name', 'December 2026');
    expectText('month-change', '+1,000 (—)');
    expect(screen.queryByTestId('month-same-days')).toBeNull();
});

test('acceptance 8, milestone date: the list shows the day on which the total first reached 1,000', async () => {
    await launch({
        url,
        log: logOf({ '2026-12-30': { swings: 990 }, '2027-01-02': { swings: 10 }, '2027-01-03': { swings: 240 } }),
    });
    await press('progress-all-time');
    expectText('all-time-total', '1,240');
    expectText('milestone-1000', /Jan 2, 2027/);
    expectText('milestone-5000', /Not yet/);
    expect(screen.getByText('3,760 to the next milestone')).toBeVisible();
    expect(screen.getByText('Totals show practice, not skill.')).toBeVisible();
});

test('undoing the swings that reached a milestone takes its date away', async () => {
    await launch({ url, log: logOf({ '2027-01-06': { swings: 990 }, '2027-01-07': { swings: 10 } }) });
    await press('progress-all-time');
    expectText('milestone-1000', /Jan 7, 2027/);
    expectText('run-current', '2');
    for (const id of ['tab-today', 'undo', 'tab-progress']) await press(id);
    expectText('milestone-1000', /Not yet/);
    expectText('run-current', '1');
});

test('a long list of milestones is shown in full', async () => {
    await launch({ url, log: logOf({ '2026-10-01': { swings: 100_000 }, '2026-11-01': { swings: 100_000 } }) });
    await press('progress-all-time');
    expect(screen.getAllByTestId(/^milestone-/)).toHaveLength(8);
    expectText('milestone-1000', /Oct 1, 2026/);
});

test('a log begun on June 27 averages over its four practice days', async () => {
    const days = Object.fromEntries([27, 28, 29, 30].map((day) => [`2026-06-${day}`, { swings: 100 }]));
    await launch({ url, now: '2026-06-30T21:00:00', log: logOf(days) });
    expectText('month-total', '400');
    expectText('month-average', /^Per practice day\s?100\s?swings$/);

    await resumeAt('2026-07-01T07:00:00');
    expectText('month-name', 'July 2026');
    expectText('month-change', '−400 (−100%)');
});

test('the chart marks the days whose goal was met, and a tap or an arrow gives a day its figure', async () => {
    await launch({
        url,
        log: logOf({ '2027-01-02': { swings: 100 }, '2027-01-03': { rest: true }, '2027-01-05': { swings: 120, goal: 200 } }),
    });
    await layOutChart();
    expect(screen.getAllByTestId('bar-goal-met')).toHaveLength(1);
    tapDay(5);
    expectText('bar-readout', /Tue, Jan 5\s?120 of 200/);
    tapDay(2);
    expectText('bar-readout', /Sat, Jan 2 · Goal met\s?100 of 100/);
    await press('bar-next');
    expectText('bar-readout', /Sun, Jan 3\s?Rest day/);
    tapDay(20);
    expectText('bar-readout', /Thu, Jan 7\s?No swings/);
    expect(screen.getByTestId('bar-next')).toBeDisabled();
});

test('drill totals keep their units, for the month and for all time, in Japanese on a tablet', async () => {
    const drills = [
        { drillId: TEE.id, amount: 50 },
        { drillId: STRETCH.id, amount: 7.5 },
    ];
    const log = logOf(
        { '2026-12-05': { drills }, '2027-01-05': { drills } },
        { drills: [TEE, STRETCH], settings: { language: 'ja' } }
    );
    await launch({ url, log, size: TABLET });
    expect(screen.getAllByTestId('drill-total')[1]).toHaveTextContent(/Stretching\s?7.5\s?分/);
    await press('progress-all-time');
    expect(screen.getAllByTestId('drill-total')[0]).toHaveTextContent(/Tee work\s?100\s?球/);
});

test('an empty month leads to Today', async () => {
    const app = await launch({ url });
    expect(screen.getByText('No swings logged in January.')).toBeVisible();
    await press(screen.getByText('Log swings'));
    expect(app.pathname()).toBe('/');
});
