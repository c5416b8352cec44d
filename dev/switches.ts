import { getLinkingURL } from 'expo-linking';

import type { PurchaseOutcome } from '../src/services/billing';

export interface Switches {
    sample?: 'season' | 'year' | 'decade';
    /** Varies the sample. */
    seed?: string;
    premium?: 'active' | 'lapsed';
    purchase?: PurchaseOutcome;
    /** Every billing call fails. */
    store?: 'offline';
    /** No mail service, as in a release without an endpoint. */
    mail?: 'none';
    notifications?: 'denied';
    ads?: 'fail';
    storage?: 'fail';
}

/** The query of the address that opened the app. */
export function readSwitches(): Switches {
    const url = getLinkingURL();
    // Not expo-linking's `parse`, which decodes twice and throws on a value that holds a percent sign.
    return url ? Object.fromEntries(new URL(url).searchParams) : {};
}
