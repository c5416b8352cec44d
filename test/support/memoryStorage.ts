const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/**
 * Storage as a phone has it: values pass through UTF-8, a batch lands entry by entry, and a value over 2 MB cannot be read.
 * `beforeStep` and `afterStep` may throw, to fail a write or a removal at any point.
 */
export function createMemoryStorage(initial = {}) {
    const values = new Map<string, string>(Object.entries(initial));
    const step = (kind, key, change) => {
        storage.beforeStep(kind, key);
        change();
        storage.afterStep(kind, key);
    };
    const storage = {
        values,
        isFull: false,
        beforeStep: (_kind, _key) => {},
        afterStep: (_kind, _key) => {},
        claim: async () => {},
        keys: async () => [...values.keys()],
        read: async (keys) =>
            keys.map((key) => {
                if (Buffer.byteLength(values.get(key) ?? '') > ANDROID_READ_LIMIT) throw new Error('Row too big');
                return values.get(key) ?? null;
            }),
        async write(entries) {
            if (storage.isFull) throw new Error('Disk full');
            for (const [key, value] of entries) step('write', key, () => values.set(key, Buffer.from(value).toString()));
        },
        async remove(keys) {
            for (const key of keys) step('remove', key, () => values.delete(key));
        },
    };
    return storage;
}

/** Makes reads of one page wait until the returned function is called. */
export function holdPage(storage, name) {
    const { read } = storage;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    storage.read = (keys) => (keys.some((key) => key.includes(`/${name}/`)) ? released.then(() => read(keys)) : read(keys));
    return release;
}
