import type { UnknownAction } from '@reduxjs/toolkit';

import { NewerStoreError } from '../../db/format';
import { allTimeSwings } from '../../domain/days';
import { type LogDocument, withOlderMonths } from '../../domain/document';
import { thresholdCrossed } from '../../domain/milestones';
import { endsLookBack } from '../../domain/recentDays';
import { selectIsLogOpen, selectIsLogPartial, selectToday } from '../runtime/selectors';
import { announced, dateChosen, logStatusChanged } from '../runtime/slice';
import { resumeApp } from '../runtime/thunks';
import type { AppThunk, SavingThunk } from '../types';
import { changeSaved, documentLoaded, documentReplaced, olderMonthsLoaded } from './actions';
import { selectMonths } from './selectors';

function applyAndSave(actions: UnknownAction[]): SavingThunk {
    return async (dispatch, getState, { saveQueue }) => {
        actions.forEach((action) => dispatch(action));
        const saved = await saveQueue.add(getState().log);
        if (saved) dispatch(changeSaved(actions.map(({ type }) => type)));
        return saved;
    };
}

/** The way to change the document: the actions show at once and reach the disk together, or are all taken back. */
export function commit(...actions: UnknownAction[]): SavingThunk {
    return async (dispatch) => {
        const saved = await dispatch(commitQuietly(...actions));
        if (!saved) dispatch(announced({ kind: 'saveFailed' }));
        return saved;
    };
}

/** For housekeeping, whose failure the player need not hear of. */
export function commitQuietly(...actions: UnknownAction[]): SavingThunk {
    return async (dispatch, getState) =>
        (selectIsLogOpen(getState()) || selectIsLogPartial(getState())) && dispatch(applyAndSave(actions));
}

/** A total needs every month, so a milestone passed while some are unread is announced once they are in. */
export function announceMilestoneSince(before: LogDocument): AppThunk {
    return (dispatch, getState) => {
        if (before.unreadMonths.length > 0) return;
        const threshold = thresholdCrossed(allTimeSwings(before.months), allTimeSwings(selectMonths(getState())));
        if (threshold) dispatch(announced({ kind: 'milestone', threshold }));
    };
}

const markOpen = (): AppThunk => (dispatch) => {
    dispatch(logStatusChanged('open'));
    dispatch(resumeApp());
};

/** Today opens, and saves, as soon as the months that it shows are read. */
export function openLog(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services, documentStore, saveQueue }) => {
        dispatch(logStatusChanged('opening'));
        // "Try again" may find an old day chosen, and a tap still being saved.
        dispatch(dateChosen(selectToday(getState())));
        await saveQueue.untilEmpty();
        try {
            await services.storage.claim(() => dispatch(logStatusChanged('elsewhere')));
            const recent = await documentStore.load((month) => endsLookBack(month, selectToday(getState())));
            dispatch(documentLoaded(recent));
            dispatch(logStatusChanged('partial'));

            const older = await documentStore.loadOlder();
            dispatch(olderMonthsLoaded(older));
            dispatch(announceMilestoneSince(withOlderMonths(recent, older)));
            dispatch(markOpen());
        } catch (error) {
            dispatch(logStatusChanged(error instanceof NewerStoreError ? 'newer' : 'damaged'));
        }
    };
}

/** The one write that is allowed over a store that would not open. Its caller explains a failure. */
export function replaceLog(document: LogDocument): SavingThunk {
    return async (dispatch, getState) => {
        const saved = await dispatch(applyAndSave([documentReplaced(document)]));
        if (saved && !selectIsLogOpen(getState())) dispatch(markOpen());
        return saved;
    };
}

export function shareRawData(): AppThunk<Promise<void>> {
    return async (_dispatch, getState, { services, documentStore }) =>
        services.files.shareJson(`hitofuri-raw-${selectToday(getState())}.json`, await documentStore.dump());
}
