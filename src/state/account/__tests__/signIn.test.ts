import { logOf } from '../../../../test/support/documents';
import { createTestServices, openStore, readDocument, writeDocument } from '../../../../test/support/services';
import { selectIsPremium } from '../../premium/selectors';
import { selectAccount } from '../selectors';
import { deleteAccount, sendCode, signInWithCode, signOut } from '../thunks';

const ADDRESS = 'player@example.com';
let services, store;

const mails = () => services.mail.sendSignInCode.mock.calls.flat();
const lastCode = () => mails().at(-1).code;
const wrongCode = () => (lastCode() === '000000' ? '000001' : '000000');
const account = () => selectAccount(store.getState());
const enter = (code) => store.dispatch(signInWithCode(code));
const onDisk = () => [...services.storage.values.values()].join();

beforeEach(async () => {
    jest.useFakeTimers();
    services = createTestServices({ switches: { premium: 'active' } });
    let draw = 0;
    services.device.randomUint32 = () => (draw += 123_457);
    await writeDocument(services.storage, logOf({ '2027-01-05': { swings: 40 } }, { settings: { language: 'ja' } }));
    store = await openStore(services);
    await store.dispatch(sendCode(ADDRESS));
});

test('the code comes from the secure source, goes out by mail and is never stored', async () => {
    expect(mails()).toEqual([{ to: ADDRESS, code: '123457', language: 'ja' }]);
    expect(await enter('123457')).toBe('accepted');
    expect((await readDocument(services.storage)).installation.account).toEqual({ email: ADDRESS, appUserId: expect.any(String) });
    expect(onDisk()).not.toContain('"123457"');
});

test('a wrong code is refused, and the right one still works on the fifth try', async () => {
    for (let tries = 0; tries < 4; tries++) expect(await enter(wrongCode())).toBe('wrong');
    expect(account()).toBeNull();
    expect(await enter(lastCode())).toBe('accepted');
});

test('the right code is refused on the sixth try', async () => {
    for (let tries = 0; tries < 5; tries++) await enter(wrongCode());
    expect(await enter(lastCode())).toBe('locked');
    expect(account()).toBeNull();
});

test.each([
    [599_999, 'accepted'],
    [600_000, 'expired'],
])('after %i ms the code is %s', async (age, verdict) => {
    jest.advanceTimersByTime(age);
    expect(await enter(lastCode())).toBe(verdict);
});

test('a code cannot be used twice', async () => {
    await enter(lastCode());
    await store.dispatch(signOut());
    expect(await enter(lastCode())).toBe('expired');
    expect(account()).toBeNull();
});

test('a second code is mailed only after 30 seconds, and replaces the first', async () => {
    jest.advanceTimersByTime(29_999);
    await store.dispatch(sendCode(ADDRESS));
    expect(mails()).toHaveLength(1);
    jest.advanceTimersByTime(1);
    await store.dispatch(sendCode(ADDRESS));
    expect(await enter(mails()[0].code)).toBe('wrong');
    expect(await enter(mails()[1].code)).toBe('accepted');
});

test('a code that could not be mailed is no good, and the earlier one stands', async () => {
    services.mail.sendSignInCode.mockRejectedValueOnce(new Error('Offline'));
    expect(await store.dispatch(sendCode('other@example.com'))).toBe(false);
    expect(await enter(mails()[1].code)).toBe('wrong');
    await enter(mails()[0].code);
    expect(account().email).toBe(ADDRESS);
});

test('a failed save does not use up the code', async () => {
    services.storage.isFull = true;
    expect(await enter(lastCode())).toBe('unsaved');
    expect(account()).toBeNull();
    services.storage.isFull = false;
    expect(await enter(lastCode())).toBe('accepted');
});

test.each([
    [ADDRESS, true],
    ['other@example.com', false],
])('after signing out, signing in as %s keeps the id: %p', async (address, isSameId) => {
    await enter(lastCode());
    const { appUserId } = account();
    await store.dispatch(signOut());
    await store.dispatch(sendCode(address));
    await enter(lastCode());
    expect(account().appUserId === appUserId).toBe(isSameId);
});

test('deleting the account erases the address, and leaves the records and Premium', async () => {
    const { months } = store.getState().log;
    await enter(lastCode());
    await store.dispatch(deleteAccount());
    expect(onDisk()).not.toContain(ADDRESS);
    expect((await readDocument(services.storage)).months).toEqual(months);
    expect(selectIsPremium(store.getState())).toBe(true);
});
