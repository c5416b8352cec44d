import { createSelector } from '@reduxjs/toolkit';

import { summariseGames } from '../../domain/batting';
import { type GameFilter, gamesByMonth, gamesOf, recentOpponents } from '../../domain/gameList';
import { selectMonths } from '../log/selectors';
import type { RootState } from '../types';

const RECENT_OPPONENTS = 6;

export const selectGamesByMonth = createSelector([selectMonths, (_state: RootState, filter: GameFilter) => filter], gamesByMonth);

export const selectGamesSummary = createSelector(selectGamesByMonth, (months) => summariseGames(months.flatMap(gamesOf)));

export const selectRecentOpponents = (state: RootState): string[] => recentOpponents(selectMonths(state), RECENT_OPPONENTS);
