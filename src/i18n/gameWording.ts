import type { Wording } from './wording';
import { averageInThousandths, battingAverage, type BattingLine } from '../domain/batting';
import type { Game, PlateResult } from '../domain/records';

/** The player's own score comes first. */
export const scoreLine = ({ teamScore, oppScore }: Pick<Game, 'teamScore' | 'oppScore'>): string => `${teamScore}–${oppScore}`;

export const opponentName = ({ t }: Wording, { opponent }: Game): string => opponent || t('baseball.noOpponent');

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
