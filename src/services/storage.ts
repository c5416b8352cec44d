export interface KeyValueStorage {
    /** Resolves once this app instance is the only writer. Calls `onWaiting` first if another holds the log. */
    claim(onWaiting: () => void): Promise<void>;
    keys(): Promise<readonly string[]>;
    /** Values in the order of their keys; null for an absent key. */
    read(keys: string[]): Promise<(string | null)[]>;
    /** Not atomic across entries. */
    write(entries: [key: string, value: string][]): Promise<void>;
    remove(keys: string[]): Promise<void>;
}
