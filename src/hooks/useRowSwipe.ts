import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

type RowRef = RefObject<SwipeableMethods | null>;

export interface RowSwipe {
    ref: RowRef;
    /** From the start of a drag until the row has closed again. */
    isSwiped: boolean;
    onDragStart(): void;
    onClosed(): void;
    /** Runs `action` for a real tap: a mouse swipe also ends in a press. */
    unlessSwiped(action: () => void): void;
    shut(): void;
}

// Shared by every row, because only one is open at a time.
let swipedRow: RowRef | null = null;

export function useRowSwipe(recordKey: string): RowSwipe {
    const ref = useRef<SwipeableMethods>(null);
    const [isSwiped, setSwiped] = useState(false);

    // Stable, because the library rebuilds its gestures whenever a callback changes.
    const handlers = useMemo((): Omit<RowSwipe, 'ref' | 'isSwiped'> => {
        function onClosed(): void {
            if (swipedRow === ref) swipedRow = null;
            setSwiped(false);
        }
        return {
            onClosed,
            onDragStart() {
                if (swipedRow !== ref) swipedRow?.current?.close();
                swipedRow = ref;
                setSwiped(true);
            },
            unlessSwiped(action) {
                if (swipedRow === ref) return;
                swipedRow?.current?.close();
                action();
            },
            shut() {
                // `close` alone animates, and would stop halfway if its tab were hidden; `reset` alone leaves its tap gesture on.
                ref.current?.reset();
                ref.current?.close();
                onClosed();
            },
        };
    }, []);

    // A list hands its rows on to other records, and an open swipe must not go with them.
    useEffect(
        () => () => {
            if (swipedRow === ref) handlers.shut();
        },
        [handlers, recordKey]
    );

    return { ref, isSwiped, ...handlers };
}
