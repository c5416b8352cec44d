import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../state/types';

type Task<Need> = (need: NonNullable<Need>) => void;

/** Runs a task that needs something. Without it the player is sent to `route`, and carries on by coming back with it. */
export function useDetour<Need>(selectNeed: (state: RootState) => Need, route: Href): (task: Task<Need>) => void {
    const store = useStore<RootState>();
    const waiting = useRef<Task<Need> | null>(null);

    useFocusEffect(
        useCallback(() => {
            const task = waiting.current;
            waiting.current = null;
            const need = selectNeed(store.getState());
            if (need) task?.(need);
        }, [selectNeed, store])
    );

    return (task) => {
        const need = selectNeed(store.getState());
        if (need) return task(need);
        waiting.current = task;
        router.navigate(route);
    };
}
