import { type CodeVerdict, drawCode, judgeCode, secondsUntilResend, signedInAccount } from '../../domain/signIn';
import { commit } from '../log/thunks';
import { selectLanguage } from '../preferences/selectors';
import { installationChanged } from '../preferences/slice';
import type { AppThunk, SavingThunk } from '../types';
import { selectAccount, selectChallenge, selectStoredAccount } from './selectors';
import { codeRefused, codeSent, codeUsed } from './slice';

function signIn(email: string | null): SavingThunk {
    return (dispatch, getState, { services }) => {
        const account = signedInAccount(selectStoredAccount(getState()), email, services.device.uuid);
        return dispatch(commit(installationChanged({ account })));
    };
}

export const signInOnDevice = (): SavingThunk => signIn(null);

/** Resolves true when a code is on its way. One sent to this address moments ago stands, and no other is mailed. */
export function sendCode(email: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services: { device, mail } }) => {
        if (!mail) return false;
        const challenge = selectChallenge(getState());
        if (challenge?.email === email && !challenge.isUsed && secondsUntilResend(challenge, Date.now()) > 0) return true;
        const code = drawCode(device.randomUint32);
        try {
            await mail.sendSignInCode({ to: email, code, language: selectLanguage(getState()) });
        } catch {
            return false;
        }
        dispatch(codeSent({ email, code, sentAt: Date.now() }));
        return true;
    };
}

/** After `unsaved` the code is still good, since it signed nobody in. */
export function signInWithCode(code: string): AppThunk<Promise<CodeVerdict | 'unsaved'>> {
    return async (dispatch, getState) => {
        const challenge = selectChallenge(getState());
        if (!challenge) return 'expired';
        const verdict = judgeCode(challenge, code, Date.now());
        if (verdict !== 'accepted') {
            dispatch(codeRefused());
            return verdict;
        }
        if (!(await dispatch(signIn(challenge.email)))) return 'unsaved';
        dispatch(codeUsed());
        return verdict;
    };
}

export function signOut(): SavingThunk {
    return (dispatch, getState) => {
        const account = selectAccount(getState());
        return dispatch(commit(installationChanged(account ? { account: { ...account, isSignedOut: true } } : {})));
    };
}

export const deleteAccount = (): SavingThunk => commit(installationChanged({ account: null }));
