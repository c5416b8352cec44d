import { Platform } from 'react-native';

/** Listens in on errors that nothing caught. The runtime still handles them as it would have. */
export function onUncaughtError(listener: (error: unknown) => void): void {
    if (Platform.OS === 'web') {
        window.addEventListener('error', ({ error }) => listener(error));
        window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
        return;
    }
    const handleAsBefore = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
        try {
            listener(error);
        } finally {
            handleAsBefore(error, isFatal);
        }
    });
}
