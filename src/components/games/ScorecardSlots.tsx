import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { isBaseHit } from '../../domain/batting';
import type { PlateResult } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { spokenAppearance } from '../../i18n/gameWording';
import { board, CONTROL_TEXT_SCALE, radius, space } from '../../styles';
import { AppText, Figure, Icon } from '../common';

interface FilledSlotProps {
    number: number;
    result: PlateResult;
    isSelected: boolean;
    onPress(): void;
}

const RESULT_SIZE = 22;

export function FilledSlot({ number, result, isSelected, onPress }: FilledSlotProps): ReactElement {
    const wording = useWording();
    const numberTone = isSelected ? 'navy' : 'dim';
    const resultTone = isBaseHit(result) ? 'gold' : 'chalk';
    return (
        <Pressable
            role="button"
            aria-label={spokenAppearance(wording, number, result)}
            aria-expanded={isSelected}
            onPress={onPress}
            testID={`appearance-${number}`}
            style={({ pressed }) => [styles.slot, styles.filled, isSelected && styles.selected, pressed && styles.pressed]}
        >
            <View style={styles.number}>
                <AppText variant="labelSmall" tone={numberTone} maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                    {number}
                </AppText>
                <Icon name="pencil-outline" size={12} color={board[numberTone]} />
            </View>
            <Figure size={RESULT_SIZE} tone={isSelected ? 'navy' : resultTone} numberOfLines={1}>
                {wording.t(`games.resultShort.${result}`)}
            </Figure>
        </Pressable>
    );
}

export function EmptySlot({ number, isNext }: { number: number; isNext: boolean }): ReactElement {
    return (
        <View aria-hidden style={[styles.slot, isNext && styles.next]}>
            <AppText variant="labelSmall" tone="dim" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                {number}
            </AppText>
            <Figure size={RESULT_SIZE} tone="dim">
                –
            </Figure>
        </View>
    );
}

const styles = StyleSheet.create({
    slot: {
        flexGrow: 1,
        minWidth: 50,
        paddingHorizontal: 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: board.raised,
    },
    filled: { backgroundColor: board.raised },
    selected: { backgroundColor: board.amber },
    pressed: { opacity: 0.7 },
    next: { borderStyle: 'dashed', borderColor: board.dim },
    number: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
