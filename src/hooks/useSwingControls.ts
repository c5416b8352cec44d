import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';

import { allowSecondTap } from './secondTap';
import { useAppDispatch } from './store';
import { useServices } from './useServices';
import { useWording } from './useWording';
import type { DateKey } from '../domain/records';
import { meetsGoal } from '../domain/swings';
import { selectGoalOn, selectSwingsOn } from '../state/log/selectors';
import { logPractice, tapSwings, undoSwings } from '../state/practice/thunks';
import { selectLoggingDate } from '../state/runtime/selectors';
import type { RootState } from '../state/types';

export interface SwingControls {
    tap(count: number): void;
    undo(): void;
    /** Resolves false if the batch could not be saved. */
    addBatch(count: number, date: DateKey): Promise<boolean>;
}

const AWAKE_MS = 10 * 60_000;

/** Logging swings, with what the player feels and hears of it. */
export function useSwingControls(): SwingControls {
    const dispatch = useAppDispatch();
    const store = useStore<RootState>();
    const { device } = useServices();
    const { t } = useWording();

    return useMemo(() => {
        function acknowledge(added: number, date = selectLoggingDate(store.getState())): void {
            const state = store.getState();
            const swings = selectSwingsOn(state, date);
            const goal = selectGoalOn(state, date);
            const reachedGoal = meetsGoal(swings, goal) && !meetsGoal(swings - added, goal);
            if (reachedGoal) device.haptic('success');
            else device.haptic(added > 0 ? 'tap' : 'undo');
            device.stayAwake(AWAKE_MS);
            AccessibilityInfo.announceForAccessibility(
                t('today.progress', { swings, goal }) + (reachedGoal ? `. ${t('today.goalMet')}` : '')
            );
        }
        return {
            tap(count) {
                allowSecondTap();
                void dispatch(tapSwings(count));
                acknowledge(count);
            },
            undo() {
                allowSecondTap();
                void dispatch(undoSwings());
                acknowledge(0);
            },
            async addBatch(count, date) {
                const receipt = dispatch(logPractice({ date, swings: count }));
                acknowledge(count, date);
                return (await receipt) !== null;
            },
        };
    }, [device, dispatch, store, t]);
}
