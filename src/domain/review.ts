import { swingsThrough } from './allTime';
import { type GamesSummary, summariseGames } from './batting';
import type { Period } from './dates';
import { daysIn } from './days';
import type { LogDocument } from './document';
import { milestonesOf } from './milestones';
import { calendarPeriod, isWithin } from './periods';
import { type PeriodSummary, summarisePeriod, swingsOver } from './periodSummary';
import { type DateKey, type Game, GAME_TYPES, type GameType, type JournalEntry } from './records';
import { lengthOf } from './typedText';

export type BarUnit = 'day' | 'month' | 'year';

export interface SwingBar {
    start: DateKey;
    swings: number;
    /** The part that was swung on days whose goal was met. */
    metSwings: number;
}

/** Some of a period's records, and how many it holds. */
export interface Selection<Item> {
    shown: Item[];
    total: number;
}

/** What a report holds. */
export interface Review {
    summary: PeriodSummary;
    barUnit: BarUnit;
    bars: SwingBar[];
    /** As it stood when the period ended. */
    allTimeSwings: number;
    milestones: { threshold: number; reachedOn: DateKey }[];
    gamesByType: { type: GameType; games: GamesSummary }[];
    latestGames: Selection<Game>;
    journal: Selection<JournalEntry>;
}

/** A coach reads a few pages, however long the period is. */
const REVIEW_LIMITS = { games: 20, journalEntries: 8, excerptLength: 200 } as const;

const MOST_DAYS_BY_DAY = 92;
const MOST_DAYS_BY_MONTH = 3 * 366;

function barUnitFor(days: number): BarUnit {
    if (days <= MOST_DAYS_BY_DAY) return 'day';
    return days <= MOST_DAYS_BY_MONTH ? 'month' : 'year';
}

function barsOf({ period, swingDays }: PeriodSummary, unit: BarUnit): SwingBar[] {
    const bars: SwingBar[] = [];
    for (let span = calendarPeriod(unit, period.start); span.start <= period.end; span = calendarPeriod(unit, span.start, 1)) {
        const days = swingDays.filter(({ date }) => isWithin(date, span));
        bars.push({ start: span.start, swings: swingsOver(days), metSwings: swingsOver(days.filter(({ isMet }) => isMet)) });
    }
    return bars;
}

/** The first, the last and even steps between, so that excerpts tell of the whole period. */
function spreadOver<Item>(items: Item[], most: number): Item[] {
    const picked = new Set(Array.from({ length: most }, (_, step) => Math.round((step * (items.length - 1)) / (most - 1))));
    return items.filter((_, index) => picked.has(index));
}

export function excerptOf(text: string): string {
    const { excerptLength } = REVIEW_LIMITS;
    return lengthOf(text) <= excerptLength ? text : `${[...text].slice(0, excerptLength).join('').trimEnd()}…`;
}

export function reviewPeriod(log: LogDocument, period: Period, today: DateKey): Review {
    const summary = summarisePeriod(log, period, today);
    const days = daysIn(log.months, period);
    const games = days.flatMap((day) => day.games);
    const entries = days.flatMap((day) => day.journalEntries);
    const barUnit = barUnitFor(summary.calendarDays);
    return {
        summary,
        barUnit,
        bars: barsOf(summary, barUnit),
        allTimeSwings: swingsThrough(log.months, period.end),
        milestones: milestonesOf(log.months).flatMap(({ threshold, reachedOn }) =>
            reachedOn && isWithin(reachedOn, period) ? [{ threshold, reachedOn }] : []
        ),
        gamesByType: GAME_TYPES.map((type) => ({ type, games: summariseGames(games.filter((game) => game.type === type)) })),
        latestGames: { shown: games.slice(-REVIEW_LIMITS.games), total: games.length },
        journal: { shown: spreadOver(entries, REVIEW_LIMITS.journalEntries), total: entries.length },
    };
}
