import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '../src/services/storage';

const WRITER_LOCK = 'hitofuri-writer';

const phoneStorage: KeyValueStorage = {
    // A phone runs one instance of an app.
    claim: () => Promise.resolve(),
    keys: () => AsyncStorage.getAllKeys(),
    async read(wanted) {
        const found = new Map(await AsyncStorage.multiGet(wanted));
        return wanted.map((key) => found.get(key) ?? null);
    },
    write: (entries) => AsyncStorage.multiSet(entries),
    remove: (unwanted) => AsyncStorage.multiRemove(unwanted),
};

/** Takes the lock, waiting for another tab if need be, and holds it until this tab closes. */
function holdWriterLock(onWaiting: () => void): Promise<void> {
    return new Promise((resolve, reject) => {
        const hold = (): Promise<never> => new Promise(() => resolve());
        navigator.locks
            .request(WRITER_LOCK, { ifAvailable: true }, (lock) => {
                if (lock) return hold();
                onWaiting();
                return navigator.locks.request(WRITER_LOCK, hold);
            })
            .catch(reject);
    });
}

/** Closing a tab aborts its transaction, so during a write the browser is told to ask first. */
function guardUnload(write: Promise<void>): Promise<void> {
    const askFirst = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', askFirst);
    return write.finally(() => removeEventListener('beforeunload', askFirst));
}

// In a browser AsyncStorage is localStorage, whose 5 MB holds about two years.
function createBrowserStorage(): KeyValueStorage {
    const table = createStore('hitofuri', 'log');
    let claimed: Promise<void> | undefined;
    return {
        claim: (onWaiting) => (claimed ??= holdWriterLock(onWaiting)),
        keys: () => keys<string>(table),
        read: async (wanted) => (await getMany<string | undefined>(wanted, table)).map((value) => value ?? null),
        write: (entries) => guardUnload(setMany(entries, table)),
        remove: (unwanted) => delMany(unwanted, table),
    };
}

export const createStorage = (): KeyValueStorage => (Platform.OS === 'web' ? createBrowserStorage() : phoneStorage);
