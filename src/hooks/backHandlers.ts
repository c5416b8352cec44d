import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

interface BackHandler {
    onBack(): void;
    /** Where the browser's history stood. */
    entry?: { state: unknown; href: string };
}

const isBrowser = Platform.OS === 'web';

/** Oldest first. */
const handlers: BackHandler[] = [];

function interceptBack(event: Event): void {
    const front = handlers.at(-1);
    // The router itself goes back to the handler's address when a screen above closes.
    if (!front?.entry || front.entry.href === location.href) return;
    event.stopImmediatePropagation();
    history.pushState(front.entry.state, '', front.entry.href);
    front.onBack();
}

/** Gives a browser's Back to the frontmost handler, as a phone does by itself. It must listen before the router does. */
export function watchBrowserBack(): void {
    if (isBrowser) addEventListener('popstate', interceptBack);
}

export function useBackHandler(onBack: () => void, isActive = true): void {
    const handle = useEffectEvent(onBack);
    useEffect(() => {
        if (!isActive) return;
        const handler = { onBack: () => handle(), entry: isBrowser ? { state: history.state, href: location.href } : undefined };
        handlers.push(handler);
        return () => void handlers.splice(handlers.indexOf(handler), 1);
    }, [isActive]);
}

/** For before the app changes screen by itself: a dialog left open in a hidden tab would go on taking taps. */
export const closeDialogs = (): void => handlers.forEach(({ onBack }) => onBack());
