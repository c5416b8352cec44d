import { createAction } from '@reduxjs/toolkit';

import type { LogDocument, Months } from '../../domain/document';

export const documentLoaded = createAction<LogDocument>('log/loaded');
export const olderMonthsLoaded = createAction<Months>('log/olderMonthsLoaded');
/** A restore. Commit it like any other change. */
export const documentReplaced = createAction<LogDocument>('log/replaced');
/** Saving failed for good; the payload is what is on disk. */
export const saveAbandoned = createAction<LogDocument>('log/saveAbandoned');
/** A commit reached the disk; the payload holds the types of its actions. */
export const changeSaved = createAction<string[]>('log/changeSaved');
