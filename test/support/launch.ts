import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { createTestServices, writeDocument } from './services';
import { createProviders } from '../../src/createProviders';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Lets saves, effects and short animations finish. */
export const settle = (milliseconds = 200) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

function setSize(size) {
    const metrics = { scale: 2, fontScale: 1, ...size };
    Dimensions.set({ window: metrics, screen: metrics });
}

export async function resize(size) {
    act(() => setSize(size));
    await settle();
}

/** Starts the whole app under fake timers. Pass the returned `services` again to relaunch on the same device. */
export async function launch({
    url = '/',
    now = '2027-01-07T19:00:00',
    size = PHONE,
    log = undefined,
    services = createTestServices(),
} = {}) {
    jest.useFakeTimers({ now: new Date(now) });
    setSize(size);
    AppState.addEventListener.mockClear();
    if (log) await writeDocument(services.storage, log);
    const app = renderRouter('./app', { initialUrl: url, wrapper: createProviders(services) });
    await settle();
    await settle();

    async function relaunch(options = {}) {
        app.unmount();
        return launch({ now: Date.now(), services, ...options });
    }
    return { services, relaunch, pathname: () => app.getPathname() };
}

/** Presses an element, or the one with this test id. */
export async function press(target) {
    fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : target);
    await settle();
}

export async function pressEach(...ids) {
    for (const id of ids) await press(id);
}

export async function type(target, text) {
    fireEvent.changeText(typeof target === 'string' ? screen.getByTestId(target) : target, text);
    await settle();
}

/** Comes back to the foreground at this moment, no timer having run meanwhile. */
export async function resumeAt(moment) {
    jest.setSystemTime(new Date(moment));
    act(() =>
        AppState.addEventListener.mock.calls.filter(([event]) => event === 'change').forEach(([, listener]) => listener('active'))
    );
    await settle();
}
