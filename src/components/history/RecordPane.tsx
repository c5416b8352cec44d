import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RecordButtons } from './RecordButtons';
import { RecordDetail } from './RecordDetail';
import { type HistoryRecord, keyOfRecord } from '../../domain/history';
import { useRecordActions } from '../../hooks/useRecordActions';
import { space } from '../../styles';

/** A tablet reads a record beside the list. The pane keeps its width when empty, so the search field does not jump. */
export function RecordPane({ record }: { record: HistoryRecord | undefined }): ReactElement {
    const { remove } = useRecordActions();
    return (
        <View style={styles.pane}>
            {record && (
                <>
                    <ScrollView key={keyOfRecord(record)} tabIndex={0} style={styles.reader}>
                        <RecordDetail record={record} />
                    </ScrollView>
                    <RecordButtons record={record} onDelete={remove} />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pane: { flex: 1, gap: space.md, paddingTop: space.xs, paddingRight: space.lg, paddingBottom: space.md },
    reader: { flexGrow: 0 },
});
