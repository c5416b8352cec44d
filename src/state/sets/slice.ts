import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { blankDocument } from '../../domain/document';
import type { PracticeSet } from '../../domain/records';
import { withSetMoved } from '../../domain/sets';

const slice = createSlice({
    name: 'sets',
    initialState: blankDocument(),
    reducers: {
        /** An edited set keeps its place; a new one goes last. */
        setSaved({ practiceSets: sets }, { payload: set }: PayloadAction<Omit<PracticeSet, 'order'>>) {
            const index = sets.findIndex(({ id }) => id === set.id);
            const order = sets[index]?.order ?? Math.max(-1, ...sets.map((other) => other.order)) + 1;
            sets[index < 0 ? sets.length : index] = { ...set, order };
        },
        setMoved(log, { payload }: PayloadAction<{ id: string; position: number }>) {
            log.practiceSets = withSetMoved(log.practiceSets, payload.id, payload.position);
        },
        setDeleted(log, { payload: id }: PayloadAction<string>) {
            log.practiceSets = log.practiceSets.filter((set) => set.id !== id);
        },
    },
});

export const { setDeleted, setMoved, setSaved } = slice.actions;
export const setsReducer = slice.reducer;
