import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '../../domain/entitlement';
import type { PurchaseOutcome } from '../../services/billing';

export interface PremiumState {
    /** The store's latest answer. It is held apart from the cached one, so that a failed save cannot take it back. */
    answer: Entitlement | null;
}

/** `unconfirmed` is a purchase that the store took and does not list yet. */
export type PurchaseResult = PurchaseOutcome | 'unconfirmed';

export const purchaseEnded = createAction<PurchaseResult>('premium/purchaseEnded');

const slice = createSlice({
    name: 'premium',
    initialState: (): PremiumState => ({ answer: null }),
    reducers: {
        storeAnswered(premium, { payload }: PayloadAction<Entitlement>) {
            premium.answer = payload;
        },
    },
});

export const { storeAnswered } = slice.actions;
export const premiumReducer = slice.reducer;
