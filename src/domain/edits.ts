// These change the document in place: call them on a reducer's draft, or on a document that is still being built.
import { monthOf } from './dates';
import { dayAt, goalOn, type RecordIn, type RecordList } from './days';
import { blankDay, type DayLog, type LogDocument, type Months } from './document';
import type { DateKey, DayMeta } from './records';

export interface RecordAddress {
    list: RecordList;
    date: DateKey;
    id: string;
}

export interface RecordChange<List extends RecordList = RecordList> {
    list: List;
    record: RecordIn<List>;
    /** The day that an edited record stood on; it moves if its date has changed. */
    previousDate?: DateKey;
}

export function ensureDay(months: Months, date: DateKey): DayLog {
    const page = (months[monthOf(date)] ??= {});
    return (page[date] ??= blankDay(date));
}

/** The day to write a record to. Its goal is fixed now, so later goal changes leave it alone. */
export function openDay(document: LogDocument, date: DateKey, today: DateKey): DayLog & { meta: DayMeta } {
    const day = ensureDay(document.months, date);
    return Object.assign(day, { meta: day.meta ?? { date, isRest: false, goal: goalOn(document, date, today) } });
}

export function removeRecord(months: Months, { list, date, id }: RecordAddress): void {
    const records = dayAt(months, date)?.[list] ?? [];
    const index = records.findIndex((record) => record.id === id);
    if (index >= 0) records.splice(index, 1);
}

export function putRecord(document: LogDocument, { list, record, previousDate }: RecordChange, today: DateKey): void {
    if (previousDate && previousDate !== record.date) removeRecord(document.months, { list, date: previousDate, id: record.id });
    const day = openDay(document, record.date, today);
    const records: RecordIn<RecordList>[] = day[list];
    const index = records.findIndex(({ id }) => id === record.id);
    records[index < 0 ? records.length : index] = record;
    if (list === 'drillEntries' && index < 0) day.meta.isRest = false;
}

export function setGoalFrom(document: LogDocument, today: DateKey, goal: number): void {
    document.settings.defaultGoal = goal;
    openDay(document, today, today);
    // Days after today exist when records were made in another time zone.
    for (const month of Object.keys(document.months).filter((key) => key >= monthOf(today))) {
        for (const { date, meta } of Object.values(document.months[month] ?? {})) {
            if (meta && date >= today) meta.goal = goal;
        }
    }
}
