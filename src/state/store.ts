import { type Action, configureStore, createListenerMiddleware, type Store, type UnsubscribeListener } from '@reduxjs/toolkit';

import { createDocumentStore } from '../db/documentStore';
import { createSaveQueue } from '../db/saveQueue';
import { blankDocument } from '../domain/document';
import type { Services } from '../services';
import { signInReducer } from './account/slice';
import { saveAbandoned } from './log/actions';
import { logReducer } from './log/reducer';
import { watchEntitlement } from './premium/listener';
import { premiumReducer } from './premium/slice';
import { syncReminders } from './reminders/listener';
import { remindersReducer } from './reminders/slice';
import { runtimeReducer } from './runtime/slice';
import { reportEvents } from './telemetry/listener';
import type { AppDispatch, RootState, ThunkExtra } from './types';

type AddListener = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type AppStore = { dispatch: AddListener & AppDispatch } & Store<RootState>;

export function createAppStore(services: Services): AppStore {
    const blank = blankDocument(services.device.language());
    const documentStore = createDocumentStore(services.storage, blank, services.device.uuid);
    const saveQueue = createSaveQueue(documentStore, (onDisk) => store.dispatch(saveAbandoned(onDisk)));
    const extra: ThunkExtra = { services, documentStore, saveQueue };

    const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
    for (const register of [syncReminders, watchEntitlement, reportEvents]) register(listeners.startListening);

    const store: AppStore = configureStore({
        reducer: {
            log: logReducer,
            runtime: runtimeReducer,
            premium: premiumReducer,
            signIn: signInReducer,
            reminders: remindersReducer,
        },
        preloadedState: { log: blank },
        // Both checks walk every record on every action, which takes most of a second at ten years.
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false }).prepend(
                listeners.middleware
            ),
        devTools: false,
    });
    return store;
}
