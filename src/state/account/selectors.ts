import type { Account } from '../../domain/entitlement';
import type { Challenge } from '../../domain/signIn';
import type { RootState } from '../types';

/** Signed in or not. */
export const selectStoredAccount = (state: RootState): Account | null => state.log.installation.account;

export function selectAccount(state: RootState): Account | null {
    const account = selectStoredAccount(state);
    return account?.isSignedOut ? null : account;
}

export const selectChallenge = (state: RootState): Challenge | null => state.signIn.challenge;

/** What the address field starts with. */
export function selectLastAddress(state: RootState): string {
    const challenge = selectChallenge(state);
    return challenge && !challenge.isUsed ? challenge.email : (selectStoredAccount(state)?.email ?? '');
}
