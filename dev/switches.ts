import { getLinkingURL, parse } from 'expo-linking';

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
    return (url && parse(url).queryParams) || {};
}
