import { board } from '../../styles';

export interface GoalRingProps {
    /** Swings over the goal: 1 is one full lap. */
    laps: number;
    size: number;
}

export function firstLap(laps: number): { share: number; color: string } {
    return laps >= 1 ? { share: 1, color: board.green } : { share: laps, color: board.amber };
}
