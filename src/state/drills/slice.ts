import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { blankDocument } from '../../domain/document';
import type { Drill } from '../../domain/records';

const slice = createSlice({
    name: 'drills',
    initialState: blankDocument(),
    reducers: {
        drillSaved({ drills }, { payload: drill }: PayloadAction<Drill>) {
            const stored = drills.find(({ id }) => id === drill.id);
            if (stored) Object.assign(stored, drill);
            else drills.push(drill);
        },
        drillDeleted(log, { payload: id }: PayloadAction<string>) {
            log.drills = log.drills.filter((drill) => drill.id !== id);
        },
    },
});

export const { drillDeleted, drillSaved } = slice.actions;
export const drillsReducer = slice.reducer;
