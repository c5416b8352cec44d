import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '../../styles';

export function RootStack(): ReactElement {
    const contentStyle = { backgroundColor: usePalette().page };
    return <Stack screenOptions={{ headerShown: false, contentStyle, animation: useReducedMotion() ? 'none' : 'default' }} />;
}
