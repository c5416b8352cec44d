import { monthOf } from './dates';
import { pagesOf } from './days';
import type { MonthPage, Months } from './document';
import { memoByIdentity } from './memo';
import type { Game, GameType, MonthKey } from './records';
import { foldText } from './typedText';

export type GameFilter = GameType | 'all';

export interface NumberedGame {
    game: Game;
    /** Its place in a double-header; null for a day's only game. */
    number: number | null;
}

export interface MonthOfGames {
    month: MonthKey;
    games: NumberedGame[];
}

export function numberGames(gamesOfDay: readonly Game[]): NumberedGame[] {
    return gamesOfDay.map((game, index) => ({ game, number: gamesOfDay.length > 1 ? index + 1 : null }));
}

const gamesIn = memoByIdentity((page: MonthPage): readonly NumberedGame[] =>
    Object.values(page)
        .filter(({ games }) => games.length > 0)
        .sort((a, b) => (a.date < b.date ? 1 : -1))
        .flatMap(({ games }) => numberGames(games))
);

/** Newest day first, and a day's games in the order they were entered. A filter leaves their numbers alone. */
export function gamesByMonth(months: Months, filter: GameFilter): MonthOfGames[] {
    return pagesOf(months)
        .flatMap((page) => {
            const games = gamesIn(page).filter(({ game }) => filter === 'all' || game.type === filter);
            return games[0] ? [{ month: monthOf(games[0].game.date), games }] : [];
        })
        .reverse();
}

export const gamesOf = ({ games }: MonthOfGames): Game[] => games.map(({ game }) => game);

/** Newest first. Names that differ only in case or width count once, in their latest spelling. */
export function recentOpponents(months: Months, most: number): string[] {
    const names = new Map<string, string>();
    for (const page of [...pagesOf(months)].reverse()) {
        for (const { game } of gamesIn(page)) {
            const folded = foldText(game.opponent);
            if (folded && !names.has(folded)) names.set(folded, game.opponent);
        }
        if (names.size >= most) break;
    }
    return [...names.values()].slice(0, most);
}
