import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why a reminder that the player wants will not come. */
export type ReminderObstacle = 'refused' | 'withdrawn' | 'unsupported' | 'failed';

export interface RemindersState {
    obstacle: ReminderObstacle | null;
}

const initialState: RemindersState = { obstacle: null };

const slice = createSlice({
    name: 'reminders',
    initialState,
    reducers: {
        obstacleChanged(reminders, { payload }: PayloadAction<ReminderObstacle | null>) {
            reminders.obstacle = payload;
        },
    },
    selectors: { selectReminderObstacle: ({ obstacle }) => obstacle },
});

export const { obstacleChanged } = slice.actions;
export const { selectReminderObstacle } = slice.selectors;
export const remindersReducer = slice.reducer;
