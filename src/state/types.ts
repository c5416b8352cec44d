import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { DocumentStore } from '../db/documentStore';
import type { SaveQueue } from '../db/saveQueue';
import type { LogDocument } from '../domain/document';
import type { Services } from '../services';
import type { SignInState } from './account/slice';
import type { PremiumState } from './premium/slice';
import type { RemindersState } from './reminders/slice';
import type { RuntimeState } from './runtime/slice';

export interface RootState {
    /** Saved after every change. The rest is gone when the app closes. */
    log: LogDocument;
    runtime: RuntimeState;
    premium: PremiumState;
    signIn: SignInState;
    reminders: RemindersState;
}

export interface ThunkExtra {
    services: Services;
    documentStore: DocumentStore;
    saveQueue: SaveQueue;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
/** Resolves true once the change is on disk. */
export type SavingThunk = AppThunk<Promise<boolean>>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
