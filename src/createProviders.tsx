import type { ComponentType, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { AppFrame } from './components/shell';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services';
import { openLog } from './state/log/thunks';
import { createAppStore } from './state/store';

/** One launch of the app, less its router. The log starts loading at once, before React has drawn anything. */
export function createProviders(services: Services): ComponentType<{ children: ReactNode }> {
    const store = createAppStore(services);
    void store.dispatch(openLog());

    return function Providers({ children }) {
        return (
            <ServicesContext value={services}>
                <Provider store={store}>
                    <AppFrame>{children}</AppFrame>
                </Provider>
            </ServicesContext>
        );
    };
}
