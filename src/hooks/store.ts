import { type EqualityFn, useDispatch, useSelector } from 'react-redux';

import type { AppStore } from '../state/store';
import type { RootState } from '../state/types';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

/** A hidden tab does not listen to the store, and on its return React reads again only those selectors that were new at the last render. */
export function useAppSelector<Selected>(select: (state: RootState) => Selected, isEqual?: EqualityFn<Selected>): Selected {
    return useSelector((state: RootState) => select(state), isEqual);
}
