import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { blankDocument, type Installation } from '../../domain/document';
import type { Settings } from '../../domain/records';

const slice = createSlice({
    name: 'preferences',
    initialState: blankDocument(),
    reducers: {
        /** The goal has its own action, because it also writes today's DayMeta. */
        settingsChanged(log, { payload }: PayloadAction<Partial<Omit<Settings, 'defaultGoal'>>>) {
            Object.assign(log.settings, payload);
        },
        installationChanged(log, { payload }: PayloadAction<Partial<Installation>>) {
            Object.assign(log.installation, payload);
        },
    },
});

export const { installationChanged, settingsChanged } = slice.actions;
export const preferencesReducer = slice.reducer;
