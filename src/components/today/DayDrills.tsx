import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { DrillEntry } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { selectDrillsById } from '../../state/drills/selectors';
import { ListRow, Quantity, RowGroup } from '../common';

const EntryRow = memo(function EntryRow({ entry: { id, drillId, amount } }: { entry: DrillEntry }): ReactElement | null {
    const drill = useAppSelector((state) => selectDrillsById(state).get(drillId));
    if (!drill) return null;
    return (
        <ListRow
            title={drill.name}
            trailing={<Quantity value={amount} unit={drill.unit} />}
            onPress={() => router.navigate({ pathname: '/drill-entry', params: { id } })}
            testID="day-drill"
        />
    );
});

export function DayDrills({ entries }: { entries: readonly DrillEntry[] }): ReactElement {
    return (
        <RowGroup>
            {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
            ))}
        </RowGroup>
    );
}
