import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { board, size, space } from '../../styles';
import { BrandMark } from '../common';

/** A screen that needs no navigator, for when the usual ones cannot be shown. */
export function BareScreen({ children }: { children: ReactNode }): ReactElement {
    return (
        <SafeAreaView style={styles.screen}>
            <ScrollView contentContainerStyle={styles.content}>
                <BrandMark size={72} />
                <View style={styles.card}>{children}</View>
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: board.navy },
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.lg },
    card: { width: '100%', maxWidth: size.dialogWidth },
});
