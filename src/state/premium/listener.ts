import { endOf } from '../../domain/entitlement';
import { appResumed, clockRead } from '../runtime/slice';
import { readClock } from '../runtime/thunks';
import type { RootState, StartListening } from '../types';
import { selectEntitlement, selectIsPremium } from './selectors';
import { purchaseEnded } from './slice';
import { refreshEntitlement } from './thunks';

// The clock is read at least twice a minute, so only the last minute needs a timer. One set a year ahead would overflow.
const LAST_STRETCH_MS = 60_000;
const APPROVAL_CHECK_MS = 15_000;
const APPROVAL_CHECKS = 40;

const timeLeft = (state: RootState): number => endOf(selectEntitlement(state)) - state.runtime.now;

export function watchEntitlement(startListening: StartListening): void {
    // The store announces neither a refund nor a renewal, so it is asked on every return and when the paid period runs out.
    startListening({
        predicate: (action, state, before) =>
            appResumed.match(action) || (clockRead.match(action) && selectIsPremium(before) && !selectIsPremium(state)),
        effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
    });

    startListening({
        predicate: (action, state) => clockRead.match(action) && selectIsPremium(state) && timeLeft(state) <= LAST_STRETCH_MS,
        async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
            cancelActiveListeners();
            await delay(timeLeft(getState()));
            dispatch(readClock());
        },
    });

    // A parent may approve from another phone while this one stays open.
    startListening({
        predicate: (action) => purchaseEnded.match(action) && ['pending', 'unconfirmed'].includes(action.payload),
        async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
            cancelActiveListeners();
            for (let check = 0; check < APPROVAL_CHECKS && !selectIsPremium(getState()); check++) {
                await delay(APPROVAL_CHECK_MS);
                await dispatch(refreshEntitlement());
            }
        },
    });
}
