import { useState } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../state/types';

/** A value as it was when the screen opened, untouched by the screen's own save or delete. */
export function useOpeningValue<Value>(select: (state: RootState) => Value): Value {
    const store = useStore<RootState>();
    const [value] = useState(() => select(store.getState()));
    return value;
}
