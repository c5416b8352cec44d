import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { createProviders } from './createProviders';
import { watchBrowserBack } from './hooks/backHandlers';
import { routes } from './routes';
import type { Services } from './services';

export function createApp(services: Services): ComponentType {
    void preventAutoHideAsync();
    watchBrowserBack();
    const Providers = createProviders(services);

    return function App() {
        return (
            <Providers>
                <ExpoRoot context={routes} />
            </Providers>
        );
    };
}
