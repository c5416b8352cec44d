import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { datesIn, dayOfMonth } from '../../domain/dates';
import { recentDays } from '../../domain/recentDays';
import type { DateKey } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useWording } from '../../hooks/useWording';
import { selectLoggingDate, selectToday } from '../../state/runtime/selectors';
import { dateChosen } from '../../state/runtime/slice';
import { board, radius } from '../../styles';
import { AppText, Arc, Figure, firstLap, Icon, KIND_ICONS } from '../common';

export const WEEK_STRIP_HEIGHT = 66;

const RING_SIZE = 34;

function DayRing({ date }: { date: DateKey }): ReactElement {
    const { t, date: wordDate } = useWording();
    const dispatch = useAppDispatch();
    const selected = useAppSelector((state) => selectLoggingDate(state) === date);
    const { swings, goal, isMet, isRest } = useDayProgress(date);
    const spoken = [
        wordDate(date, 'long'),
        t('today.progress', { swings, goal }),
        isMet && t('today.goalMet'),
        isRest && t('today.restDay'),
    ];
    return (
        <Pressable
            role="radio"
            aria-checked={selected}
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => dispatch(dateChosen(date))}
            testID={`week-${date}`}
            style={({ pressed }) => [styles.day, (selected || pressed) && styles.selected]}
        >
            <AppText variant="labelSmall" tone={selected ? 'chalk' : 'dim'} maxFontSizeMultiplier={1.15}>
                {wordDate(date, 'weekday')}
            </AppText>
            <View style={styles.ring}>
                <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
                    <Arc size={RING_SIZE} thickness={4} {...firstLap(swings / goal)} />
                </Svg>
                {isRest ? (
                    <Icon name={KIND_ICONS.rest} size={16} color={board.dim} />
                ) : (
                    <Figure size={16} tone="chalk" allowFontScaling={false}>
                        {dayOfMonth(date)}
                    </Figure>
                )}
            </View>
        </Pressable>
    );
}

export function WeekStrip(): ReactElement {
    const week = recentDays(useAppSelector(selectToday), useAppSelector(selectLoggingDate));
    return (
        <View role="radiogroup" style={styles.strip}>
            {datesIn(week).map((date) => (
                <DayRing key={date} date={date} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', minHeight: WEEK_STRIP_HEIGHT, paddingHorizontal: 6 },
    day: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: radius.md },
    selected: { backgroundColor: board.raised },
    ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
