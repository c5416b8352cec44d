import { type Game, PLATE_RESULTS, type PlateResult } from './records';

export type GameOutcome = 'W' | 'L' | 'T';

export interface BattingLine {
    plateAppearances: number;
    atBats: number;
    hits: number;
    byResult: Record<PlateResult, number>;
}

export interface GamesSummary {
    played: number;
    outcomes: Record<GameOutcome, number>;
    batting: BattingLine;
}

export const BASE_HITS: readonly PlateResult[] = ['single', 'double', 'triple', 'homeRun'];
const NOT_AT_BATS: readonly PlateResult[] = ['walk', 'hitByPitch', 'sacrifice'];

export const isBaseHit = (result: PlateResult): boolean => BASE_HITS.includes(result);

export const countsAsAtBat = (result: PlateResult): boolean => !NOT_AT_BATS.includes(result);

export function outcomeOf({ teamScore, oppScore }: Pick<Game, 'teamScore' | 'oppScore'>): GameOutcome {
    if (teamScore === oppScore) return 'T';
    return teamScore > oppScore ? 'W' : 'L';
}

export function battingLine(appearances: readonly { result: PlateResult }[]): BattingLine {
    const byResult = Object.fromEntries(PLATE_RESULTS.map((result) => [result, 0])) as BattingLine['byResult'];
    for (const { result } of appearances) byResult[result] += 1;
    const countOf = (test: (result: PlateResult) => boolean): number =>
        PLATE_RESULTS.filter(test).reduce((sum, result) => sum + byResult[result], 0);
    return { plateAppearances: appearances.length, atBats: countOf(countsAsAtBat), hits: countOf(isBaseHit), byResult };
}

/** Rounded half up in integers: 23 for 80 is .288, where `toFixed` gives .287. */
export function averageInThousandths({ hits, atBats }: Pick<BattingLine, 'hits' | 'atBats'>): number {
    return Math.floor((hits * 2000 + atBats) / (atBats * 2));
}

export function battingAverage(line: Pick<BattingLine, 'hits' | 'atBats'>): string {
    if (line.atBats === 0) return '---';
    const thousandths = averageInThousandths(line);
    return thousandths === 1000 ? '1.000' : `.${String(thousandths).padStart(3, '0')}`;
}

/** The part of all plate appearances that ended this way, 0 to 1. */
export function resultShare({ byResult, plateAppearances }: BattingLine, result: PlateResult): number {
    return plateAppearances === 0 ? 0 : byResult[result] / plateAppearances;
}

export function summariseGames(games: readonly Game[]): GamesSummary {
    const outcomes = { W: 0, L: 0, T: 0 };
    for (const game of games) outcomes[outcomeOf(game)] += 1;
    return { played: games.length, outcomes, batting: battingLine(games.flatMap((game) => game.plateAppearances)) };
}
