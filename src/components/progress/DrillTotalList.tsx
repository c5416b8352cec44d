import type { ReactElement } from 'react';

import type { DrillTotal } from '../../domain/drillTotals';
import { AppText, Heading, ListRow, Panel, Quantity, RowGroup } from '../common';

interface DrillTotalListProps {
    title: string;
    totals: DrillTotal[];
    whenEmpty: string;
}

export function DrillTotalList({ title, totals, whenEmpty }: DrillTotalListProps): ReactElement {
    return (
        <>
            <Heading title={title} />
            {totals.length === 0 ? (
                <Panel>
                    <AppText tone="muted">{whenEmpty}</AppText>
                </Panel>
            ) : (
                <RowGroup>
                    {totals.map(({ drill, amount }) => (
                        <ListRow
                            key={drill.id}
                            accessible
                            title={drill.name}
                            trailing={<Quantity value={amount} unit={drill.unit} />}
                            testID="drill-total"
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
}
