import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparisonRow } from './rows';
import { SIDES } from '../../domain/comparison';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { CONTROL_TEXT_SCALE, space } from '../../styles';
import { AppText, Figure, RowGroup } from '../common';

/** Below this width, at normal text size, a label takes a line of its own. */
const ONE_LINE_WIDTH = 360;

export function ComparisonTable({ title, rows }: { title: string; rows: ComparisonRow[] }): ReactElement | null {
    const { t } = useWording();
    const { textRoom } = useFormFactor();
    if (rows.length === 0) return null;
    const labelStyle = textRoom < ONE_LINE_WIDTH ? styles.labelAbove : styles.labelBeside;
    const spoken = (row: ComparisonRow): string =>
        [row.label, ...SIDES.map((side) => `${t(`compare.side.${side}`)} ${row[side]}`), row.change, row.percent]
            .filter(Boolean)
            .join(', ');

    return (
        <RowGroup>
            <View style={styles.row}>
                <AppText variant="titleMedium" role="heading" aria-level={2} style={labelStyle}>
                    {title}
                </AppText>
                {SIDES.map((side) => (
                    <AppText key={side} variant="labelMedium" tone={side === 'subject' ? 'swings' : 'muted'} style={styles.cell}>
                        {t(`compare.letter.${side}`)}
                    </AppText>
                ))}
                <AppText variant="labelSmall" tone="muted" style={[styles.cell, styles.change]}>
                    {t('compare.change')}
                </AppText>
            </View>
            {rows.map((row) => (
                <View key={row.id} accessible role="group" aria-label={spoken(row)} style={styles.row}>
                    <AppText variant="bodySmall" style={labelStyle}>
                        {row.label}
                    </AppText>
                    {SIDES.map((side) => (
                        <Figure
                            key={side}
                            size={20}
                            tone={side === 'subject' ? 'text' : 'muted'}
                            style={styles.cell}
                            testID={`compare-${row.id}-${side}`}
                        >
                            {row[side]}
                        </Figure>
                    ))}
                    <View style={styles.change} testID={`compare-${row.id}-change`}>
                        <AppText
                            variant="labelMedium"
                            tone={row.hasRisen ? 'success' : 'text'}
                            maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                        >
                            {row.change}
                        </AppText>
                        {row.percent && (
                            <AppText variant="labelSmall" tone="muted" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                                {row.percent}
                            </AppText>
                        )}
                    </View>
                </View>
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        minHeight: 46,
        paddingHorizontal: 14,
        paddingVertical: 6,
    },
    labelBeside: { flex: 1.7, paddingRight: space.xs },
    labelAbove: { width: '100%' },
    cell: { flex: 1, textAlign: 'right' },
    change: { flex: 1.2, alignItems: 'flex-end' },
});
