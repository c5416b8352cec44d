import { createSelector } from '@reduxjs/toolkit';

import type { Drill } from '../../domain/records';
import type { RootState } from '../types';

export const selectDrills = (state: RootState): Drill[] => state.log.drills;

export const selectDrillsById = createSelector(
    selectDrills,
    (drills): ReadonlyMap<string, Drill> => new Map(drills.map((drill) => [drill.id, drill]))
);
