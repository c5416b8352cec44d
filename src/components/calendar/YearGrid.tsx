import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DottedCell } from './DottedCell';
import { addMonths, januaryOf, monthsOfYear } from '../../domain/dates';
import { kindsIn } from '../../domain/history';
import type { MonthKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectMonthPage } from '../../state/history/selectors';
import { space } from '../../styles';
import { AppText, Pager } from '../common';

interface YearGridProps {
    current: MonthKey;
    last: MonthKey;
    onPick(month: MonthKey): void;
}

function MonthCell({ month, current, last, onPick }: YearGridProps & { month: MonthKey }): ReactElement {
    const { date } = useWording();
    const kinds = useAppSelector((state) => kindsIn(selectMonthPage(state, month)));
    return (
        <View style={styles.month}>
            <DottedCell
                text={date(month, 'monthShort')}
                spokenName={date(month, 'month')}
                kinds={kinds}
                selected={month === current}
                disabled={month > last}
                onPress={() => onPick(month)}
                testID={`jump-${month}`}
            />
        </View>
    );
}

/** A year's months, for the quick jump to any of them. */
export function YearGrid(choice: YearGridProps): ReactElement {
    const { t, date } = useWording();
    const [january, setJanuary] = useState(januaryOf(choice.current));
    const nextJanuary = addMonths(january, 12);
    return (
        <View style={styles.year}>
            <Pager
                previous={{
                    label: t('history.calendar.previousYear'),
                    onPress: () => setJanuary(addMonths(january, -12)),
                    testID: 'jump-previous-year',
                }}
                next={{
                    label: t('history.calendar.nextYear'),
                    onPress: () => setJanuary(nextJanuary),
                    disabled: nextJanuary > choice.last,
                    testID: 'jump-next-year',
                }}
            >
                <AppText variant="titleMedium" aria-live="polite">
                    {date(january, 'year')}
                </AppText>
            </Pager>
            <View style={styles.months}>
                {monthsOfYear(january).map((month) => (
                    <MonthCell key={month} month={month} {...choice} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    year: { gap: space.md },
    months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
    month: { width: '25%' },
});
