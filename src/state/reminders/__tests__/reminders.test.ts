import { logOf } from '../../../../test/support/documents';
import { createTestServices, openStore, writeDocument } from '../../../../test/support/services';
import { dayAt } from '../../../domain/days';
import { deleteSwings, logPractice, markRest, tapSwings, undoSwings } from '../../practice/thunks';
import { saveRecord } from '../../records/thunks';
import { readClock, resumeApp } from '../../runtime/thunks';
import { selectReminderObstacle } from '../slice';
import { switchReminder } from '../thunks';

const TODAY = '2027-01-07';
const TONIGHT = '2027-01-07 20:00';
const TOMORROW_NIGHT = '2027-01-08 20:00';

const recordOn = (date, list) =>
    saveRecord({ list, record: dayAt(logOf({ [date]: { journals: [{}], games: [{}] } }).months, date)[list][0] });

async function withReminder(days = {}) {
    jest.useFakeTimers({ now: new Date(`${TODAY}T18:00:00`) });
    const services = createTestServices();
    await writeDocument(services.storage, logOf(days, { settings: { reminderOn: true } }));
    const store = await openStore(services);
    async function run(...thunks) {
        thunks.forEach((thunk) => store.dispatch(thunk));
        await jest.advanceTimersByTimeAsync(0);
    }
    await run();
    return { ...services, run, obstacle: () => selectReminderObstacle(store.getState()) };
}

test.each([
    ['swings', tapSwings(10)],
    ['a drill', logPractice({ drills: [{ drillId: 'tee', amount: 50 }] })],
    ['a journal entry', recordOn(TODAY, 'journalEntries')],
    ['a game', recordOn(TODAY, 'games')],
    ['rest', markRest(TODAY, true)],
])("logging %s cancels today's reminder and no other", async (_kind, log) => {
    const { reminders, run } = await withReminder();
    const [first, ...later] = reminders.pending;
    await run(log);
    expect([first, later[0]]).toEqual([TONIGHT, TOMORROW_NIGHT]);
    expect(reminders.pending).toEqual(later);
    await run(resumeApp());
    expect(reminders.pending).toEqual(later);
});

test('a game dated yesterday cancels nothing', async () => {
    const { reminders, run } = await withReminder();
    await run(recordOn('2027-01-06', 'games'));
    expect(reminders.calls).toEqual(['scheduleDaily 20:00']);
});

test('twenty taps cost one call', async () => {
    const { reminders, run } = await withReminder();
    for (let tap = 0; tap < 20; tap++) await run(tapSwings(10));
    expect(reminders.calls).toEqual(['scheduleDaily 20:00', 'cancelToday']);
});

test.each([
    ['undone to zero', undoSwings()],
    ['deleted', deleteSwings(TODAY)],
])("the reminder returns when the day's only record is %s", async (_how, remove) => {
    const { reminders, run } = await withReminder({ [TODAY]: { swings: 10 } });
    expect(reminders.pending[0]).toBe(TOMORROW_NIGHT);
    await run(remove);
    expect(reminders.pending[0]).toBe(TONIGHT);
});

test('a record that fails to save cancels nothing', async () => {
    const { reminders, storage, run } = await withReminder();
    storage.isFull = true;
    await run(tapSwings(10), tapSwings(10));
    expect(reminders.pending[0]).toBe(TONIGHT);
});

test('a day logged ahead, in another time zone, is skipped', async () => {
    const { reminders } = await withReminder({ '2027-01-08': { swings: 10 } });
    expect(reminders.pending.slice(0, 2)).toEqual([TONIGHT, '2027-01-09 20:00']);
});

test('the days ahead are topped up at midnight', async () => {
    const { reminders, run } = await withReminder();
    jest.setSystemTime(new Date('2027-01-08T00:00:01'));
    await run(readClock());
    expect([reminders.pending[0], reminders.pending.length]).toEqual([TOMORROW_NIGHT, 60]);
});

test('switching off while a slow rebuild runs leaves nothing scheduled', async () => {
    const { reminders, run } = await withReminder();
    const { scheduleDaily } = reminders;
    reminders.scheduleDaily = (...request) =>
        new Promise((resolve) => setTimeout(resolve, 1000)).then(() => scheduleDaily(...request));
    await run(resumeApp());
    await run(switchReminder(false));
    await jest.advanceTimersByTimeAsync(1000);
    expect(reminders.pending).toEqual([]);
});

test('a failure to schedule is reported, and mended on the next resume', async () => {
    const { reminders, run, obstacle } = await withReminder();
    jest.spyOn(reminders, 'scheduleDaily').mockRejectedValueOnce(new Error('Too many alarms'));
    await run(resumeApp());
    expect(obstacle()).toBe('failed');
    await run(resumeApp());
    expect(obstacle()).toBeNull();
});
