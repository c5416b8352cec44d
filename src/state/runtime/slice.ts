import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DAY_MS, toDateKey } from '../../domain/dates';
import type { DateKey } from '../../domain/records';

/** A `partial` log has the months that Today needs, while the older ones are being read. */
export type LogStatus = 'opening' | 'partial' | 'open' | 'elsewhere' | 'damaged' | 'newer';

/** Something to tell the player, whichever screen is showing. */
export type Announcement = { kind: 'saveFailed' } | { kind: 'restCleared' } | { kind: 'milestone'; threshold: number };

export interface RuntimeState {
    logStatus: LogStatus;
    /** When the clock was last read, in epoch milliseconds. */
    now: number;
    today: DateKey;
    /** The past day that the Today screen logs to, if one is chosen. */
    pastDate: DateKey | null;
}

export const announced = createAction<Announcement>('runtime/announced');

/** The log has opened, or the app has come back to the foreground. */
export const appResumed = createAction('runtime/appResumed');

// Whoever logged to yesterday at 1 am expects today when they come back in the evening.
const LONG_ABSENCE_MS = DAY_MS / 4;

const slice = createSlice({
    name: 'runtime',
    initialState: (): RuntimeState => ({
        logStatus: 'opening',
        now: Date.now(),
        today: toDateKey(Date.now()),
        pastDate: null,
    }),
    reducers: {
        logStatusChanged(runtime, { payload }: PayloadAction<LogStatus>) {
            runtime.logStatus = payload;
        },
        clockRead(runtime, { payload: now }: PayloadAction<number>) {
            const today = toDateKey(now);
            if (today !== runtime.today || now - runtime.now >= LONG_ABSENCE_MS) runtime.pastDate = null;
            runtime.today = today;
            runtime.now = now;
        },
        dateChosen(runtime, { payload: date }: PayloadAction<DateKey>) {
            runtime.pastDate = date < runtime.today ? date : null;
        },
    },
});

export const { clockRead, dateChosen, logStatusChanged } = slice.actions;
export const runtimeReducer = slice.reducer;
