import { createSelector } from '@reduxjs/toolkit';

import { lastEntryOf, recentFirst } from '../../domain/drills';
import type { Drill, DrillEntry } from '../../domain/records';
import { selectMonths } from '../log/selectors';
import type { RootState } from '../types';

export const selectDrills = (state: RootState): Drill[] => state.log.drills;

export const selectDrillsById = createSelector(
    selectDrills,
    (drills): ReadonlyMap<string, Drill> => new Map(drills.map((drill) => [drill.id, drill]))
);

export const selectDrillUses = createSelector(selectDrills, selectMonths, recentFirst);

export function selectLastEntry(state: RootState, drillId: string | null): DrillEntry | undefined {
    return drillId === null ? undefined : lastEntryOf(selectMonths(state), drillId);
}
