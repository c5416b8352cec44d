import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { addDays, isSameYear } from '../../domain/dates';
import { ignoreSecondTap } from '../../hooks/secondTap';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectLoggingDate, selectOffersOtherDay, selectToday } from '../../state/runtime/selectors';
import { dateChosen } from '../../state/runtime/slice';
import { board, CONTROL_TEXT_SCALE, size, space } from '../../styles';
import { AppText } from '../common';

/** Says when taps go to a past day and leads back; after midnight, offers the day just ended. */
export function DayBanner(): ReactElement | null {
    const { t, date: wordDate } = useWording();
    const dispatch = useAppDispatch();
    const today = useAppSelector(selectToday);
    const date = useAppSelector(selectLoggingDate);
    const isShown = useAppSelector(selectOffersOtherDay);
    const isPast = date !== today;
    if (!isShown) return null;

    const text = { tone: isPast ? 'navy' : 'chalk', maxFontSizeMultiplier: CONTROL_TEXT_SCALE } as const;
    const switchDay = (): void => {
        ignoreSecondTap();
        dispatch(dateChosen(isPast ? today : addDays(today, -1)));
    };
    return (
        <TouchableRipple
            role="button"
            onPress={switchDay}
            testID={isPast ? 'back-to-today' : 'log-to-yesterday'}
            style={isPast ? styles.past : styles.lateNight}
        >
            <View style={styles.content}>
                <AppText {...text} variant="bodySmall">
                    {isPast
                        ? t('today.loggingTo', { date: wordDate(date, isSameYear(date, today) ? 'short' : 'withYear') })
                        : t('today.lateNight')}
                </AppText>
                <AppText {...text} variant="labelMedium" style={styles.action}>
                    {t(isPast ? 'today.backToToday' : 'today.logToYesterday')}
                </AppText>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    past: { backgroundColor: board.amber, marginBottom: space.xs },
    lateNight: { backgroundColor: board.raised, marginBottom: space.xs },
    content: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: space.sm,
        minHeight: size.touch,
        paddingHorizontal: space.lg,
    },
    action: { textDecorationLine: 'underline' },
});
