import { byId } from './browser';

const ADDRESS = 'player@example.com';

/** Returns the code, which the mail stand-in prints to the browser's console. */
export async function askForCode(page) {
    await byId(page, 'email-input').fill(ADDRESS);
    const [mail] = await Promise.all([
        page.waitForEvent('console', (message) => message.text().startsWith('[mail]')),
        byId(page, 'send-code').click(),
    ]);
    return mail.text().slice(-6);
}

export async function enterCode(page, code) {
    await byId(page, 'code-input').fill(code);
    await byId(page, 'verify-code').click();
}

export async function signIn(page) {
    await enterCode(page, await askForCode(page));
    await byId(page, 'sign-in').waitFor({ state: 'detached' });
}
