import { type GamesSummary, summariseGames } from './batting';
import { toTenths } from './change';
import type { Period } from './dates';
import { daysIn, goalOn, hasRecord, holdsKind, isPracticeDay, swingsOn } from './days';
import type { DayLog, LogDocument } from './document';
import { type DrillTotal, drillTotals, tallyDrills } from './drillTotals';
import { dayCount } from './periods';
import type { DateKey } from './records';
import { meetsGoal } from './swings';

export interface SwingDay {
    date: DateKey;
    swings: number;
    goal: number;
    isMet: boolean;
}

export interface PeriodSummary {
    period: Period;
    calendarDays: number;
    hasRecords: boolean;
    swings: number;
    /** The days with swings, oldest first. */
    swingDays: SwingDay[];
    /** Days with swings or drills. */
    practiceDays: number;
    goalsMet: number;
    restDays: number;
    /** The most swings on one day. */
    bestDay: number;
    /** Null without one. Calendar days would count the time before the log began. */
    perPracticeDay: number | null;
    drills: DrillTotal[];
    games: GamesSummary;
}

export const swingsOver = (days: readonly SwingDay[]): number => days.reduce((sum, { swings }) => sum + swings, 0);

function swingDaysAmong(days: readonly DayLog[], log: LogDocument, today: DateKey): SwingDay[] {
    let goal: number | undefined;
    return days.flatMap((day) => {
        // An inherited goal is carried along, which spares each such day a search back through the log.
        if (goal === undefined || day.meta || day.date >= today) goal = goalOn(log, day.date, today);
        const swings = swingsOn(day);
        return swings > 0 ? [{ date: day.date, swings, goal, isMet: meetsGoal(swings, goal) }] : [];
    });
}

/** The one source of figures for a month, a comparison and a report. */
export function summarisePeriod(log: LogDocument, period: Period, today: DateKey): PeriodSummary {
    const days = daysIn(log.months, period);
    const swingDays = swingDaysAmong(days, log, today);
    const swings = swingsOver(swingDays);
    const practiceDays = days.filter(isPracticeDay).length;
    return {
        period,
        calendarDays: dayCount(period),
        hasRecords: days.some(hasRecord),
        swings,
        swingDays,
        practiceDays,
        goalsMet: swingDays.filter(({ isMet }) => isMet).length,
        restDays: days.filter((day) => holdsKind(day, 'rest')).length,
        bestDay: swingDays.reduce((best, day) => Math.max(best, day.swings), 0),
        perPracticeDay: practiceDays === 0 ? null : toTenths(swings / practiceDays) / 10,
        drills: drillTotals(log.drills, [tallyDrills(days)]),
        games: summariseGames(days.flatMap((day) => day.games)),
    };
}

/** The goal that a chart can draw as one line; null if it changed along the way. */
export function steadyGoal({ swingDays: [first, ...later] }: PeriodSummary): number | null {
    return first && later.every(({ goal }) => goal === first.goal) ? first.goal : null;
}
