import { type ComponentType, Fragment } from 'react';

import { deferred, type Parts } from './deferred';
import { useAppSelector } from '../../hooks/store';
import { selectIsLogPartial } from '../../state/runtime/selectors';

/** Draws nothing, but asks for the code. */
const Prefetch = deferred(() => Fragment);

/** Any screen but Today. It waits for the log's older months as well as its code, so it never sees half a log. */
export function deferredScreen(pick: (parts: Parts) => ComponentType): ComponentType {
    const Screen = deferred(pick);
    return function DeferredScreen() {
        return useAppSelector(selectIsLogPartial) ? <Prefetch /> : <Screen />;
    };
}
