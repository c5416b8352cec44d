import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { space, themedStyles, usePalette } from '../../styles';
import { AppText, Panel } from '../common';

/** Not a modal, so the share sheet, a dialog or a toast can follow it at once. The system's spinner turns while the thread is held. */
export function BusyOverlay({ label }: { label: string }): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <Portal>
            <View accessibilityViewIsModal style={styles.cover} testID="busy">
                <Panel role="status" aria-live="polite" style={styles.card}>
                    <ActivityIndicator aria-hidden color={palette.primary} />
                    <AppText variant="titleSmall" style={styles.label}>
                        {label}
                    </AppText>
                </Panel>
            </View>
        </Portal>
    );
}

const useStyles = themedStyles((palette) => ({
    cover: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg, backgroundColor: `${palette.backdrop}99` },
    card: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', padding: space.xl },
    label: { flexShrink: 1 },
}));
