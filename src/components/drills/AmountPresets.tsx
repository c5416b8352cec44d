import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { DrillUnit } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { radius, size, space, usePalette } from '../../styles';
import { Figure } from '../common';

interface AmountPresetsProps {
    unit: DrillUnit;
    onChoose(amount: number): void;
}

const ROUND_AMOUNTS: Record<DrillUnit, number[]> = {
    reps: [10, 20, 30, 50],
    minutes: [10, 15, 30, 60],
    balls: [20, 30, 50, 100],
};

/** Round amounts, for a thumb in a batting glove. */
export function AmountPresets({ unit, onChoose }: AmountPresetsProps): ReactElement {
    const wording = useWording();
    const { fill } = usePalette().tint.drill;
    return (
        <View style={styles.row}>
            {ROUND_AMOUNTS[unit].map((amount) => (
                <TouchableRipple
                    key={amount}
                    borderless
                    role="button"
                    aria-label={wording.amount(amount, unit)}
                    onPress={() => onChoose(amount)}
                    style={[styles.amount, { backgroundColor: fill }]}
                >
                    <Figure tone="drill">{String(amount)}</Figure>
                </TouchableRipple>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.sm },
    amount: { flex: 1, minHeight: size.button, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
});
