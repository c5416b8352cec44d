import { type ReactElement, useState } from 'react';

import { AddRecordDialog } from './AddRecordDialog';
import { DateHeading } from './DateHeading';
import { RecordRow } from './RecordRow';
import { keyOfRecord, recordsOn } from '../../domain/history';
import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { openRecord } from '../../hooks/useRecordActions';
import { useWording } from '../../hooks/useWording';
import { selectDay } from '../../state/log/selectors';
import { selectToday } from '../../state/runtime/selectors';
import { AppButton, IconTile, ListRow, RowGroup } from '../common';

export function DayPane({ date }: { date: DateKey }): ReactElement {
    const { t } = useWording();
    const records = useAppSelector((state) => recordsOn(selectDay(state, date)));
    const canAdd = date <= useAppSelector(selectToday);
    const [isAdding, setAdding] = useState(false);
    const add = (): void => setAdding(true);
    const addButton = canAdd && (
        <AppButton look="text" icon="plus" label={t('history.day.add')} onPress={add} testID="add-record" />
    );
    return (
        <>
            <DateHeading date={date} aside={addButton} />
            <RowGroup testID="records-of-day">
                {records.map((record) => (
                    <RecordRow key={keyOfRecord(record)} record={record} onOpen={openRecord} />
                ))}
                {records.length === 0 && (
                    <ListRow
                        title={t('history.day.noRecords')}
                        subtitle={t(canAdd ? 'history.day.empty' : 'history.day.future')}
                        leading={<IconTile icon="calendar-blank-outline" />}
                        chevron={canAdd}
                        onPress={canAdd ? add : undefined}
                    />
                )}
            </RowGroup>
            {isAdding && <AddRecordDialog date={date} onClose={() => setAdding(false)} />}
        </>
    );
}
