import { DRILLS, FOCUSES, NOTES, NOTICED, OPPONENTS, RESULT_ODDS, SETS, WENT_WELL } from './content';
import { createDice, type Dice } from './dice';
import { addDays, datesIn, toLocalDate } from '../../src/domain/dates';
import { blankDocument, type DayLog, type LogDocument, type Months } from '../../src/domain/document';
import { ensureDay } from '../../src/domain/edits';
import { type DateKey, GAME_TYPES, MOODS, PLATE_RESULTS } from '../../src/domain/records';
import { entryCounts } from '../../src/domain/swings';

interface DayPlan {
    taps?: number[];
    /** Positions in DRILLS. */
    drills?: number[];
    journal?: boolean;
    game?: boolean;
    rest?: boolean;
}

export interface SampleProfile {
    days: number;
    goal: number;
    planDay(dice: Dice, daysAgo: number, weekday: number): DayPlan;
}

const HEAVY_USE: Omit<SampleProfile, 'days'> = {
    goal: 500,
    planDay: (_dice, daysAgo) => ({
        taps: Array<number>(50).fill(10),
        drills: [0, 1, 2, 3, 4],
        journal: true,
        game: (daysAgo * 80) % 365 < 80,
    }),
};

export const SAMPLES: Record<'season' | 'year' | 'decade', SampleProfile> = {
    season: {
        days: 183,
        goal: 200,
        planDay(dice, daysAgo, weekday) {
            if (daysAgo === 0) return { taps: entryCounts(140), drills: [0, 1, 2] };
            if (daysAgo > 1 && weekday === 0) return { rest: dice.chance(0.85) };
            if (daysAgo > 1 && dice.chance(0.05)) return {};
            return {
                taps: entryCounts(10 * dice.between(dice.chance(0.6) ? 20 : 8, 30)),
                drills: dice.chance(0.7) ? dice.pick(SETS).drills : [],
                journal: daysAgo === 1 || dice.chance(0.25),
                game: weekday === 6 && dice.chance(0.9),
            };
        },
    },
    year: { ...HEAVY_USE, days: 365 },
    decade: { ...HEAVY_USE, days: 3653 },
};

const WEIGHTED_RESULTS = PLATE_RESULTS.flatMap((result) => Array<typeof result>(RESULT_ODDS[result]).fill(result));
const HOUR_MS = 3_600_000;
const ROUND_MS = 60_000;

const drillId = (position: number): string => `sample-drill-${position}`;
const usualAmount = (position: number): number => DRILLS[position]?.usual ?? 0;

interface SampleOptions {
    today: DateKey;
    seed?: number;
    /** Its language and other settings are kept. */
    base?: LogDocument;
}

export function buildSample(
    { days, goal, planDay }: SampleProfile,
    { today, seed = 1, base = blankDocument() }: SampleOptions
): LogDocument {
    const dice = createDice(seed);
    const { language } = base.settings;

    function fillDay(day: DayLog, { taps = [], drills = [], journal, game, rest = false }: DayPlan): void {
        const { date } = day;
        const midnight = toLocalDate(date).getTime();
        const start = Math.max(midnight, Math.min(midnight + 19 * HOUR_MS, Date.now() - HOUR_MS));
        const timeOf = (round: number): string => new Date(start + round * ROUND_MS).toISOString();
        day.meta = { date, isRest: rest, goal };
        day.swingEntries = taps.map((count, round) => ({ id: dice.id(), date, count, createdAt: timeOf(round) }));
        day.drillEntries = drills.map((position) => ({
            id: dice.id(),
            date,
            drillId: drillId(position),
            amount: usualAmount(position) + 5 * dice.between(-1, 1),
            createdAt: timeOf(taps.length),
        }));
        if (journal) {
            const [note, wentWell, noticed, nextFocus] = [NOTES, WENT_WELL, NOTICED, FOCUSES].map(
                (lines) => dice.pick(lines)[language]
            ) as [string, string, string, string];
            day.journalEntries.push({
                id: dice.id(),
                date,
                note,
                wentWell,
                noticed,
                nextFocus,
                mood: dice.pick(MOODS),
                remindNext: true,
                reminderShown: false,
            });
        }
        if (game) {
            const id = dice.id();
            const plateAppearances = Array.from({ length: dice.between(3, 5) }, (_, index) => ({
                id: dice.id(),
                gameId: id,
                seq: index + 1,
                result: dice.pick(WEIGHTED_RESULTS),
            }));
            day.games.push({
                id,
                date,
                opponent: dice.pick(OPPONENTS)[language],
                type: dice.pick(GAME_TYPES),
                teamScore: dice.between(1, 9),
                oppScore: dice.between(0, 7),
                plateAppearances,
            });
        }
    }

    const months: Months = {};
    datesIn({ start: addDays(today, 1 - days), end: today }).forEach((date, index) => {
        const plan = planDay(dice, days - 1 - index, toLocalDate(date).getDay());
        if (Object.values(plan).some(Boolean)) fillDay(ensureDay(months, date), plan);
    });

    return {
        ...base,
        months,
        drills: DRILLS.map(({ name, unit }, position) => ({ id: drillId(position), name: name[language], unit, archived: false })),
        practiceSets: SETS.map(({ name, swings, drills }, order) => ({
            id: `sample-set-${order}`,
            name: name[language],
            items: drills.map((position) => ({ drillId: drillId(position), defaultAmount: usualAmount(position) })),
            order,
            ...(swings && { swings }),
        })),
        settings: { ...base.settings, defaultGoal: goal },
    };
}
