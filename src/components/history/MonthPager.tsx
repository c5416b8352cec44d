import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MonthJumpDialog } from './MonthJumpDialog';
import { addMonths } from '../../domain/dates';
import type { MonthKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectLastCalendarMonth } from '../../state/history/selectors';
import { CONTROL_TEXT_SCALE, radius, size, space } from '../../styles';
import { AppText, Icon, Pager } from '../common';

interface MonthPagerProps {
    month: MonthKey;
    onChange(month: MonthKey): void;
}

export function MonthPager({ month, onChange }: MonthPagerProps): ReactElement {
    const { t, date } = useWording();
    const lastMonth = useAppSelector(selectLastCalendarMonth);
    const [isJumping, setJumping] = useState(false);
    const title = date(month, 'month');

    const jump = (picked: MonthKey): void => {
        setJumping(false);
        onChange(picked);
    };

    return (
        <>
            <Pager
                previous={{
                    label: t('history.calendar.previousMonth'),
                    onPress: () => onChange(addMonths(month, -1)),
                    testID: 'calendar-previous',
                }}
                next={{
                    label: t('history.calendar.nextMonth'),
                    onPress: () => onChange(addMonths(month, 1)),
                    disabled: month >= lastMonth,
                    testID: 'calendar-next',
                }}
            >
                <TouchableRipple
                    borderless
                    role="button"
                    aria-label={t('history.calendar.jumpFrom', { month: title })}
                    onPress={() => setJumping(true)}
                    testID="calendar-jump"
                    style={styles.button}
                >
                    <View style={styles.title}>
                        <AppText variant="titleMedium" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} testID="calendar-month">
                            {title}
                        </AppText>
                        <Icon name="menu-down" />
                    </View>
                </TouchableRipple>
            </Pager>
            {isJumping && <MonthJumpDialog current={month} last={lastMonth} onPick={jump} onClose={() => setJumping(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.md },
    title: { flexDirection: 'row', alignItems: 'center', minHeight: size.touch, paddingLeft: space.md },
});
