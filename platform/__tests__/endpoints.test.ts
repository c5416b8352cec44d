import { Platform } from 'react-native';

import { createMail } from '../mail';
import { createTelemetry } from '../telemetry';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const ENDPOINT = 'https://publisher.example/hook';
const MAIL = { to: 'player@example.com', code: '042917', language: 'ja' };
const EVENT = { type: 'event', name: 'practice_logged', count: 1 };

const posted = () => fetch.mock.calls.map(([url, { method, body }]) => [method, url, JSON.parse(body)]);

beforeEach(() => {
    jest.useFakeTimers();
    global.fetch = jest.fn(async () => ({ ok: true, status: 204 }));
});

test.each(['http://publisher.example/hook', 'publisher.example/hook', 'https://'])('%s is refused as an endpoint', (address) => {
    expect(() => createMail(address)).toThrow('https://');
    expect(() => createTelemetry(address)).toThrow('https://');
});

test.each([undefined, ''])('with the endpoint %p there is no mail service and no report is sent', (address) => {
    expect(createMail(address)).toBeNull();
    createTelemetry(address).send(EVENT);
    expect(fetch).not.toHaveBeenCalled();
});

describe('mail', () => {
    test('posts the address, the code and the language', async () => {
        await createMail(ENDPOINT).sendSignInCode(MAIL);
        expect(posted()).toEqual([['POST', ENDPOINT, MAIL]]);
    });

    test('fails when the server refuses', async () => {
        fetch.mockResolvedValue({ ok: false, status: 429 });
        await expect(createMail(ENDPOINT).sendSignInCode(MAIL)).rejects.toThrow('429');
    });

    test('fails when the server never answers', async () => {
        fetch.mockImplementation(
            (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))))
        );
        const sending = createMail(ENDPOINT).sendSignInCode(MAIL);
        jest.advanceTimersByTime(15_000);
        await expect(sending).rejects.toThrow('Aborted');
    });
});

describe('telemetry', () => {
    test('posts an event as it is, and a crash with its build', () => {
        const crash = { type: 'crash', errorClass: 'TypeError', frames: [] };
        [EVENT, crash].forEach(createTelemetry(ENDPOINT).send);
        expect(posted()).toEqual([
            ['POST', ENDPOINT, EVENT],
            ['POST', ENDPOINT, { ...crash, platform: Platform.OS, appVersion: '1.2.3' }],
        ]);
    });

    test('drops a report that cannot be delivered', async () => {
        fetch.mockRejectedValue(new TypeError('Network request failed'));
        createTelemetry(ENDPOINT).send(EVENT);
        await jest.runAllTimersAsync();
        expect(fetch).toHaveBeenCalledTimes(1);
    });

    test('hears of an uncaught error, and passes it on to the handler that was there', () => {
        const [before, listener, error] = [jest.fn(), jest.fn(), new Error('Uncaught')];
        ErrorUtils.setGlobalHandler(before);
        createTelemetry(ENDPOINT).onUncaughtError(listener);
        ErrorUtils.getGlobalHandler()(error, true);
        expect(listener).toHaveBeenCalledWith(error);
        expect(before).toHaveBeenCalledWith(error, true);
    });
});
