import { useRef, useState } from 'react';

import { useAppDispatch } from './store';
import { useDetour } from './useDetour';
import type { Account } from '../domain/entitlement';
import { selectAccount } from '../state/account/selectors';
import type { PurchaseResult } from '../state/premium/slice';
import { buyPremium, restorePremium, type RestoreResult } from '../state/premium/thunks';

export type CheckoutResult = PurchaseResult | RestoreResult;

type Errand = 'purchase' | 'restore';

export interface Checkout {
    /** What the store is being asked, if anything. */
    busyWith: Errand | null;
    purchase(productId: string): void;
    restore(): void;
}

/** Buying and restoring: one at a time, and signed in first. */
export function useCheckout(onResult: (result: CheckoutResult) => void): Checkout {
    const dispatch = useAppDispatch();
    const withAccount = useDetour(selectAccount, '/account');
    const [busyWith, setBusyWith] = useState<Errand | null>(null);
    // Two taps can arrive before the first has disabled the button.
    const isRunning = useRef(false);

    function run(errand: Errand, ask: (account: Account) => Promise<CheckoutResult>): void {
        withAccount(async (account) => {
            if (isRunning.current) return;
            isRunning.current = true;
            setBusyWith(errand);
            try {
                onResult(await ask(account));
            } finally {
                isRunning.current = false;
                setBusyWith(null);
            }
        });
    }

    return {
        busyWith,
        purchase: (productId) => run('purchase', ({ appUserId }) => dispatch(buyPremium(productId, appUserId))),
        restore: () => run('restore', () => dispatch(restorePremium())),
    };
}
