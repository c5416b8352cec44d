import { type HistoryRecord, LIST_OF_KIND } from '../../domain/history';
import { deleteSwings, markRest } from '../practice/thunks';
import { deleteRecord } from '../records/thunks';
import type { SavingThunk } from '../types';

export type RecordToDelete = Pick<HistoryRecord, 'kind' | 'id' | 'date'>;

export function deleteHistoryRecord({ kind, id, date }: RecordToDelete): SavingThunk {
    if (kind === 'swings') return deleteSwings(date);
    if (kind === 'rest') return markRest(date, false);
    return deleteRecord({ list: LIST_OF_KIND[kind], date, id });
}
