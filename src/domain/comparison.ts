import { averageInThousandths, type BattingLine } from './batting';
import { addDays, type Period } from './dates';
import type { LogDocument } from './document';
import { type PeriodSummary, summarisePeriod, swingsOver } from './periodSummary';
import type { DateKey, Drill } from './records';

/** A change runs from the baseline to the subject. */
export interface Pair<Value> {
    subject: Value;
    baseline: Value;
}

export interface Comparison extends Pair<PeriodSummary> {
    /** Every drill that was done in either period. */
    drills: (Pair<number> & { drill: Drill })[];
}

export interface RunningTotals extends Pair<number[]> {
    /** How many days into its period each total stands, from 0. */
    days: number[];
}

export const SIDES = ['subject', 'baseline'] as const;

const MOST_STEPS = 36;

export function comparePeriods(log: LogDocument, periods: Pair<Period>, today: DateKey): Comparison {
    const subject = summarisePeriod(log, periods.subject, today);
    const baseline = summarisePeriod(log, periods.baseline, today);
    const amountIn = ({ drills }: PeriodSummary, drill: Drill): number =>
        drills.find((total) => total.drill === drill)?.amount ?? 0;
    const drills = log.drills
        .map((drill) => ({ drill, subject: amountIn(subject, drill), baseline: amountIn(baseline, drill) }))
        .filter((amounts) => amounts.subject > 0 || amounts.baseline > 0);
    return { subject, baseline, drills };
}

/** Both periods from a common start. The shorter one reaches its total at the step nearest its end. */
export function runningTotals({ subject, baseline }: Pair<PeriodSummary>): RunningTotals {
    const longest = Math.max(subject.calendarDays, baseline.calendarDays);
    const steps = Math.min(longest, MOST_STEPS);
    const days = Array.from({ length: steps + 1 }, (_, step) => Math.round((step * longest) / steps));
    const totalsOf = ({ period, calendarDays, swingDays, swings }: PeriodSummary): number[] => {
        const lastStep = Math.max(1, Math.round((calendarDays * steps) / longest));
        const totalBefore = (firstUncounted: DateKey): number => swingsOver(swingDays.filter(({ date }) => date < firstUncounted));
        return [...days.slice(0, lastStep).map((day) => totalBefore(addDays(period.start, day))), swings];
    };
    return { days, subject: totalsOf(subject), baseline: totalsOf(baseline) };
}

/** Thousandths between the two averages as they are shown; null if either has no at-bat. */
export function averageGap({ subject, baseline }: Pair<BattingLine>): number | null {
    if (subject.atBats === 0 || baseline.atBats === 0) return null;
    return averageInThousandths(subject) - averageInThousandths(baseline);
}
