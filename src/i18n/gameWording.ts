import type { Wording } from './wording';
import { averageInThousandths, battingAverage, battingLine, type BattingLine } from '../domain/batting';
import type { NumberedGame } from '../domain/gameList';
import type { Game, PlateResult } from '../domain/records';

/** The player's own score comes first. */
export const scoreLine = ({ teamScore, oppScore }: Pick<Game, 'teamScore' | 'oppScore'>): string => `${teamScore}–${oppScore}`;

export const opponentName = ({ t }: Wording, { opponent }: Game): string => opponent || t('baseball.noOpponent');

/** Its place in a double-header, if it has one, and its type. */
export function gameLabels({ t }: Wording, { game, number }: NumberedGame): string[] {
    const type = t(`baseball.gameType.${game.type}`);
    return number === null ? [type] : [t('games.gameNumber', { number }), type];
}

/** "2 for 3"; null if the player did not bat. */
export function battingInWords({ t }: Wording, game: Game): string | null {
    const { plateAppearances, hits, atBats } = battingLine(game.plateAppearances);
    return plateAppearances > 0 ? t('baseball.hitsForAtBats', { hits, atBats }) : null;
}

/** 四球 and 死球 sound the same, so a screen reader is given the names that players say. */
export function spokenResult({ t }: Wording, result: PlateResult): string {
    return result === 'walk' || result === 'hitByPitch' ? t(`games.spoken.${result}`) : t(`baseball.result.${result}`);
}

export function spokenAppearance(wording: Wording, number: number, result: PlateResult): string {
    return wording.t('games.appearances.numbered', { number, result: spokenResult(wording, result) });
}

/** Japanese reads .333 as 3割3分3厘, and 1.000 as 10割. */
export function spokenAverage({ t, language }: Wording, line: Pick<BattingLine, 'hits' | 'atBats'>): string {
    if (line.atBats === 0) return t('games.spoken.noAtBats');
    if (language !== 'ja') return battingAverage(line);
    const thousandths = averageInThousandths(line);
    const places = { 割: Math.floor(thousandths / 100), 分: Math.floor(thousandths / 10) % 10, 厘: thousandths % 10 };
    const spoken = Object.entries(places).map(([place, digit]) => (digit > 0 ? `${digit}${place}` : ''));
    return spoken.join('') || '0割';
}
