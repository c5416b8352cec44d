import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryFilter } from '../../domain/historySearch';
import { useAppSelector } from '../../hooks/store';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useWording } from '../../hooks/useWording';
import { selectToday } from '../../state/runtime/selectors';
import { space } from '../../styles';
import { AppButton, BlankSlate } from '../common';

interface NothingListedProps {
    filter: HistoryFilter;
    onShowAll(): void;
}

export function NothingListed({ filter, onShowAll }: NothingListedProps): ReactElement {
    const { t } = useWording();
    const { add } = useRecordActions();
    const today = useAppSelector(selectToday);
    const isFiltered = filter.kind !== 'all' || filter.query.trim() !== '';
    const cause = isFiltered ? 'noMatch' : 'empty';
    return (
        <View style={styles.slate}>
            <BlankSlate
                icon={isFiltered ? 'magnify' : 'calendar-blank-outline'}
                title={t(`history.list.${cause}.title`)}
                message={t(`history.list.${cause}.message`)}
                testID="history-nothing"
            >
                <AppButton
                    label={t(`history.list.${cause}.action`)}
                    onPress={isFiltered ? onShowAll : () => add('swings', today)}
                />
            </BlankSlate>
        </View>
    );
}

const styles = StyleSheet.create({
    slate: { paddingTop: space.md },
});
