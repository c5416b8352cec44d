import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DayPane } from './DayPane';
import { MonthCalendar } from './MonthCalendar';
import { MonthGlance } from './MonthGlance';
import type { DateKey } from '../../domain/records';
import type { CalendarPosition } from '../../hooks/useCalendarPosition';
import { space } from '../../styles';
import { Panes } from '../common';

/** The day's heading and its first record. */
const DAY_PREVIEW_HEIGHT = 120;

export function CalendarView({ position }: { position: CalendarPosition }): ReactElement {
    const { month, date, showDay, showMonth } = position;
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

    return (
        <ScrollView
            ref={scroller}
            onLayout={({ nativeEvent }) => (heights.current.view = nativeEvent.layout.height)}
            contentContainerStyle={styles.content}
        >
            <Panes
                first={
                    <View onLayout={({ nativeEvent }) => (heights.current.calendar = nativeEvent.layout.height)}>
                        <MonthCalendar month={month} selected={date} onSelect={revealDay} onMonthChange={showMonth} />
                    </View>
                }
                second={date ? <DayPane date={date} /> : <MonthGlance month={month} />}
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { padding: space.lg, paddingTop: space.xs },
});
