import { toTenths } from './change';
import type { DayLog } from './document';
import type { Drill } from './records';

export interface DrillTotal {
    drill: Drill;
    amount: number;
}

/** Tenths of its unit, by drill id. */
export type DrillTally = ReadonlyMap<string, number>;

export function tallyDrills(days: readonly DayLog[]): DrillTally {
    const tally = new Map<string, number>();
    for (const day of days) {
        for (const { drillId, amount } of day.drillEntries) tally.set(drillId, (tally.get(drillId) ?? 0) + toTenths(amount));
    }
    return tally;
}

/** The drills that were done, in the player's own order: amounts in different units cannot be ranked. */
export function drillTotals(drills: readonly Drill[], tallies: readonly DrillTally[]): DrillTotal[] {
    return drills
        .map((drill) => ({ drill, amount: tallies.reduce((sum, tally) => sum + (tally.get(drill.id) ?? 0), 0) / 10 }))
        .filter(({ amount }) => amount > 0);
}
