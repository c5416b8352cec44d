const TIMEOUT_MS = 15_000;

/** Rejects unless the server accepts the body in time. */
export type PostJson = (body: object) => Promise<void>;

/** Null where the publisher has set no address. One that is not HTTPS is a mistake in the build, and stops it at launch. */
export function openEndpoint(address: string | undefined): PostJson | null {
    if (!address) return null;
    if (!/^https:\/\/\S+$/i.test(address)) throw new Error(`An endpoint must be an https:// address, not "${address}"`);

    return async (body) => {
        // React Native's AbortSignal has no `timeout`.
        const request = new AbortController();
        const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
        try {
            const { ok, status } = await fetch(address, {
                method: 'POST',
                headers: { 'Content-Type': 'application/json' },
                body: JSON.stringify(body),
                credentials: 'omit',
                signal: request.signal,
            });
            if (!ok) throw new Error(`The endpoint answered ${status}`);
        } finally {
            clearTimeout(timer);
        }
    };
}
