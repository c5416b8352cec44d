import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { closeDialogs } from './backHandlers';
import { showNotice } from './notices';
import { useAppDispatch, useAppSelector } from './store';
import { useServices } from './useServices';
import { useWording } from './useWording';
import { selectReminderObstacle } from '../state/reminders/slice';
import { dateChosen } from '../state/runtime/slice';
import { readClock } from '../state/runtime/thunks';

/** Whichever screen is showing: a tapped reminder opens Today, and a withdrawn permission is explained. */
export function useReminderEvents(): void {
    const { t } = useWording();
    const { reminders, device } = useServices();
    const dispatch = useAppDispatch();
    const isWithdrawn = useAppSelector((state) => selectReminderObstacle(state) === 'withdrawn');

    useEffect(
        () =>
            reminders.onTapped(() => {
                closeDialogs();
                dispatch(dateChosen(dispatch(readClock())));
                if (router.canDismiss()) router.dismissTo('/');
                else router.navigate('/');
            }),
        [dispatch, reminders]
    );

    const explain = useEffectEvent(() =>
        showNotice({
            kind: 'info',
            text: t('reminders.turnedOff'),
            detail: t('reminders.turnedOffDetail'),
            action: { label: t('reminders.allow'), onPress: device.openSystemSettings },
        })
    );
    useEffect(() => {
        if (isWithdrawn) explain();
    }, [isWithdrawn]);
}
