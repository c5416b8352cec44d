import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectIsPremium } from '../../state/premium/selectors';

/** The free plan's banner. It has no height unless an ad has loaded. */
export function AdSpace(): ReactElement | null {
    const { AdSlot } = useServices();
    const isPremium = useAppSelector(selectIsPremium);
    const [isLoaded, setLoaded] = useState(false);
    const show = useCallback(() => setLoaded(true), []);
    const collapse = useCallback(() => setLoaded(false), []);
    if (isPremium || !AdSlot) return null;
    return (
        <View testID="ad-slot" aria-hidden={!isLoaded} style={!isLoaded && styles.collapsed}>
            <AdSlot onLoad={show} onFail={collapse} />
        </View>
    );
}

const styles = StyleSheet.create({
    collapsed: { height: 0, overflow: 'hidden' },
});
