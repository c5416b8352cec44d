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
                <ScrollView key={keyOfRecord(record)} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                    <RecordDetail record={record} />
                    <RecordButtons record={record} onDelete={remove} />
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pane: { flex: 1 },
    content: { gap: space.lg, paddingTop: space.xs, paddingRight: space.lg, paddingBottom: space.lg },
});
