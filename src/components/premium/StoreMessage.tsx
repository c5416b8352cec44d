import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Notice } from '../../hooks/notices';
import { radius, space, usePalette } from '../../styles';
import { AppText } from '../common';

/** The store's answer. Unlike a toast it stays, since the player may be looking at the store's own sheet when it comes. */
export function StoreMessage({ kind, text, detail }: Notice): ReactElement {
    const tint = kind === 'error' ? 'danger' : 'neutral';
    const { fill } = usePalette().tint[tint];
    useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
    return (
        <View role="alert" testID="store-message" style={[styles.message, { backgroundColor: fill }]}>
            <AppText variant="titleSmall" tone={tint}>
                {text}
            </AppText>
            <AppText variant="bodySmall" tone={tint}>
                {detail}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    message: { borderRadius: radius.md, paddingHorizontal: 14, paddingVertical: space.md, gap: 2 },
});
