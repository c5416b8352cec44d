import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { blankDocument } from '../../domain/document';
import { ensureDay, openDay, setGoalFrom } from '../../domain/edits';
import type { DateKey, DrillEntry, SwingEntry } from '../../domain/records';

interface OnDay {
    date: DateKey;
    today: DateKey;
}

const slice = createSlice({
    name: 'practice',
    initialState: blankDocument(),
    reducers: {
        practiceLogged(log, { payload }: PayloadAction<OnDay & { swingEntries: SwingEntry[]; drillEntries: DrillEntry[] }>) {
            const day = openDay(log, payload.date, payload.today);
            day.swingEntries.push(...payload.swingEntries);
            day.drillEntries.push(...payload.drillEntries);
            day.meta.isRest = false;
        },
        swingsUndone(log, { payload: entries }: PayloadAction<SwingEntry[]>) {
            for (const entry of entries) ensureDay(log.months, entry.date).swingEntries.push(entry);
        },
        restMarked(log, { payload }: PayloadAction<OnDay & { isRest: boolean }>) {
            openDay(log, payload.date, payload.today).meta.isRest = payload.isRest;
        },
        swingsDeleted(log, { payload: date }: PayloadAction<DateKey>) {
            ensureDay(log.months, date).swingEntries = [];
        },
        goalChanged(log, { payload }: PayloadAction<{ goal: number; today: DateKey }>) {
            setGoalFrom(log, payload.today, payload.goal);
        },
    },
});

export const { goalChanged, practiceLogged, restMarked, swingsDeleted, swingsUndone } = slice.actions;
export const practiceReducer = slice.reducer;
