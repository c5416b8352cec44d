import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { board, size, space } from '../../styles';
import { AppText, BrandMark, Icon } from '../common';

const BENEFITS = [
    { name: 'sets', icon: 'playlist-check' },
    { name: 'compare', icon: 'compare-horizontal' },
    { name: 'gameTypes', icon: 'baseball-diamond-outline' },
    { name: 'reports', icon: 'file-pdf-box' },
    { name: 'noAds', icon: 'advertisements-off' },
] as const;

// Below this height the mark would push the prices off the screen.
const ROOMY_HEIGHT = 740;
const TALL_HEIGHT = 1000;

export function Benefits(): ReactElement {
    const { t } = useWording();
    const { height, isTablet } = useFormFactor();
    const isRoomy = height >= ROOMY_HEIGHT;
    return (
        <View style={[styles.ground, !isRoomy && styles.tightGround]}>
            {isRoomy && <BrandMark size={height >= TALL_HEIGHT ? 180 : 84} />}
            <AppText variant="headlineSmall" tone="chalk" role="heading" centered>
                {t('premium.title')}
            </AppText>
            <View role="list" style={[styles.list, !isRoomy && styles.tightList, !isTablet && styles.fullWidth]}>
                {BENEFITS.map(({ name, icon }) => (
                    <View key={name} role="listitem" style={styles.benefit}>
                        <Icon name={icon} color={board.amber} />
                        <AppText tone="chalk" style={styles.words}>
                            {t(`premium.benefit.${name}`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    ground: {
        backgroundColor: board.navy,
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.md,
        padding: space.xl,
        paddingTop: 0,
    },
    tightGround: { gap: space.sm, paddingBottom: space.lg },
    list: { gap: 14, maxWidth: size.formWidth, marginTop: space.xs },
    tightList: { gap: 6 },
    fullWidth: { width: '100%' },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    words: { flexShrink: 1 },
});
