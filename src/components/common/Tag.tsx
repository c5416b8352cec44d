import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radius, type TintName, usePalette } from '../../styles';

interface TagProps {
    label: string;
    tint?: TintName;
    testID?: string;
}

export function Tag({ label, tint = 'neutral', testID }: TagProps): ReactElement {
    return (
        <View style={[styles.tag, { backgroundColor: usePalette().tint[tint].fill }]}>
            <AppText variant={tint === 'neutral' ? 'bodySmall' : 'labelMedium'} tone={tint} testID={testID}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { borderRadius: radius.sm, paddingHorizontal: 10, paddingVertical: 4, maxWidth: '100%' },
});
