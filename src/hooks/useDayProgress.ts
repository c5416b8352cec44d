import { useAppSelector } from './store';
import type { DateKey } from '../domain/records';
import { meetsGoal } from '../domain/swings';
import { selectGoalOn, selectIsRest, selectSwingsOn } from '../state/log/selectors';

export interface DayProgress {
    swings: number;
    goal: number;
    isMet: boolean;
    isRest: boolean;
}

export function useDayProgress(date: DateKey): DayProgress {
    const swings = useAppSelector((state) => selectSwingsOn(state, date));
    const goal = useAppSelector((state) => selectGoalOn(state, date));
    const isRest = useAppSelector((state) => selectIsRest(state, date));
    return { swings, goal, isMet: meetsGoal(swings, goal), isRest };
}
