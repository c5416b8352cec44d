import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { space } from '../../styles';

interface HeadingProps {
    title: string;
    /** A text button or a tag at the far end. */
    aside?: ReactNode;
}

export function Heading({ title, aside }: HeadingProps): ReactElement {
    return (
        <View style={[styles.heading, aside ? styles.tight : null]}>
            <AppText variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
                {title}
            </AppText>
            {aside}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: space.sm,
        minHeight: 28,
    },
    tight: { minHeight: 44, marginVertical: -space.sm },
    title: { flexShrink: 1 },
});
