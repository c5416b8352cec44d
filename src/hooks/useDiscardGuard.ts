import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useBackHandler } from './backHandlers';
import { goBack } from './navigation';
import { useAsk } from './useAsk';
import { useWording } from './useWording';

const isBrowser = Platform.OS === 'web';

/** Asks before any way out would drop a screen's changes. `onDiscard` is given the way to carry on out. */
export function useDiscardGuard(hasChanges: boolean, onDiscard: (go: () => void) => void): void {
    const { t } = useWording();
    const ask = useAsk();
    const navigation = useNavigation();

    async function askThen(go: () => void): Promise<void> {
        const discard = await ask({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            acceptLabel: t('common.discard.accept'),
            declineLabel: t('common.discard.decline'),
            destructive: true,
        });
        if (discard) onDiscard(go);
    }

    usePreventRemove(hasChanges, ({ data: { action } }) => askThen(() => navigation.dispatch(action)));
    useBackHandler(() => askThen(goBack), useIsFocused() && isBrowser && hasChanges);

    useEffect(() => {
        if (!isBrowser || !hasChanges) return;
        const askFirst = (event: Event): void => event.preventDefault();
        addEventListener('beforeunload', askFirst);
        return () => removeEventListener('beforeunload', askFirst);
    }, [hasChanges]);
}
