import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Figure } from './Figure';
import type { DrillUnit } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';

interface QuantityProps {
    value: number;
    unit: DrillUnit | 'swings';
}

/** A figure and its unit, lined up down a list. */
export function Quantity({ value, unit }: QuantityProps): ReactElement {
    const wording = useWording();
    return (
        <View style={styles.quantity}>
            <Figure>{wording.number(value)}</Figure>
            <AppText variant="bodySmall" tone="muted" style={styles.unit}>
                {wording.unit(value, unit)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    quantity: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    unit: { minWidth: 32 },
});
