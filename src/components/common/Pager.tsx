import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconAction } from './IconAction';

interface PagerStep {
    label: string;
    onPress(): void;
    disabled?: boolean;
    testID?: string;
}

interface PagerProps {
    previous: PagerStep;
    next: PagerStep;
    children: ReactNode;
}

/** A title between previous and next arrows. */
export function Pager({ previous, next, children }: PagerProps): ReactElement {
    return (
        <View style={styles.pager}>
            <IconAction icon="chevron-left" {...previous} />
            <View style={styles.title}>{children}</View>
            <IconAction icon="chevron-right" {...next} />
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, alignItems: 'center' },
});
