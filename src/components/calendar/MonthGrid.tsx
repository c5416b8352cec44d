import { type ReactElement, useCallback, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData, LocaleConfig } from 'react-native-calendars';

import { DayCell } from './DayCell';
import { datesIn, monthPeriod, monthsOfYear } from '../../domain/dates';
import type { DateKey, MonthKey } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { size, space } from '../../styles';
import { AppText } from '../common';

interface MonthGridProps {
    month: MonthKey;
    selected: DateKey | null;
    /** No later day can be tapped, even one that has records. */
    latest?: DateKey;
    onSelect(date: DateKey): void;
}

/** Seven full-size targets and the border around them. */
export const NARROWEST_CALENDAR = 7 * size.touch + 2;

// The library reads its theme only once, so the card behind it supplies the colour.
const THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const ANY_WEEK_FROM_SUNDAY = { start: '2023-01-01', end: '2023-01-07' };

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

export function MonthGrid({ month, selected, latest, onSelect }: MonthGridProps): ReactElement {
    const { language, date } = useWording();
    const selectDay = useCallback(({ dateString }: DateData) => onSelect(dateString), [onSelect]);
    const tooLate = latest ? datesIn(monthPeriod(month)).filter((day) => day > latest) : [];
    const marks = {
        ...(selected && { [selected]: { selected: true } }),
        ...Object.fromEntries(tooLate.map((day) => [day, { disabled: true }])),
    };

    // The library reads its month aloud when a tab is shown again, in English unless it is given names.
    useLayoutEffect(() => {
        const monthNames = monthsOfYear(month).map((each) => date(each, 'monthName'));
        LocaleConfig.locales[language] = { ...LocaleConfig.locales[''], monthNames };
        LocaleConfig.defaultLocale = language;
    }, [date, language, month]);

    return (
        <Calendar
            key={month}
            current={`${month}-01`}
            firstDay={0}
            hideExtraDays
            disableMonthChange
            customHeader={WeekdayNames}
            dayComponent={DayCell}
            markedDates={marks}
            onDayPress={selectDay}
            theme={THEME}
            style={styles.grid}
            testID="calendar"
        />
    );
}

const styles = StyleSheet.create({
    grid: { paddingLeft: 0, paddingRight: 0 },
    weekdays: { flexDirection: 'row', paddingBottom: space.xs },
    weekday: { flex: 1 },
});
