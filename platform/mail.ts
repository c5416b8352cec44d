import { openEndpoint } from './endpoint';
import type { Mail } from '../src/services/mail';

/** Null without an endpoint, which makes accounts device-only. */
export function createMail(endpoint?: string): Mail | null {
    const post = openEndpoint(endpoint);
    return post && { sendSignInCode: post };
}
