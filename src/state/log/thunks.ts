import type { UnknownAction } from '@reduxjs/toolkit';

import { NewerStoreError } from '../../db/format';
import type { LogDocument } from '../../domain/document';
import { selectIsLogOpen, selectToday } from '../runtime/selectors';
import { announced, logStatusChanged } from '../runtime/slice';
import { resumeApp } from '../runtime/thunks';
import type { AppThunk, SavingThunk } from '../types';
import { changeSaved, documentLoaded, documentReplaced } from './actions';

function applyAndSave(actions: UnknownAction[]): SavingThunk {
    return async (dispatch, getState, { queueSave }) => {
        actions.forEach((action) => dispatch(action));
        const saved = await queueSave(getState().log);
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
    return async (dispatch, getState) => selectIsLogOpen(getState()) && dispatch(applyAndSave(actions));
}

const markOpen = (): AppThunk => (dispatch) => {
    dispatch(logStatusChanged('open'));
    dispatch(resumeApp());
};

export function openLog(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, documentStore }) => {
        dispatch(logStatusChanged('opening'));
        try {
            await services.storage.claim(() => dispatch(logStatusChanged('elsewhere')));
            dispatch(documentLoaded(await documentStore.load()));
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
