import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type Tone } from './AppText';
import { Figure } from './Figure';
import { space } from '../../styles';

export interface LabelledFigure {
    label: string;
    value: string;
    /** What a screen reader says, where the figure is not read as it is written. */
    spoken?: string;
    size?: number;
    tone?: Tone;
    testID?: string;
}

interface FigureStripProps {
    figures: LabelledFigure[];
    onNavy?: boolean;
}

export function FigureStrip({ figures, onNavy }: FigureStripProps): ReactElement {
    return (
        <View style={styles.strip}>
            {figures.map(({ label, value, spoken = value, size = 28, tone = onNavy ? 'chalk' : 'text', testID }) => (
                <View key={label} accessible role="group" aria-label={`${label} ${spoken}`} style={styles.cell}>
                    <Figure size={size} tone={tone} testID={testID}>
                        {value}
                    </Figure>
                    <AppText variant="labelSmall" tone={onNavy ? 'dim' : 'muted'} centered>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
    cell: { flexGrow: 1, alignItems: 'center' },
});
