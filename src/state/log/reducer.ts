import { freeze, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { documentLoaded, documentReplaced, olderMonthsLoaded, saveAbandoned } from './actions';
import { blankDocument, type LogDocument, withOlderMonths } from '../../domain/document';
import { drillsReducer } from '../drills/slice';
import { practiceReducer } from '../practice/slice';
import { preferencesReducer } from '../preferences/slice';
import { recordsReducer } from '../records/slice';
import { setsReducer } from '../sets/slice';

// Every area's slice works on the whole document, because the document is cut by month, not by area.
const AREA_REDUCERS = [practiceReducer, recordsReducer, drillsReducer, setsReducer, preferencesReducer];

const swapsDocument = isAnyOf(documentLoaded, documentReplaced, saveAbandoned);

/** Immer does not descend into a frozen object; otherwise the first tap would freeze every record. */
function withFrozenMonths(log: LogDocument): LogDocument {
    for (const page of Object.values(log.months)) freeze(page);
    return log;
}

export function logReducer(log: LogDocument = blankDocument(), action: UnknownAction): LogDocument {
    if (swapsDocument(action)) return withFrozenMonths(action.payload);
    if (olderMonthsLoaded.match(action)) return withFrozenMonths(withOlderMonths(log, action.payload));
    return AREA_REDUCERS.reduce((next, reducer) => reducer(next, action), log);
}
