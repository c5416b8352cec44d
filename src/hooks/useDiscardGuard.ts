import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { goBack } from './navigation';
import { useAsk } from './useAsk';
import { useWording } from './useWording';

const isBrowser = Platform.OS === 'web';

/** Asks before any way out would drop a screen's changes. `onDiscard` is given the way to carry on out. */
export function useDiscardGuard(hasChanges: boolean, onDiscard: (go: () => void) => void): void {
    const { t } = useWording();
    const ask = useAsk();
    const navigation = useNavigation();

    usePreventRemove(hasChanges, async ({ data: { action } }) => {
        // A browser has already gone back by now. Left there, its next Back would leave the app.
        const isBrowserBack = isBrowser && action.type === 'RESET';
        if (isBrowserBack) history.forward();
        const discard = await ask({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            acceptLabel: t('common.discard.accept'),
            declineLabel: t('common.discard.decline'),
            destructive: true,
        });
        if (discard) onDiscard(isBrowserBack ? goBack : () => navigation.dispatch(action));
    });

    useEffect(() => {
        if (!isBrowser || !hasChanges) return;
        const askFirst = (event: Event): void => event.preventDefault();
        addEventListener('beforeunload', askFirst);
        return () => removeEventListener('beforeunload', askFirst);
    }, [hasChanges]);
}
