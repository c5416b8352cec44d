import { isAnyOf } from '@reduxjs/toolkit';

import { toDateKey } from '../../domain/dates';
import { type ReminderNeed, reminderNeed, reminderStep } from '../../domain/reminderNeed';
import { changeSaved } from '../log/actions';
import { commitQuietly } from '../log/thunks';
import { settingsChanged } from '../preferences/slice';
import { selectIsLogOpen } from '../runtime/selectors';
import { appResumed, clockRead } from '../runtime/slice';
import type { AppThunk, StartListening } from '../types';
import { obstacleChanged, selectReminderObstacle } from './slice';
import { reminderWording } from './thunks';

function switchOff(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { reminders } }) => {
        await reminders.clear();
        // The player may have followed the advice and allowed notifications.
        if (selectReminderObstacle(getState()) && (await reminders.hasPermission())) dispatch(obstacleChanged(null));
    };
}

function rebuild(need: ReminderNeed): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services: { reminders } }) => {
        if (await reminders.hasPermission()) {
            await reminders.scheduleDaily(need.time, { wording: reminderWording(need.language), skippedDates: need.loggedDates });
            dispatch(obstacleChanged(null));
        } else {
            dispatch(obstacleChanged('withdrawn'));
            await dispatch(commitQuietly(settingsChanged({ reminderOn: false })));
        }
    };
}

/** Keeps the system's reminders in line with the saved log, one step at a time. */
export function syncReminders(startListening: StartListening): void {
    let lastNeed: ReminderNeed | null = null;
    // While the app was away, permission may have been withdrawn and reminders delivered.
    let hasBeenAway = false;
    let queue = Promise.resolve();

    function sync(): AppThunk<Promise<void>> {
        return async (dispatch, getState, { services, documentStore }) => {
            if (!selectIsLogOpen(getState())) return;
            // What is on disk, not on screen: a record that fails to save must cancel nothing.
            const need = reminderNeed(documentStore.saved(), toDateKey(Date.now()), new Date().getTimezoneOffset());
            const step = hasBeenAway ? 'rebuild' : reminderStep(lastNeed, need);
            lastNeed = need;
            hasBeenAway = false;
            if (step === 'rebuild') await dispatch(need ? rebuild(need) : switchOff());
            if (step === 'cancelToday') await services.reminders.cancelToday();
        };
    }

    startListening({
        matcher: isAnyOf(appResumed, changeSaved, clockRead),
        effect(action, { dispatch }) {
            hasBeenAway ||= appResumed.match(action);
            queue = queue.then(() => dispatch(sync())).catch(() => void dispatch(obstacleChanged('failed')));
        },
    });
}
