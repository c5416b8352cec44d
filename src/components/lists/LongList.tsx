import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type Ref, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// No `keyExtractor`: cells keyed by position stay in reading order when the rows change.
type LongListProps<Item> = Omit<FlashListProps<Item>, 'data' | 'keyExtractor' | 'onScroll' | 'initialScrollIndex'> & {
    data: readonly Item[];
    ref?: Ref<{ scrollToRow(index: number): void }>;
};

// Otherwise the list follows a row that survives a new filter, and scrolls the filter away.
const STAY_PUT = { disabled: true };

/** A browser reports a row's size late, and FlashList throws if a search has removed that row meanwhile. */
function RowFrame({ onLayout, ...frame }: ViewProps): ReactElement {
    const report = useRef(onLayout);
    useLayoutEffect(() => {
        report.current = onLayout;
        return () => {
            report.current = undefined;
        };
    }, [onLayout]);
    return <View {...frame} onLayout={(event) => report.current?.(event)} />;
}

/**
 * A FlashList that can be hidden. In a hidden tab FlashList stops following its data, and throws if the data then shrinks.
 * Under another screen in a browser it measures every row as zero and mounts them all.
 * So each time it is shown it starts afresh, from the row that was at the top.
 */
export function LongList<Item>({ ref, ...props }: LongListProps<Item>): ReactElement | null {
    const hasSize = useIsFocused() || Platform.OS !== 'web';
    const list = useRef<FlashListRef<Item>>(null);
    const topRow = useRef(0);
    const [start, setStart] = useState({ showing: 0, row: 0 });

    useImperativeHandle(ref, () => ({
        scrollToRow(index) {
            // Going by index passes through the rows between, and ends below the list's padding.
            if (index === 0) list.current?.scrollToTop({ animated: false });
            else void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
        },
    }));

    useEffect(() => {
        const startAfresh = (): void => setStart(({ showing }) => ({ showing: showing + 1, row: topRow.current }));
        return hasSize ? startAfresh : undefined;
    }, [hasSize]);

    if (!hasSize) return null;
    const lastRow = Math.max(0, props.data.length - 1);
    return (
        <FlashList
            key={start.showing}
            ref={list}
            initialScrollIndex={start.row > 0 ? Math.min(start.row, lastRow) : undefined}
            onScroll={() => (topRow.current = list.current?.getFirstVisibleIndex() ?? topRow.current)}
            maintainVisibleContentPosition={STAY_PUT}
            CellRendererComponent={RowFrame}
            {...props}
        />
    );
}
