import { type ReactElement, useCallback, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData, LocaleConfig } from 'react-native-calendars';

import { DayCell } from './DayCell';
import { KindLegend } from './KindDots';
import { MonthPager } from './MonthPager';
import { datesIn } from '../../domain/dates';
import { monthsOfYear } from '../../domain/history';
import type { DateKey, MonthKey } from '../../domain/records';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { size, space } from '../../styles';
import { AppText, Panel } from '../common';

interface MonthCalendarProps {
    month: MonthKey;
    selected: DateKey | null;
    onSelect(date: DateKey): void;
    onMonthChange(month: MonthKey): void;
}

// The library reads its theme only once, so the card behind it supplies the colour.
const THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const ANY_WEEK_FROM_SUNDAY = { start: '2023-01-01', end: '2023-01-07' };
/** Seven full-size targets and the card's border. */
const NARROWEST_CARD = 7 * size.touch + 2;

function WeekdayNames(): ReactElement {
    const wording = useWording();
    return (
        <View aria-hidden style={styles.weekdays}>
            {datesIn(ANY_WEEK_FROM_SUNDAY).map((date) => (
                <AppText key={date} variant="labelSmall" tone="muted" centered maxFontSizeMultiplier={1.15} style={styles.weekday}>
                    {wording.date(date, 'weekday')}
                </AppText>
            ))}
        </View>
    );
}

export function MonthCalendar({ month, selected, onSelect, onMonthChange }: MonthCalendarProps): ReactElement {
    const { language, date } = useWording();
    const { width } = useFormFactor();
    const intoMargins = Math.min(0, (width - NARROWEST_CARD) / 2 - space.lg);
    const selectDay = useCallback(({ dateString }: DateData) => onSelect(dateString), [onSelect]);

    // The library reads its month aloud when the tab is shown again, in English unless it is given names.
    useLayoutEffect(() => {
        const monthNames = monthsOfYear(month).map((each) => date(each, 'monthName'));
        LocaleConfig.locales[language] = { ...LocaleConfig.locales[''], monthNames };
        LocaleConfig.defaultLocale = language;
    }, [date, language, month]);

    return (
        <Panel style={[styles.card, { marginHorizontal: intoMargins }]}>
            <MonthPager month={month} onChange={onMonthChange} />
            <Calendar
                key={month}
                current={`${month}-01`}
                firstDay={0}
                hideExtraDays
                disableMonthChange
                customHeader={WeekdayNames}
                dayComponent={DayCell}
                markedDates={selected ? { [selected]: { selected: true } } : undefined}
                onDayPress={selectDay}
                theme={THEME}
                style={styles.grid}
                testID="calendar"
            />
            <KindLegend />
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: 0, paddingTop: space.xs, paddingBottom: 10, gap: space.xs },
    grid: { paddingLeft: 0, paddingRight: 0 },
    weekdays: { flexDirection: 'row', paddingBottom: space.xs },
    weekday: { flex: 1 },
});
