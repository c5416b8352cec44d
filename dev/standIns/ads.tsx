import { useEffect } from 'react';
import { View } from 'react-native';

import { AppText, Tag, TextScaleLimit } from '../../src/components/common';
import { useWording } from '../../src/hooks/useWording';
import type { AdSlot } from '../../src/services/ads';
import { space, themedStyles } from '../../src/styles';
import type { Switches } from '../switches';

const BANNER_HEIGHT = 50;

const WORDS = {
    en: { tag: 'Ad', text: 'Shown on the free plan' },
    ja: { tag: '広告', text: '無料プランで表示されます' },
};

export function createAdStandIn({ ads }: Switches): AdSlot {
    const fails = ads === 'fail';
    return function PlaceholderAd({ onLoad, onFail }) {
        const styles = useStyles();
        const { tag, text } = WORDS[useWording().language];
        useEffect(() => (fails ? onFail() : onLoad()), [onLoad, onFail]);
        if (fails) return null;
        return (
            <View style={styles.banner}>
                <TextScaleLimit value={1}>
                    <Tag label={tag} />
                    <AppText variant="bodySmall" tone="muted" style={styles.text}>
                        {text}
                    </AppText>
                </TextScaleLimit>
            </View>
        );
    };
}

const useStyles = themedStyles((palette) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minHeight: BANNER_HEIGHT,
        paddingHorizontal: space.lg,
        backgroundColor: palette.card,
        borderColor: palette.line,
        borderTopWidth: 1,
    },
    text: { flexShrink: 1 },
}));
