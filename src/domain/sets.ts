import type { DayLog } from './document';
import type { DrillsById } from './drills';
import { LIMITS } from './limits';
import type { DrillEntry, PracticeSet, PracticeSetItem } from './records';
import { lengthOf } from './typedText';

/** One performance of a set. `amounts` follows the set's items; null is a part that was skipped. */
export interface SetRun {
    swings: number | null;
    amounts: (number | null)[];
}

export interface SetPractice {
    swings: number;
    drills: Pick<DrillEntry, 'drillId' | 'amount'>[];
}

export const hasRoomForSet = (setCount: number, isPremium: boolean): boolean => isPremium || setCount < LIMITS.freeSets;

export const inSetOrder = (sets: readonly PracticeSet[]): PracticeSet[] => [...sets].sort((a, b) => a.order - b.order);

export function withSetMoved(sets: readonly PracticeSet[], id: string, position: number): PracticeSet[] {
    const ordered = inSetOrder(sets).filter((set) => set.id !== id);
    ordered.splice(position, 0, ...sets.filter((set) => set.id === id));
    return ordered.map((set, order) => ({ ...set, order }));
}

/** The set's defaults, less its archived drills. */
export function usualRun({ swings, items }: PracticeSet, drills: DrillsById): SetRun {
    return {
        swings: swings || null,
        amounts: items.map(({ drillId, defaultAmount }) => (drills.get(drillId)?.archived ? null : defaultAmount)),
    };
}

export const isEmptyRun = ({ swings, amounts }: SetRun): boolean => [swings, ...amounts].every((amount) => amount === null);

export function practiceOf({ items }: PracticeSet, { swings, amounts }: SetRun): SetPractice {
    return {
        swings: swings ?? 0,
        drills: items.flatMap(({ drillId }, index) => (amounts[index] ? [{ drillId, amount: amounts[index] }] : [])),
    };
}

/** A skipped part stays in the set, with the default it had. */
export function withRunAsDefaults(set: PracticeSet, { swings, amounts }: SetRun): PracticeSet {
    const items = set.items.map((item, index) => ({ ...item, defaultAmount: amounts[index] ?? item.defaultAmount }));
    return { ...set, items, ...(swings !== null && { swings }) };
}

/** One item for each entry, so that logging the set repeats the day's drills. */
export const itemsOfDay = ({ drillEntries }: DayLog): PracticeSetItem[] =>
    drillEntries.map(({ drillId, amount }) => ({ drillId, defaultAmount: amount }));

/** The name gives way, so that the copy can be saved as it is offered. */
export function nameOfCopy(name: string, suffix: string): string {
    return [...name].slice(0, LIMITS.nameLength - lengthOf(suffix)).join('') + suffix;
}
