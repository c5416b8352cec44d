import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { addMonths } from '../../domain/dates';
import type { MonthKey } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { radius, size, space } from '../../styles';
import { AppText, Icon, Pager } from '../common';

interface MonthPagerProps {
    month: MonthKey;
    last: MonthKey;
    onChange(month: MonthKey): void;
    /** The month's name was tapped. */
    onJump(): void;
}

export function MonthPager({ month, last, onChange, onJump }: MonthPagerProps): ReactElement {
    const { t, date } = useWording();
    const title = date(month, 'month');

    const step = (months: number): void => {
        const next = addMonths(month, months);
        onChange(next);
        AccessibilityInfo.announceForAccessibility(date(next, 'month'));
    };

    return (
        <Pager
            previous={{
                label: t('history.calendar.previousMonth'),
                onPress: () => step(-1),
                testID: 'calendar-previous',
            }}
            next={{
                label: t('history.calendar.nextMonth'),
                onPress: () => step(1),
                disabled: month >= last,
                testID: 'calendar-next',
            }}
        >
            <TouchableRipple
                borderless
                role="button"
                aria-label={t('history.calendar.jumpFrom', { month: title })}
                onPress={onJump}
                testID="calendar-jump"
                style={styles.button}
            >
                <View style={styles.title}>
                    <AppText variant="titleMedium" testID="calendar-month">
                        {title}
                    </AppText>
                    <Icon name="menu-down" />
                </View>
            </TouchableRipple>
        </Pager>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.md },
    title: { flexDirection: 'row', alignItems: 'center', minHeight: size.touch, paddingLeft: space.md },
});
