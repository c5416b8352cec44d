import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useReminderEvents } from '../../hooks/useReminderEvents';
import { usePalette } from '../../styles';

export function RootStack(): ReactElement {
    useReminderEvents();
    const contentStyle = { backgroundColor: usePalette().page };
    return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
