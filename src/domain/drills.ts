import { daysOf, pagesOf } from './days';
import type { LogDocument, MonthPage, Months } from './document';
import { memoByIdentity } from './memo';
import type { Drill, DrillEntry, DrillUnit } from './records';
import { foldText, searchForm } from './typedText';

export type DrillsById = ReadonlyMap<string, Drill>;

/** What makes two drills the same one to the player. */
export type DrillName = Pick<Drill, 'name' | 'unit'>;

/** A drill as a form holds it. One without an id is created by the save that first uses it. */
export interface DrillChoice extends DrillName {
    drillId: string | null;
}

export interface DrillLine extends DrillChoice {
    amount: number;
}

export interface DrillUse {
    drill: Drill;
    lastEntry: DrillEntry | undefined;
}

export const STARTER_DRILLS = [
    { key: 'teeWork', unit: 'balls', amount: 50 },
    { key: 'softToss', unit: 'balls', amount: 50 },
    { key: 'shuttlecock', unit: 'balls', amount: 50 },
    { key: 'playingCatch', unit: 'minutes', amount: 15 },
    { key: 'wallBall', unit: 'balls', amount: 50 },
    { key: 'groundBalls', unit: 'balls', amount: 30 },
    { key: 'shadowPitching', unit: 'reps', amount: 30 },
    { key: 'stretching', unit: 'minutes', amount: 10 },
] as const;

export const NEW_DRILL_UNIT: DrillUnit = 'reps';

/** Where the amount of a drill that was never logged starts. */
export const FIRST_AMOUNT = 10;

/** Six sprints change by one, fifty balls by five. */
export const amountStep = (amount: number): number => (amount < 10 ? 1 : 5);

export const lineOf = ({ id, name, unit }: Drill, amount: number): DrillLine => ({ drillId: id, name, unit, amount });

export function findNamesake<Named extends DrillName>(drills: readonly Named[], { name, unit }: DrillName): Named | undefined {
    const folded = foldText(name);
    return drills.find((drill) => drill.unit === unit && foldText(drill.name) === folded);
}

export const matchesSearch = (name: string, query: string): boolean => searchForm(name).includes(searchForm(query));

const lastEntriesInMonth = memoByIdentity((page: MonthPage): ReadonlyMap<string, DrillEntry> => {
    const last = new Map<string, DrillEntry>();
    for (const day of daysOf(page)) for (const entry of day.drillEntries) last.set(entry.drillId, entry);
    return last;
});

/** Each month is read once, so a drill that was never logged costs one lookup a month. */
export function lastEntryOf(months: Months, drillId: string): DrillEntry | undefined {
    const page = pagesOf(months).findLast((month) => lastEntriesInMonth(month).has(drillId));
    return page && lastEntriesInMonth(page).get(drillId);
}

const recencyOf = ({ lastEntry }: DrillUse): string => (lastEntry ? lastEntry.date + lastEntry.createdAt : '');

/** Drills that were never logged come last, in the order they were made. */
export function recentFirst(drills: readonly Drill[], months: Months): DrillUse[] {
    return drills
        .map((drill) => ({ drill, lastEntry: lastEntryOf(months, drill.id) }))
        .sort((a, b) => Number(recencyOf(a) < recencyOf(b)) - Number(recencyOf(a) > recencyOf(b)));
}

/** Such a drill keeps its unit and cannot be deleted. */
export function isDrillInUse({ months, practiceSets }: LogDocument, drillId: string): boolean {
    const isInASet = practiceSets.some(({ items }) => items.some((item) => item.drillId === drillId));
    return isInASet || lastEntryOf(months, drillId) !== undefined;
}

export interface SettledLines {
    amounts: Pick<DrillEntry, 'drillId' | 'amount'>[];
    /** To be saved together with whatever holds the amounts. */
    changedDrills: Drill[];
}

/** Gives every line a drill. A typed name selects its namesake, out of the archive if need be, or else becomes a new drill. */
export function settleLines(drills: readonly Drill[], lines: readonly DrillLine[], uuid: () => string): SettledLines {
    const changedDrills: Drill[] = [];

    function idFor({ name, unit }: DrillChoice): string {
        const namesake = findNamesake([...changedDrills, ...drills], { name, unit });
        if (namesake && !namesake.archived) return namesake.id;
        const drill = { ...(namesake ?? { id: uuid(), name, unit }), archived: false };
        changedDrills.push(drill);
        return drill.id;
    }

    const amounts = lines.map((line) => ({
        // The amount was checked against the line's unit, and the drill's may have changed while the form was open.
        drillId: drills.find(({ id, unit }) => id === line.drillId && unit === line.unit)?.id ?? idFor(line),
        amount: line.amount,
    }));
    return { amounts, changedDrills };
}
