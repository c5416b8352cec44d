import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from './store';
import { nextDayBoundary } from '../domain/dates';
import { readClock, resumeApp } from '../state/runtime/thunks';

// A timer knows nothing of a changed clock or time zone, so no wait is longer than this.
const LONGEST_WAIT_MS = 30_000;

/** Keeps the state's date current, at midnight and on resume. */
export function useClock(): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout>;
        const tick = (): void => {
            dispatch(readClock());
            timer = setTimeout(tick, Math.min(LONGEST_WAIT_MS, nextDayBoundary(Date.now()) - Date.now()));
        };
        tick();
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') dispatch(resumeApp());
        });
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, [dispatch]);
}
