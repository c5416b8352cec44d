import { createSelector } from '@reduxjs/toolkit';

import { recentFirst } from '../../domain/drills';
import type { DateKey, Drill, DrillEntry } from '../../domain/records';
import { selectDay, selectMonths } from '../log/selectors';
import type { RootState } from '../types';

export const selectDrills = (state: RootState): Drill[] => state.log.drills;

export const selectDrillsById = createSelector(
    selectDrills,
    (drills): ReadonlyMap<string, Drill> => new Map(drills.map((drill) => [drill.id, drill]))
);

export const selectDrillUses = createSelector(selectDrills, selectMonths, recentFirst);

const NO_ENTRIES: readonly DrillEntry[] = [];

/** Every day without drills gives the same list, so a day's first swing draws none of this again. */
export function selectDrillEntriesOn(state: RootState, date: DateKey): readonly DrillEntry[] {
    const { drillEntries } = selectDay(state, date);
    return drillEntries.length > 0 ? drillEntries : NO_ENTRIES;
}
