import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';

import type { Account } from '../domain/entitlement';
import { selectAccount } from '../state/account/selectors';
import type { RootState } from '../state/types';

type Task = (account: Account) => void;

/** Runs a task that needs an account. Without one it opens sign-in, and carries on if the player comes back signed in. */
export function useWithAccount(): (task: Task) => void {
    const store = useStore<RootState>();
    const waiting = useRef<Task | null>(null);

    useFocusEffect(
        useCallback(() => {
            const task = waiting.current;
            waiting.current = null;
            const account = selectAccount(store.getState());
            if (account) task?.(account);
        }, [store])
    );

    return (task) => {
        const account = selectAccount(store.getState());
        if (account) return task(account);
        waiting.current = task;
        router.navigate('/account');
    };
}
