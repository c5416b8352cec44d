import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Challenge, CODE_RULES } from '../../domain/signIn';

export interface SignInState {
    /** Never stored: a code dies with the app. */
    challenge: Challenge | null;
}

const slice = createSlice({
    name: 'signIn',
    initialState: (): SignInState => ({ challenge: null }),
    reducers: {
        codeSent(signIn, { payload }: PayloadAction<Omit<Challenge, 'triesLeft'>>) {
            signIn.challenge = { ...payload, triesLeft: CODE_RULES.tries };
        },
        codeRefused({ challenge }) {
            if (challenge?.triesLeft) challenge.triesLeft -= 1;
        },
        codeRetired(signIn) {
            signIn.challenge = null;
        },
    },
});

export const { codeRefused, codeRetired, codeSent } = slice.actions;
export const signInReducer = slice.reducer;
