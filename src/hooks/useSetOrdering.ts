import { type RefObject, useEffect, useRef, useState } from 'react';

import { useAppDispatch } from './store';
import type { PracticeSet } from '../domain/records';
import { moveSet } from '../state/sets/thunks';

type ScrollingList = { scrollToRow(index: number): void };

export interface SetOrdering {
    listRef: RefObject<ScrollingList | null>;
    move(set: PracticeSet, position: number): void;
}

/** Moves a set, and has the list follow it so that it never leaves the screen. */
export function useSetOrdering(): SetOrdering {
    const dispatch = useAppDispatch();
    const listRef = useRef<ScrollingList>(null);
    const [landing, setLanding] = useState<{ index: number } | null>(null);

    useEffect(() => {
        if (landing) listRef.current?.scrollToRow(landing.index);
    }, [landing]);

    return {
        listRef,
        move({ id }, position) {
            void dispatch(moveSet(id, position));
            setLanding({ index: position });
        },
    };
}
