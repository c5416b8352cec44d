import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { showNotice } from './notices';
import { useAppDispatch, useAppSelector } from './store';
import { useServices } from './useServices';
import { openSetLog } from './useSetActions';
import { useWording } from './useWording';
import type { PracticeSet } from '../domain/records';
import { isEmptyRun, usualRun } from '../domain/sets';
import { describePractice } from '../i18n/practiceWording';
import { selectDrillsById } from '../state/drills/selectors';
import { selectToday } from '../state/runtime/selectors';
import { logSet, type RunToLog, takeBackSet } from '../state/sets/thunks';
import type { RootState } from '../state/types';

/** Logs a run of the set, and offers to take exactly that back. Resolves false if it could not be saved. */
export function useLogSet(set: PracticeSet): (run: RunToLog) => Promise<boolean> {
    const wording = useWording();
    const dispatch = useAppDispatch();
    const store = useStore<RootState>();
    const { device } = useServices();
    const { t } = wording;

    return async (run) => {
        const receipt = await dispatch(logSet(set, run));
        if (!receipt) return false;

        const practice = describePractice(wording, run.swings ?? 0, receipt.drillEntryIds.length);
        const isToday = receipt.date === selectToday(store.getState());
        device.haptic('success');
        showNotice({
            text: t(isToday ? 'sets.logged' : 'sets.loggedOn', { name: set.name, date: wording.date(receipt.date, 'short') }),
            detail: practice,
            action: { label: t('common.undo'), onPress: () => dispatch(takeBackSet(set, run, receipt)) },
        });
        return true;
    };
}

/** A save is quicker than a second tap, so the button rests for this long after it. */
const DOUBLE_TAP_MS = 1000;

/** The one-tap Log: the set's defaults, on the day that Today is logging to. */
export function useQuickLog(set: PracticeSet): { log(): Promise<void>; wasJustLogged: boolean } {
    const logRun = useLogSet(set);
    const drills = useAppSelector(selectDrillsById);
    const isResting = useRef(false);
    const [wasJustLogged, setJustLogged] = useState(false);

    useEffect(() => {
        if (!wasJustLogged) return;
        const timer = setTimeout(() => {
            isResting.current = false;
            setJustLogged(false);
        }, DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [wasJustLogged]);

    async function log(): Promise<void> {
        if (isResting.current) return;
        const run = usualRun(set, drills);
        // Every drill is archived: the form shows why there is nothing to log.
        if (isEmptyRun(run)) return openSetLog(set);
        isResting.current = true;
        isResting.current = await logRun(run);
        setJustLogged(isResting.current);
    }

    return { log, wasJustLogged };
}
