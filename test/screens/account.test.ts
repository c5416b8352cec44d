import { screen } from 'expo-router/testing-library';

import { launch, press, resumeAt, settle, type } from '../support/launch';
import { createTestServices, readDocument } from '../support/services';

let app;

const lastCode = () => app.services.mail.sendSignInCode.mock.lastCall[0].code;
const wrongCode = () => (lastCode() === '000000' ? '000001' : '000000');
const installation = async () => (await readDocument(app.services.storage)).installation;

async function subscribe(services) {
    app = await launch({ url: '/settings', services });
    await press('get-premium');
    await press('subscribe');
}

async function askForCode(address = 'Player@Example.com ') {
    await type('email-input', address);
    await press('send-code');
}

async function enterCode(code) {
    await type('code-input', code);
    await press('verify-code');
    await settle();
}

test('after signing in, the purchase carries on by itself under the new account', async () => {
    await subscribe();
    await askForCode();
    expect(screen.queryByText(new RegExp(lastCode()))).toBeNull();
    await enterCode(lastCode());
    expect(app.pathname()).toBe('/settings');
    const { account, entitlement } = await installation();
    expect(account.email).toBe('player@example.com');
    expect(entitlement).toMatchObject({ premium: true, productId: 'yearly', appUserId: account.appUserId });
});

test('backing out of sign-in buys nothing, then or at a later sign-in', async () => {
    await subscribe();
    await askForCode();
    await press('back');
    await press('paywall-restore');
    await enterCode(lastCode());
    expect(screen.getByTestId('store-message')).toHaveTextContent(/No subscription to restore/);
    expect((await installation()).entitlement.premium).toBe(false);
});

test('a bad address and a failed mail are explained, and the address is kept', async () => {
    await subscribe();
    await askForCode('player@');
    expect(screen.getByText('Enter an address like name@example.com.')).toBeVisible();
    app.services.mail.sendSignInCode.mockRejectedValueOnce(new Error('Offline'));
    await askForCode('player@example.com');
    expect(screen.getByText(/The code could not be sent/)).toBeVisible();
    await press('send-code');
    expect(screen.getByText(/A code was sent to player@example.com/)).toBeVisible();
});

test('short, wrong, sixth-try and expired codes are each refused with their cause', async () => {
    await subscribe();
    await askForCode();
    await enterCode('123');
    expect(screen.getByText('Enter the 6 digits from the e-mail.')).toBeVisible();
    await enterCode(wrongCode());
    expect(screen.getByText('That code is wrong. Tries left: 4.')).toBeVisible();
    for (let tries = 1; tries < 5; tries++) await press('verify-code');
    await enterCode(lastCode());
    expect(screen.getByText('Too many wrong tries. Send a new code.')).toBeVisible();

    expect(screen.getByTestId('resend-code')).toBeDisabled();
    await settle(30_000);
    await press('resend-code');
    expect(screen.getByTestId('resend-code')).toBeDisabled();
    await resumeAt(Date.now() + 600_000);
    await enterCode(lastCode());
    expect(screen.getByText('That code has expired. Send a new one.')).toBeVisible();
    expect((await installation()).account).toBeNull();
});

test('without a mail service the account is device-only: no address, and no claim to be verified', async () => {
    await subscribe(createTestServices({ mail: null }));
    expect(screen.queryByTestId('email-input')).toBeNull();
    await press('device-sign-in');
    await settle();
    expect(await installation()).toMatchObject({ account: { email: null }, entitlement: { premium: true } });
    await press('open-account');
    expect(screen.getByText('This device only')).toBeVisible();
    expect(screen.queryByText(/verified/i)).toBeNull();
});

test('signing out and deleting both ask first, and leave Premium alone', async () => {
    await subscribe();
    await askForCode();
    await enterCode(lastCode());
    for (const way of ['sign-out', 'delete-account']) {
        await press('open-account');
        await press(way);
        expect(screen.getByText(/Your records stay on this device. A subscription is not canceled/)).toBeOnTheScreen();
        await press('confirm-accept');
        await settle(1000);
        expect(screen.getByText('Not signed in')).toBeVisible();
    }
    expect(await installation()).toMatchObject({ account: null, entitlement: { premium: true } });
});
