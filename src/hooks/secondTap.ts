import { useLayoutEffect, useSyncExternalStore } from 'react';
import { Platform, type ViewProps } from 'react-native';

export interface Spot {
    pageX: number;
    pageY: number;
}

const SECOND_TAP_MS = 300;

let lastTouch: Spot | null = null;
let shielded: Spot | null = null;
let expiry: ReturnType<typeof setTimeout>;
const listeners = new Set<() => void>();

function setShielded(spot: Spot | null): void {
    shielded = spot;
    listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

function noteTouch({ nativeEvent: { pageX, pageY } }: { nativeEvent: Spot }): void {
    lastTouch = { pageX, pageY };
}

/** For the root view, to which touches also bubble from modals. */
export const TOUCH_WATCH: ViewProps = Platform.OS === 'web' ? { onPointerDown: noteTouch } : { onTouchStart: noteTouch };

/** For a tap that puts another control under the thumb: that spot, and no other, ignores the second half of a double tap. */
export function ignoreSecondTap(): void {
    if (!lastTouch) return;
    setShielded(lastTouch);
    clearTimeout(expiry);
    expiry = setTimeout(() => setShielded(null), SECOND_TAP_MS);
}

/** For a control that is meant to be tapped again and again: a screen that closes just then must not shield it. */
export function allowSecondTap(): void {
    lastTouch = null;
    setShielded(null);
}

/** For what covers other controls as it opens, and uncovers them as it closes. */
export function useSecondTapGuard(isOpen = true): void {
    useLayoutEffect(() => {
        if (!isOpen) return;
        ignoreSecondTap();
        return ignoreSecondTap;
    }, [isOpen]);
}

export const useShieldedSpot = (): Spot | null => useSyncExternalStore(subscribe, () => shielded);
