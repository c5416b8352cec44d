import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useWording } from '../../hooks/useWording';
import { selectToday } from '../../state/runtime/selectors';
import { board, size, space } from '../../styles';
import { AppText, Figure, Icon } from '../common';
import { GoalRing } from './GoalRing';

interface RingedCountProps {
    date: DateKey;
    ringSize: number;
    onEditGoal(): void;
}

const SMALL_RING = 190;
// A phone's screen reader is told of each tap directly; a browser's needs a live region.
const LIVE_REGION = Platform.OS === 'web' ? 'polite' : undefined;

export function RingedCount({ date, ringSize, onEditGoal }: RingedCountProps): ReactElement {
    const { t, number } = useWording();
    const { swings, goal } = useDayProgress(date);
    // A goal changes from today forward, so a past day's cannot be edited.
    const isToday = useAppSelector(selectToday) === date;
    const count = number(swings);
    const goalText = (
        <AppText
            variant={ringSize < SMALL_RING || (goal >= 1000 && ringSize < 240) ? 'labelSmall' : 'bodyMedium'}
            tone="dim"
            allowFontScaling={false}
        >
            {t('today.beforeGoal')}
            <Text testID="swing-goal">{number(goal)}</Text>
            {t('today.afterGoal')}
        </AppText>
    );
    return (
        <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
            {/* The ring reads its size once, and another day's goal is not a goal just reached. */}
            <GoalRing key={`${date}/${ringSize}`} laps={swings / goal} size={ringSize} />
            <Figure
                size={ringSize * Math.min(0.38, 1.5 / count.length)}
                tone="chalk"
                allowFontScaling={false}
                aria-live={LIVE_REGION}
                testID="swing-count"
            >
                {count}
            </Figure>
            {isToday ? (
                <Pressable
                    role="button"
                    aria-label={t('today.goal.change', { goal })}
                    onPress={onEditGoal}
                    style={({ pressed }) => [styles.goal, pressed && styles.pressed]}
                >
                    {goalText}
                    <Icon name="pencil-outline" size={14} color={board.dim} />
                </Pressable>
            ) : (
                <View style={styles.goal}>{goalText}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center', paddingTop: space.md },
    goal: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: size.touch, marginTop: -space.lg },
    pressed: { opacity: 0.6 },
});
