import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormFactor } from '../../hooks/useFormFactor';
import { space } from '../../styles';

interface PanesProps {
    first: ReactNode;
    second: ReactNode;
    /** Stacks them on a tablet too. */
    stacked?: boolean;
}

/** Side by side on a tablet, stacked on a phone. The tree is the same in both, so a resize keeps state. */
export function Panes({ first, second, stacked }: PanesProps): ReactElement {
    const isSplit = useFormFactor().isTablet && !stacked;
    const pane = [styles.stack, isSplit && styles.half];
    return (
        <View style={isSplit ? styles.sideBySide : styles.stack}>
            <View style={pane}>{first}</View>
            <View style={pane}>{second}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.md },
    sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
    half: { flex: 1 },
});
