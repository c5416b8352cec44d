import { registerRootComponent } from 'expo';
import { render, screen } from 'expo-router/testing-library';

import { createStorage } from '../../platform/storage';
import { createDocumentStore } from '../../src/db/documentStore';
import { allTimeSwings } from '../../src/domain/days';
import { blankDocument } from '../../src/domain/document';
import { press, settle } from '../support/launch';

// Only the native side and Metro's runtime are replaced. Every service is the shipped one.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig: jest.requireActual('../../app.json').expo },
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('../../src/routes', () => ({ routes: jest.requireActual('expo-router/testing-library').getMockContext('./app') }));

test('the shipped entry mounts, and a tap reaches AsyncStorage', async () => {
    jest.useFakeTimers();
    jest.requireActual('../../index');
    const [[App]] = registerRootComponent.mock.calls;
    render(<App />);
    await settle();
    await settle();

    await press('add-20');
    expect(screen.getByTestId('swing-count')).toHaveTextContent('20');
    const stored = await createDocumentStore(createStorage(), blankDocument(), () => '').load();
    expect(allTimeSwings(stored.months)).toBe(20);

    await press('tab-settings');
    expect(screen.getByText(/1\.0\.0/)).toBeOnTheScreen();
});
