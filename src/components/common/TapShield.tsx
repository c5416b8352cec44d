import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShieldedSpot } from '../../hooks/secondTap';

/** How far the second half of a double tap may stray from the first. */
const REACH = 24;

/** Takes the tap that `ignoreSecondTap` turns away. It goes last in the app's frame, and in each modal, which covers that. */
export function TapShield(): ReactElement | null {
    const spot = useShieldedSpot();
    if (!spot) return null;
    const place = { left: spot.pageX - REACH, top: spot.pageY - REACH };
    return (
        <View style={[StyleSheet.absoluteFill, styles.window]}>
            <View collapsable={false} testID="tap-shield" style={[styles.shield, place]} />
        </View>
    );
}

const styles = StyleSheet.create({
    window: { overflow: 'hidden', pointerEvents: 'box-none' },
    shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
