import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DateKey } from '../../domain/records';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useWording } from '../../hooks/useWording';
import { board, radius, size, space } from '../../styles';
import { AppText, Figure, Icon } from '../common';
import { GoalRing } from './GoalRing';
import { StatusLine } from './StatusLine';

export type CounterDialog = 'goal' | 'several';

interface CounterProps {
    date: DateKey;
    ringSize: number;
    onOpen(dialog: CounterDialog): void;
}

const SMALL_RING = 190;
// A phone's screen reader is told of each tap directly; a browser's needs a live region.
const LIVE_REGION = Platform.OS === 'web' ? 'polite' : undefined;

function RingedCount({ date, ringSize, onOpen }: CounterProps): ReactElement {
    const { t, number } = useWording();
    const { swings, goal } = useDayProgress(date);
    const count = number(swings);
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
            <Pressable
                role="button"
                aria-label={t('today.goal.change', { goal })}
                onPress={() => onOpen('goal')}
                style={({ pressed }) => [styles.goal, pressed && styles.pressed]}
            >
                <AppText
                    variant={ringSize < SMALL_RING || (goal >= 1000 && ringSize < 240) ? 'labelSmall' : 'bodyMedium'}
                    tone="dim"
                    allowFontScaling={false}
                >
                    {t('today.beforeGoal')}
                    <Text testID="swing-goal">{number(goal)}</Text>
                    {t('today.afterGoal')}
                </AppText>
                <Icon name="pencil-outline" size={14} color={board.dim} />
            </Pressable>
        </View>
    );
}

export function Counter(props: CounterProps): ReactElement {
    const { t } = useWording();
    return (
        <View style={styles.counter}>
            <View style={styles.stage}>
                <RingedCount {...props} />
                <Pressable
                    role="button"
                    onPress={() => props.onOpen('several')}
                    testID="add-several"
                    style={({ pressed }) => [styles.several, pressed && styles.pressed]}
                >
                    <View style={styles.severalTile}>
                        <Icon name="plus-box-multiple-outline" color={board.chalk} />
                    </View>
                    <AppText variant="labelSmall" tone="chalk" centered maxFontSizeMultiplier={1.15}>
                        {t('today.several.title')}
                    </AppText>
                </Pressable>
            </View>
            <StatusLine date={props.date} />
        </View>
    );
}

const styles = StyleSheet.create({
    counter: { paddingTop: space.sm },
    stage: { alignItems: 'center' },
    ring: { alignItems: 'center', justifyContent: 'center', paddingTop: space.md },
    goal: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: size.touch, marginTop: -space.lg },
    several: { position: 'absolute', right: 6, bottom: -4, width: 80, alignItems: 'center', gap: 2 },
    severalTile: {
        width: size.button,
        height: size.button,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.md,
        backgroundColor: board.raised,
    },
    pressed: { opacity: 0.6 },
});
