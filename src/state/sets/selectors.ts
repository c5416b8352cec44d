import { createSelector } from '@reduxjs/toolkit';

import type { PracticeSet } from '../../domain/records';
import { hasRoomForSet, inSetOrder } from '../../domain/sets';
import { selectIsPremium } from '../premium/selectors';
import type { RootState } from '../types';

export const selectSets = createSelector((state: RootState) => state.log.practiceSets, inSetOrder);

export const selectSet = (state: RootState, id: unknown): PracticeSet | undefined => selectSets(state).find((set) => set.id === id);

export const selectHasRoomForSet = (state: RootState): boolean => hasRoomForSet(selectSets(state).length, selectIsPremium(state));
