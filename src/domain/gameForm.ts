import { z } from 'zod';

import { optionalTextField, recordDateField, scoreField } from './fields';
import { LIMITS } from './limits';
import { type DateKey, type Game, GAME_TYPES, type GameType, PLATE_RESULTS, type PlateAppearance } from './records';

export type DraftAppearance = Pick<PlateAppearance, 'id' | 'result'>;
export type GameValues = Omit<Game, 'id' | 'plateAppearances'> & { appearances: DraftAppearance[] };
export type GameDraft = Omit<GameValues, 'teamScore' | 'oppScore'> & { teamScore: string; oppScore: string };

export const scoresSchema = z.object({ teamScore: scoreField, oppScore: scoreField });

export function gameSchema(latestDate: DateKey): z.ZodType<GameValues, GameDraft> {
    return scoresSchema.extend({
        date: recordDateField(latestDate),
        opponent: optionalTextField(LIMITS.opponentLength),
        type: z.enum(GAME_TYPES),
        appearances: z.array(z.object({ id: z.string(), result: z.enum(PLATE_RESULTS) })),
    });
}

/** The scores start blank, so that nothing is saved as 0–0 by accident. */
export function blankGameDraft(date: DateKey, type: GameType = 'official'): GameDraft {
    return { date, opponent: '', type, teamScore: '', oppScore: '', appearances: [] };
}

export function gameDraft({ date, opponent, type, teamScore, oppScore, plateAppearances }: Game): GameDraft {
    const appearances = plateAppearances.map(({ id, result }) => ({ id, result }));
    return { date, opponent, type, teamScore: String(teamScore), oppScore: String(oppScore), appearances };
}

export function toGame(id: string, { appearances, ...fields }: GameValues): Game {
    const plateAppearances = appearances.map((appearance, index) => ({ ...appearance, gameId: id, seq: index + 1 }));
    return { id, ...fields, plateAppearances };
}
