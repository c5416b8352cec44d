import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Notice } from '../../hooks/notices';
import { size, space, usePalette } from '../../styles';
import { AppText } from '../common';

/** The store's answer, docked at the foot of the screen. A toast could come and go behind the store's own sheet. */
export function StoreMessage({ kind, text, detail }: Notice): ReactElement {
    const tint = kind === 'error' ? 'danger' : 'amber';
    const { fill, border } = usePalette().tint[tint];
    const ground = { backgroundColor: fill, borderColor: border, paddingBottom: useSafeAreaInsets().bottom };
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
    return (
        <View role="alert" testID="store-message" style={[styles.band, ground]}>
            <View style={styles.words}>
                <AppText variant="titleSmall" tone={tint}>
                    {text}
                </AppText>
                <AppText variant="bodySmall" tone={tint}>
                    {detail}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    band: { borderTopWidth: 1, alignItems: 'center' },
    words: { width: '100%', maxWidth: size.formWidth, paddingHorizontal: space.lg, paddingVertical: 10 },
});
