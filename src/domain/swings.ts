import { LIMITS } from './limits';
import type { SwingEntry } from './records';

/** One tap or one batch, less whatever has been undone. */
export interface Addition {
    count: number;
    createdAt: string;
    batchId?: string;
}

export const TAP_COUNTS = [10, 20] as const;

export const swingTotal = (entries: readonly SwingEntry[]): number =>
    Math.max(
        0,
        entries.reduce((sum, { count }) => sum + count, 0)
    );

export const meetsGoal = (swings: number, goal: number): boolean => swings >= goal;

/** The smallest batch that meets the goal, which itself need not be a multiple of 10. */
export const batchToGoal = (swings: number, goal: number): number =>
    Math.max(0, Math.ceil((goal - swings) / LIMITS.swingStep)) * LIMITS.swingStep;

/** Any multiple of 10, positive or negative, as the entry counts that add up to it. */
export function entryCounts(total: number): number[] {
    const twenties = Array<number>(Math.floor(Math.abs(total) / 20)).fill(Math.sign(total) * 20);
    return total % 20 === 0 ? twenties : [...twenties, total % 20];
}

/** A day's additions that still count, oldest first. An undo cancels its own batch if it names one, else the newest addition. */
export function standingAdditions(entries: readonly SwingEntry[]): Addition[] {
    const standing: Addition[] = [];
    // A restored file may list an undo before its addition; the debt waits for it.
    let debt = 0;
    for (const { count, createdAt, batchId } of entries) {
        let batch = batchId === undefined ? undefined : standing.findLast((addition) => addition.batchId === batchId);
        if (count < 0) debt -= count;
        else if (batch) batch.count += count;
        else standing.push({ count, createdAt, batchId });

        for (batch ??= standing.at(-1); debt > 0 && batch; batch = standing.at(-1)) {
            const cancelled = Math.min(debt, batch.count);
            batch.count -= cancelled;
            debt -= cancelled;
            if (batch.count === 0) standing.splice(standing.lastIndexOf(batch), 1);
        }
    }
    return standing;
}
