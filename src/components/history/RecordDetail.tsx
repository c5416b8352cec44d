import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameDetail } from './GameDetail';
import { JournalDetail } from './JournalDetail';
import { DrillDetail, RestDetail, SwingsDetail } from './PracticeDetails';
import type { HistoryRecord } from '../../domain/history';
import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';
import { AppText, IconTile, KIND_ICONS } from '../common';

function contentOf(record: HistoryRecord): ReactElement {
    switch (record.kind) {
        case 'swings':
            return <SwingsDetail date={record.date} />;
        case 'drill':
            return <DrillDetail entry={record.entry} />;
        case 'journal':
            return <JournalDetail entry={record.entry} />;
        case 'game':
            return <GameDetail game={record.game} />;
        case 'rest':
            return <RestDetail />;
    }
}

/** A record in full, under its date. */
export function RecordDetail({ record }: { record: HistoryRecord }): ReactElement {
    const { date } = useWording();
    return (
        <View style={styles.detail} testID="opened-record">
            <View style={styles.dateline}>
                <IconTile icon={KIND_ICONS[record.kind]} tint={record.kind} />
                <AppText variant="titleMedium" style={styles.date}>
                    {date(record.date, 'full')}
                </AppText>
            </View>
            {contentOf(record)}
        </View>
    );
}

const styles = StyleSheet.create({
    detail: { gap: space.md },
    dateline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    date: { flex: 1 },
});
