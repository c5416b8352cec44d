import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useReminderEvents } from '../../hooks/useReminderEvents';
import { usePalette } from '../../styles';

export function RootStack(): ReactElement {
    useReminderEvents();
    const contentStyle = { backgroundColor: usePalette().page };
    return <Stack screenOptions={{ headerShown: false, contentStyle, animation: useReducedMotion() ? 'none' : 'default' }} />;
}
