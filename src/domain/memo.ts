/** Remembers a result for as long as its immutable argument lives, so only the month or day that changed is worked out again. */
export function memoByIdentity<Key extends object, Result>(compute: (key: Key) => Result): (key: Key) => Result {
    const results = new WeakMap<Key, Result>();
    return (key) => {
        if (!results.has(key)) results.set(key, compute(key));
        return results.get(key) as Result;
    };
}
