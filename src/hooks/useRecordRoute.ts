import { useRouteParams } from './navigation';
import { useOpeningValue } from './useOpeningValue';
import { isDateKey } from '../domain/dates';
import { findRecord, type RecordIn, type RecordList } from '../domain/days';
import type { DateKey } from '../domain/records';
import { selectMonths } from '../state/log/selectors';
import { selectToday } from '../state/runtime/selectors';

export interface RecordRoute<List extends RecordList> {
    list: List;
    date: DateKey;
    /** Absent for a new record. */
    record?: RecordIn<List>;
}

/** What an editor was opened for: the record of `?id=`, else a new one on `?date=` or today. Null if that record is gone. */
export function useRecordRoute<List extends RecordList>(list: List): RecordRoute<List> | null {
    const { id, date } = useRouteParams();
    return useOpeningValue((state) => {
        if (id === undefined) return { list, date: isDateKey(date) ? date : selectToday(state) };
        const record = findRecord(selectMonths(state), list, String(id));
        return record ? { list, date: record.date, record } : null;
    });
}
