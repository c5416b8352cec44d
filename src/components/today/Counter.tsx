import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { DateKey } from '../../domain/records';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { board, CONTROL_TEXT_SCALE, radius, size, space } from '../../styles';
import { AppText, Icon, TextScaleLimit } from '../common';
import { RingedCount } from './RingedCount';
import { StatusLine } from './StatusLine';

export type CounterDialog = 'goal' | 'several';

interface CounterProps {
    date: DateKey;
    ringSize: number;
    onOpen(dialog: CounterDialog): void;
}

export function Counter({ date, ringSize, onOpen }: CounterProps): ReactElement {
    const { t } = useWording();
    // An upright tablet has height to spare, so the button leaves the ring its whole width.
    const { isTall } = useFormFactor();
    const addSeveral = (
        <Pressable
            role="button"
            onPress={() => onOpen('several')}
            testID="add-several"
            style={({ pressed }) => [styles.several, isTall ? styles.below : styles.beside, pressed && styles.pressed]}
        >
            <View style={styles.severalTile}>
                <Icon name="plus-box-multiple-outline" color={board.chalk} />
            </View>
            <AppText variant="labelSmall" tone="chalk" centered maxFontSizeMultiplier={1.15}>
                {t('today.several.title')}
            </AppText>
        </Pressable>
    );
    return (
        <View style={styles.counter}>
            <View style={styles.stage}>
                <RingedCount date={date} ringSize={ringSize} onEditGoal={() => onOpen('goal')} />
                {!isTall && addSeveral}
            </View>
            <TextScaleLimit value={CONTROL_TEXT_SCALE}>
                <StatusLine date={date} />
            </TextScaleLimit>
            {isTall && addSeveral}
        </View>
    );
}

const styles = StyleSheet.create({
    counter: { paddingTop: space.sm },
    stage: { alignItems: 'center' },
    several: { alignItems: 'center', gap: 2 },
    beside: { position: 'absolute', right: 4, bottom: -4, width: 84 },
    below: { alignSelf: 'center', marginTop: space.xl },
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
