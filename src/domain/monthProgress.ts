import { type Change, changeBetween } from './change';
import { addMonths, monthOf, monthPeriod, type Period } from './dates';
import type { LogDocument } from './document';
import { cutAt, sameDaysLastMonth } from './periods';
import { type PeriodSummary, summarisePeriod } from './periodSummary';
import type { DateKey, MonthKey } from './records';

export interface MonthProgress {
    summary: PeriodSummary;
    previousSwings: number;
    change: Change;
    /** Only for the running month, which a whole month would nearly always beat. */
    sameDaysChange: Change | null;
}

export function monthProgress(log: LogDocument, month: MonthKey, today: DateKey): MonthProgress {
    const swingsIn = (period: Period): number => summarisePeriod(log, period, today).swings;
    const summary = summarisePeriod(log, monthPeriod(month), today);
    const previousSwings = swingsIn(monthPeriod(addMonths(month, -1)));
    const isRunning = month === monthOf(today);
    return {
        summary,
        previousSwings,
        change: changeBetween(previousSwings, summary.swings),
        sameDaysChange: isRunning
            ? changeBetween(swingsIn(sameDaysLastMonth(today)), swingsIn(cutAt(summary.period, today)))
            : null,
    };
}
