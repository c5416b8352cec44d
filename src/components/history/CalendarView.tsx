import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DayPane } from './DayPane';
import { MonthCalendar } from './MonthCalendar';
import { MonthGlance } from './MonthGlance';
import type { DateKey } from '../../domain/records';
import type { CalendarPosition } from '../../hooks/useCalendarPosition';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';
import { AppText, Panes } from '../common';

/** The day's heading and its first record. */
const DAY_PREVIEW_HEIGHT = 120;

export function CalendarView({ position }: { position: CalendarPosition }): ReactElement {
    const { month, date, showDay, showMonth } = position;
    const { t } = useWording();
    const { isTall } = useFormFactor();
    const scroller = useRef<ScrollView>(null);
    const heights = useRef({ view: 0, calendar: 0 });

    // On a short phone the calendar fills the screen, and a tap would seem to do nothing.
    const revealDay = useCallback(
        (tapped: DateKey) => {
            showDay(tapped);
            const hidden = heights.current.calendar + DAY_PREVIEW_HEIGHT - heights.current.view;
            if (hidden > 0) scroller.current?.scrollTo({ y: hidden, animated: false });
        },
        [showDay]
    );

    // Without room below the calendar, the month's figures stand in for a day's records until one is tapped.
    const glance = <MonthGlance month={month} />;
    const withoutDay = (
        <>
            {!isTall && glance}
            <AppText variant="bodySmall" tone="muted" centered style={isTall && styles.alone}>
                {t('history.month.hint')}
            </AppText>
        </>
    );

    return (
        <ScrollView
            ref={scroller}
            onLayout={({ nativeEvent }) => (heights.current.view = nativeEvent.layout.height)}
            contentContainerStyle={styles.content}
        >
            <Panes
                first={
                    <>
                        <View onLayout={({ nativeEvent }) => (heights.current.calendar = nativeEvent.layout.height)}>
                            <MonthCalendar month={month} selected={date} onSelect={revealDay} onMonthChange={showMonth} />
                        </View>
                        {isTall && glance}
                    </>
                }
                second={date ? <DayPane date={date} /> : withoutDay}
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { padding: space.lg, paddingTop: space.xs },
    alone: { paddingTop: space.xl },
});
