import { logOf } from '../../../../test/support/documents';
import { createTestServices, openStore, writeDocument } from '../../../../test/support/services';
import { selectDay } from '../../log/selectors';
import { tapSwings } from '../../practice/thunks';
import { deleteRecord } from '../../records/thunks';
import { selectFocuses } from '../selectors';
import { markFocusDone } from '../thunks';

async function storeWithFocus() {
    jest.useFakeTimers({ now: new Date('2027-01-07T19:00:00') });
    const services = createTestServices();
    const journals = [{ id: 'entry', nextFocus: 'Stay back', remindNext: true }];
    await writeDocument(services.storage, logOf({ '2027-01-06': { journals } }));
    return openStore(services);
}

test('a tap on +10 leaves the focuses the very same array', async () => {
    const { dispatch, getState } = await storeWithFocus();
    const before = selectFocuses(getState(), '2027-01-07');
    expect(await dispatch(tapSwings(10))).toBe(true);
    expect(before).toHaveLength(1);
    expect(selectFocuses(getState(), '2027-01-07')).toBe(before);
});

test('undoing a tick does not bring back an entry that was deleted meanwhile', async () => {
    const { dispatch, getState } = await storeWithFocus();
    await dispatch(markFocusDone('entry', true));
    await dispatch(deleteRecord({ list: 'journalEntries', date: '2027-01-06', id: 'entry' }));
    expect(await dispatch(markFocusDone('entry', false))).toBe(false);
    expect(selectDay(getState(), '2027-01-06').journalEntries).toEqual([]);
});
