import { type Entitlement, isPremiumAt } from '../../domain/entitlement';
import type { RootState } from '../types';

export const selectCachedEntitlement = (state: RootState): Entitlement => state.log.installation.entitlement;

/** The cache stands in until the store has answered. */
export const selectEntitlement = (state: RootState): Entitlement => state.premium.answer ?? selectCachedEntitlement(state);

export const selectIsPremium = (state: RootState): boolean => isPremiumAt(selectEntitlement(state), state.runtime.now);
