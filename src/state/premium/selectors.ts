import { type Entitlement, isPremiumAt } from '../../domain/entitlement';
import type { RootState } from '../types';
import type { PremiumState } from './slice';

export const selectCachedEntitlement = (state: RootState): Entitlement => state.log.installation.entitlement;

/** The cache stands in until the store has answered. */
export const selectEntitlement = (state: RootState): Entitlement => state.premium.answer ?? selectCachedEntitlement(state);

export const selectAwaitedPurchase = (state: RootState): PremiumState['awaited'] => state.premium.awaited;

export const selectIsPremium = (state: RootState): boolean => isPremiumAt(selectEntitlement(state), state.runtime.now);
