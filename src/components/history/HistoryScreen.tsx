import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CalendarView } from './CalendarView';
import { ListView } from './ListView';
import { NO_FILTER } from '../../domain/historySearch';
import { useCalendarPosition } from '../../hooks/useCalendarPosition';
import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';
import { AppButton, IconAction, Page, Segments } from '../common';

const VIEWS = ['calendar', 'list'] as const;

type HistoryView = (typeof VIEWS)[number];

/** Holds the calendar's position and the list's filter, so each outlasts a look at the other view. */
export function HistoryScreen(): ReactElement {
    const { t } = useWording();
    const position = useCalendarPosition();
    const [view, setView] = useState<HistoryView>('calendar');
    const [filter, setFilter] = useState(NO_FILTER);
    // Each tap on the magnifier opens the list afresh: at its top, with the search field focused.
    const [searchTaps, setSearchTaps] = useState(0);

    const show = (next: HistoryView, taps = 0): void => {
        setView(next);
        setSearchTaps(taps);
    };

    const actions = (
        <>
            {view === 'calendar' && !position.isOnToday && (
                <AppButton look="onNavy" label={t('today.backToToday')} onPress={position.showToday} testID="calendar-today" />
            )}
            <IconAction
                icon="magnify"
                tone="chalk"
                label={t('history.list.search')}
                onPress={() => show('list', searchTaps + 1)}
                testID="open-search"
            />
        </>
    );

    return (
        <Page isTab hasAd scrolls={false} title={t('common.tabs.history')} actions={actions} testID="history">
            <View style={styles.views}>
                <Segments
                    options={VIEWS.map((value) => ({ value, label: t(`history.view.${value}`), testID: `history-${value}` }))}
                    value={view}
                    onChange={show}
                />
            </View>
            <GestureHandlerRootView>
                {view === 'calendar' ? (
                    <CalendarView position={position} />
                ) : (
                    <ListView key={searchTaps} filter={filter} onChange={setFilter} autoFocus={searchTaps > 0} />
                )}
            </GestureHandlerRootView>
        </Page>
    );
}

const styles = StyleSheet.create({
    views: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
