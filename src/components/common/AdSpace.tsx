import { Component, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectIsPremium } from '../../state/premium/selectors';

/** A banner that throws is a failed ad, and must not take the screen with it. */
class AdBoundary extends Component<{ children: ReactNode }, { hasThrown: boolean }> {
    state = { hasThrown: false };

    static getDerivedStateFromError(): { hasThrown: boolean } {
        return { hasThrown: true };
    }

    render(): ReactNode {
        return this.state.hasThrown ? null : this.props.children;
    }
}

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
            <AdBoundary>
                <AdSlot onLoad={show} onFail={collapse} />
            </AdBoundary>
        </View>
    );
}

const styles = StyleSheet.create({
    collapsed: { height: 0, overflow: 'hidden' },
});
