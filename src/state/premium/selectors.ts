import { isPremiumAt } from '../../domain/entitlement';
import type { RootState } from '../types';

export const selectIsPremium = (state: RootState): boolean => isPremiumAt(state.log.installation.entitlement, state.runtime.now);
