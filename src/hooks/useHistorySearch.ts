import { useEffect, useMemo, useState } from 'react';

import { useAppSelector } from './store';
import type { HistoryRecord } from '../domain/history';
import { type HistoryFilter, searchHistory } from '../domain/historySearch';
import { selectDrills } from '../state/drills/selectors';
import { selectMonths } from '../state/log/selectors';

export interface HistorySearch {
    records: HistoryRecord[];
    /** The filter that `records` answer. It trails the one given, so typing never waits for rows. */
    applied: HistoryFilter;
    showOlder(): void;
}

const RECORDS_PER_STEP = 120;
const TYPING_PAUSE_MS = 100;

// Not `useDeferredValue`: FlashList changes its own state while rendering, and an interrupted render breaks it.
function useFilterAtPause({ kind, query: typed }: HistoryFilter): HistoryFilter {
    const [query, setQuery] = useState(typed);
    useEffect(() => {
        const timer = setTimeout(() => setQuery(typed), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [typed]);
    return useMemo(() => ({ kind, query }), [kind, query]);
}

export function useHistorySearch(filter: HistoryFilter): HistorySearch {
    const months = useAppSelector(selectMonths);
    const drills = useAppSelector(selectDrills);
    const applied = useFilterAtPause(filter);
    const [reach, setReach] = useState({ filter: applied, limit: RECORDS_PER_STEP });
    const limit = reach.filter === applied ? reach.limit : RECORDS_PER_STEP;
    const records = useMemo(() => searchHistory({ months, drills }, applied, limit), [applied, drills, limit, months]);
    return {
        records,
        applied,
        showOlder() {
            if (records.length === limit) setReach({ filter: applied, limit: limit + RECORDS_PER_STEP });
        },
    };
}
