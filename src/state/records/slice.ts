import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { blankDocument } from '../../domain/document';
import { putRecord, type RecordAddress, type RecordChange, removeRecord } from '../../domain/edits';
import type { DateKey } from '../../domain/records';

const slice = createSlice({
    name: 'records',
    initialState: blankDocument(),
    reducers: {
        recordSaved(log, { payload }: PayloadAction<RecordChange & { today: DateKey }>) {
            putRecord(log, payload, payload.today);
        },
        recordDeleted(log, { payload }: PayloadAction<RecordAddress>) {
            removeRecord(log.months, payload);
        },
    },
});

export const { recordDeleted, recordSaved } = slice.actions;
export const recordsReducer = slice.reducer;
