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
        codeSent(signIn, { payload }: PayloadAction<Omit<Challenge, 'triesLeft' | 'isUsed'>>) {
            signIn.challenge = { ...payload, triesLeft: CODE_RULES.tries, isUsed: false };
        },
        codeRefused({ challenge }) {
            if (challenge?.triesLeft) challenge.triesLeft -= 1;
        },
        codeUsed({ challenge }) {
            if (challenge) challenge.isUsed = true;
        },
    },
});

export const { codeRefused, codeSent, codeUsed } = slice.actions;
export const signInReducer = slice.reducer;
