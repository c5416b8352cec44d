import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { space } from '../../styles';
import { AppText } from '../common';

const MARKS = {
    bar: { width: 4, path: 'M0 14V6h4v8z' },
    dottedBar: { width: 4, path: 'M0 14V5h4v9zM2 0a1.6 1.6 0 0 1 0 3.2a1.6 1.6 0 0 1 0-3.2' },
    line: { width: 18, path: 'M0 6h18v3H0z' },
    dashes: { width: 18, path: 'M0 7h4v2H0zM7 7h4v2H7zM14 7h4v2h-4z' },
};

export interface LegendEntry {
    label: string;
    mark: keyof typeof MARKS;
    color: string;
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactElement {
    return (
        <View style={styles.legend}>
            {entries.map(({ label, mark, color }) => (
                <View key={mark} style={styles.entry}>
                    <Svg aria-hidden width={MARKS[mark].width} height={14}>
                        <Path d={MARKS[mark].path} fill={color} />
                    </Svg>
                    <AppText variant="labelSmall" tone="muted" style={styles.label}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    label: { flexShrink: 1 },
});
