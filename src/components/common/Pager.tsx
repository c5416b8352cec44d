import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextScaleLimit } from './AppText';
import { IconAction } from './IconAction';
import { CONTROL_TEXT_SCALE } from '../../styles';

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
            <View style={styles.title}>
                <TextScaleLimit value={CONTROL_TEXT_SCALE}>{children}</TextScaleLimit>
            </View>
            <IconAction icon="chevron-right" {...next} />
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, alignItems: 'center' },
});
