import { useCallback, useState } from 'react';

import { useAppSelector } from './store';
import { monthOf } from '../domain/dates';
import type { DateKey, MonthKey } from '../domain/records';
import { selectToday } from '../state/runtime/selectors';

interface Place {
    month: MonthKey;
    /** Null in a month where no day has been tapped yet. */
    date: DateKey | null;
}

export interface CalendarPosition extends Place {
    isOnToday: boolean;
    showMonth(month: MonthKey): void;
    showDay(date: DateKey): void;
    showToday(): void;
}

/** Where the calendar stands. Left on today, it moves on at midnight. */
export function useCalendarPosition(): CalendarPosition {
    const today = useAppSelector(selectToday);
    const [away, setAway] = useState<Place | null>(null);
    const showDay = useCallback((date: DateKey) => setAway(date === today ? null : { month: monthOf(date), date }), [today]);
    return {
        ...(away ?? { month: monthOf(today), date: today }),
        isOnToday: away === null,
        showDay,
        showMonth: (month) => setAway(month === monthOf(today) ? null : { month, date: null }),
        showToday: () => setAway(null),
    };
}
