import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '../../domain/entitlement';
import type { PurchaseOutcome } from '../../services/billing';

export interface PremiumState {
    /** The store's latest answer. It is held apart from the cached one, so that a failed save cannot take it back. */
    answer: Entitlement | null;
    /** A purchase of this launch that has yet to become Premium. */
    awaited: 'pending' | 'unconfirmed' | null;
}

/** `unconfirmed` is a purchase that the store took and does not list yet. */
export type PurchaseResult = PurchaseOutcome | 'unconfirmed';

const slice = createSlice({
    name: 'premium',
    initialState: (): PremiumState => ({ answer: null, awaited: null }),
    reducers: {
        storeAnswered(premium, { payload }: PayloadAction<Entitlement>) {
            premium.answer = payload;
            if (payload.premium) premium.awaited = null;
        },
        purchaseEnded(premium, { payload }: PayloadAction<PurchaseResult>) {
            if (payload === 'pending' || payload === 'unconfirmed') premium.awaited = payload;
        },
    },
});

export const { purchaseEnded, storeAnswered } = slice.actions;
export const premiumReducer = slice.reducer;
