import { daysOf, pagesOf, swingsInMonth, swingsOn } from './days';
import type { Months } from './document';
import type { DateKey } from './records';

export interface Milestone {
    threshold: number;
    reachedOn: DateKey | null;
}

const EARLY_THRESHOLDS = [1000, 5000, 10_000, 25_000, 50_000];
const LATER_INTERVAL = 100_000;

export function nextThreshold(total: number): number {
    return EARLY_THRESHOLDS.find((threshold) => threshold > total) ?? (Math.floor(total / LATER_INTERVAL) + 1) * LATER_INTERVAL;
}

/** The highest threshold passed on the way from one total to another. */
export function thresholdCrossed(before: number, after: number): number | null {
    const next = nextThreshold(before);
    return next > after ? null : (thresholdCrossed(next, after) ?? next);
}

/** Every milestone reached, lowest first, then the next one. */
export function milestonesOf(months: Months): Milestone[] {
    const reached: Milestone[] = [];
    let total = 0;
    let threshold = nextThreshold(0);
    for (const page of pagesOf(months)) {
        if (total + swingsInMonth(page) < threshold) {
            total += swingsInMonth(page);
            continue;
        }
        for (const day of daysOf(page)) {
            total += swingsOn(day);
            for (; threshold <= total; threshold = nextThreshold(threshold)) reached.push({ threshold, reachedOn: day.date });
        }
    }
    return [...reached, { threshold, reachedOn: null }];
}
