import type { ListRenderItem } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { DateHeading } from './DateHeading';
import { ListFilters, type ListFiltersProps } from './ListFilters';
import { NothingListed } from './NothingListed';
import { RecordPane } from './RecordPane';
import { RecordRow } from './RecordRow';
import { type HistoryRecord, nearestRecord } from '../../domain/history';
import { matchingSentence, NO_FILTER } from '../../domain/historySearch';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useHistorySearch } from '../../hooks/useHistorySearch';
import { openRecord } from '../../hooks/useRecordActions';
import { space } from '../../styles';
import { GroupedRow } from '../common';
import { LongList } from '../lists';

// A browser takes any scroll for a drag, even the one caused by results getting fewer.
const KEYBOARD_DISMISSAL = Platform.OS === 'web' ? 'none' : 'on-drag';

export function ListView({ autoFocus, ...filters }: ListFiltersProps): ReactElement {
    // The list mounts afresh on each return to it, which must not bring the keyboard back.
    const [owesFocus, setOwesFocus] = useState(autoFocus);
    useFocusEffect(useCallback(() => () => setOwesFocus(false), []));

    const { isTablet } = useFormFactor();
    const { records, applied, showOlder } = useHistorySearch(filters.filter);
    const [picked, pick] = useState<HistoryRecord>();
    const beside = isTablet ? nearestRecord(records, picked) : undefined;

    const renderRecord = useCallback<ListRenderItem<HistoryRecord>>(
        ({ item, index }) => {
            const startsDay = records[index - 1]?.date !== item.date;
            return (
                <>
                    {startsDay && (
                        <View style={styles.heading}>
                            <DateHeading date={item.date} />
                        </View>
                    )}
                    <GroupedRow isFirst={startsDay} isLast={records[index + 1]?.date !== item.date}>
                        <RecordRow
                            record={item}
                            found={item.kind === 'journal' ? matchingSentence(item.entry, applied.query) : undefined}
                            isCurrent={item === beside}
                            onOpen={isTablet ? pick : openRecord}
                        />
                    </GroupedRow>
                </>
            );
        },
        [applied.query, beside, isTablet, pick, records]
    );

    return (
        <View style={styles.panes}>
            <View style={styles.pane}>
                <LongList
                    data={records}
                    renderItem={renderRecord}
                    onEndReached={showOlder}
                    onEndReachedThreshold={2}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode={KEYBOARD_DISMISSAL}
                    ListHeaderComponent={<ListFilters {...filters} autoFocus={owesFocus} />}
                    ListEmptyComponent={<NothingListed filter={applied} onShowAll={() => filters.onChange(NO_FILTER)} />}
                    contentContainerStyle={styles.content}
                    testID="history-records"
                />
            </View>
            {isTablet && <RecordPane record={beside} />}
        </View>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
    heading: { paddingTop: space.md, paddingBottom: 6 },
});
