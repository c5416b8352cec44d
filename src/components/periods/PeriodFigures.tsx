import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PeriodSummary } from '../../domain/periodSummary';
import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';
import { FigureStrip } from '../common';

const FIGURES = [
    ['practiceDays', 'practice-days'],
    ['goalsMet', 'goals-met'],
    ['bestDay', 'best-day'],
    ['restDays', 'rest-days'],
] as const;

interface PeriodFiguresProps {
    summary: PeriodSummary;
    onNavy?: boolean;
    /** Starts each figure's test id. */
    testID: string;
}

export function PeriodFigures({ summary, onNavy, testID }: PeriodFiguresProps): ReactElement {
    const { t, number } = useWording();
    const figures = FIGURES.map(([name, id]) => ({
        label: t(`progress.figure.${name}`),
        value: number(summary[name]),
        testID: `${testID}-${id}`,
    }));
    // In pairs, so that a narrow phone or large text gives two and two, never three and one.
    return (
        <View style={styles.pairs}>
            {[0, 2].map((first) => (
                <View key={first} style={styles.pair}>
                    <FigureStrip figures={figures.slice(first, first + 2)} onNavy={onNavy} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    pair: { flexGrow: 1, maxWidth: '100%' },
});
