import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { countsAsAtBat, isBaseHit } from '../../domain/batting';
import { PLATE_RESULTS, type PlateResult } from '../../domain/records';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { spokenResult } from '../../i18n/gameWording';
import { CONTROL_TEXT_SCALE, radius, type TintName, usePalette } from '../../styles';
import { AppText } from '../common';

interface ResultGridProps {
    /** The result of the plate appearance that is being changed. */
    current?: PlateResult;
    onPick(result: PlateResult): void;
}

const GROUPS: { tint: TintName; holds(result: PlateResult): boolean }[] = [
    { tint: 'success', holds: isBaseHit },
    { tint: 'neutral', holds: (result) => countsAsAtBat(result) && !isBaseHit(result) },
    { tint: 'amber', holds: (result) => !countsAsAtBat(result) },
];

/** The narrowest window in which the longest name, フライアウト, fits a quarter of the row. */
const FOUR_COLUMN_WIDTH = 375;
const HALF_GAP = 3;

export function ResultGrid({ current, onPick }: ResultGridProps): ReactElement {
    const wording = useWording();
    const palette = usePalette();
    const { width, fontScale } = useFormFactor();
    const fitsFour = width / Math.min(fontScale, CONTROL_TEXT_SCALE) >= FOUR_COLUMN_WIDTH;
    return (
        <View style={styles.grid} testID="result-grid">
            {GROUPS.flatMap(({ tint, holds }) =>
                PLATE_RESULTS.filter(holds).map((result) => (
                    <View key={result} style={[styles.cell, fitsFour ? styles.quarter : styles.third]}>
                        <TouchableRipple
                            borderless
                            role="button"
                            aria-label={spokenResult(wording, result)}
                            onPress={() => onPick(result)}
                            testID={`result-${result}`}
                            style={[styles.key, { backgroundColor: palette.tint[tint][result === current ? 'text' : 'fill'] }]}
                        >
                            <AppText
                                variant="labelMedium"
                                tone={result === current ? 'onPrimary' : tint}
                                centered
                                maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                            >
                                {wording.t(`baseball.result.${result}`)}
                            </AppText>
                        </TouchableRipple>
                    </View>
                ))
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
    cell: { flexGrow: 1, padding: HALF_GAP },
    // A little short, then grown to fit, so that rounding never wraps a row early.
    quarter: { flexBasis: '24%' },
    third: { flexBasis: '32%' },
    key: { height: 54, justifyContent: 'center', borderRadius: radius.md },
});
