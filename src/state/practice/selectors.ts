import { daysNewestFirst, holdsKind } from '../../domain/days';
import { memoByIdentity } from '../../domain/memo';
import type { DateKey } from '../../domain/records';
import { type Addition, standingAdditions } from '../../domain/swings';
import { selectDay, selectMonths } from '../log/selectors';
import type { RootState } from '../types';

const additionsOf = memoByIdentity(standingAdditions);

export const selectAdditions = (state: RootState, date: DateKey): Addition[] => additionsOf(selectDay(state, date).swingEntries);

/** What Undo would cancel. */
export const selectLastAddition = (state: RootState, date: DateKey): Addition | undefined => selectAdditions(state, date).at(-1);

export function selectHasEverSwung(state: RootState): boolean {
    for (const day of daysNewestFirst(selectMonths(state))) {
        if (holdsKind(day, 'swings')) return true;
    }
    return false;
}
