import { afterStoreAnswer, type Entitlement, isCacheStale } from '../../domain/entitlement';
import { commitQuietly } from '../log/thunks';
import { installationChanged } from '../preferences/slice';
import { readClock } from '../runtime/thunks';
import type { AppThunk } from '../types';
import { selectAwaitedPurchase, selectCachedEntitlement, selectEntitlement, selectIsPremium } from './selectors';
import { purchaseEnded, type PurchaseResult, storeAnswered } from './slice';

/** `unfinished` is a store out of reach or a dismissed password prompt: on iOS both arrive with the same error code. */
export type RestoreResult = 'restored' | 'nothingToRestore' | 'unfinished';

/** The answer holds at once. If it cannot be cached, the next answer tries again. */
function adopt(answer: Entitlement): AppThunk {
    return (dispatch, getState) => {
        const entitlement = afterStoreAnswer(selectEntitlement(getState()), answer);
        dispatch(storeAnswered(entitlement));
        dispatch(readClock());
        if (isCacheStale(selectCachedEntitlement(getState()), entitlement)) {
            void dispatch(commitQuietly(installationChanged({ entitlement })));
        }
    };
}

/** Resolves false, having changed nothing, if the store cannot be reached. */
function askStore(question: 'getEntitlement' | 'restore'): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services }) => {
        const before = getState().premium.answer;
        const answer = await services.billing[question]().catch(() => null);
        // A slow "no" must not undo a purchase that was made while it was on its way.
        const isOvertaken = getState().premium.answer !== before;
        if (answer && (answer.premium || !isOvertaken)) dispatch(adopt(answer));
        return answer !== null;
    };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await dispatch(askStore('getEntitlement'));
    };
}

export function buyPremium(productId: string, appUserId: string): AppThunk<Promise<PurchaseResult>> {
    return async (dispatch, getState, { services }) => {
        let result: PurchaseResult = await services.billing.purchase(productId, appUserId);
        if (result === 'success') {
            await dispatch(refreshEntitlement());
            if (!selectIsPremium(getState())) result = 'unconfirmed';
        }
        dispatch(purchaseEnded(result));
        return result;
    };
}

export function restorePremium(): AppThunk<Promise<RestoreResult | PurchaseResult>> {
    return async (dispatch, getState) => {
        if (!(await dispatch(askStore('restore')))) return 'unfinished';
        return selectIsPremium(getState()) ? 'restored' : (selectAwaitedPurchase(getState()) ?? 'nothingToRestore');
    };
}
