import { useMemo, useState } from 'react';

import { useAppSelector } from './store';
import type { Period } from '../domain/dates';
import { calendarPeriod, type CalendarUnit, cutAt, moveEdge, type PeriodKind } from '../domain/periods';
import type { DateKey } from '../domain/records';
import { selectLastDay } from '../state/progress/selectors';
import { selectToday } from '../state/runtime/selectors';

export interface PeriodControl {
    kind: PeriodKind;
    period: Period;
    isLatest: boolean;
    step(by: number): void;
    moveEdge(edge: keyof Period, date: DateKey): void;
}

export interface PeriodChoice<Name extends string> {
    kind: PeriodKind;
    periods: Record<Name, Period>;
    chooseKind(kind: PeriodKind): void;
    controlOf(name: Name): PeriodControl;
}

/** Named periods of one kind. Each starts so many periods from the running one, and follows the date until the player moves it. */
export function usePeriodChoice<Name extends string>(offsets: Record<Name, number>): PeriodChoice<Name> {
    const today = useAppSelector(selectToday);
    const lastDay = useAppSelector(selectLastDay);
    const [unit, setUnit] = useState<CalendarUnit>('month');
    const [movedTo, setMovedTo] = useState<Partial<Record<string, Period>>>({});
    const [ranges, setRanges] = useState<Record<Name, Period> | null>(null);

    const presets = useMemo(() => {
        const periodAt = (name: string, offset: number): Period => {
            const period = movedTo[name] ?? calendarPeriod(unit, today, offset);
            // A period after today is on offer only for as long as it holds a record.
            return cutAt(period.start > lastDay ? calendarPeriod(unit, lastDay) : period, lastDay);
        };
        const entries = Object.entries<number>(offsets).map(([name, offset]) => [name, periodAt(name, offset)]);
        return Object.fromEntries(entries) as Record<Name, Period>;
    }, [unit, offsets, movedTo, today, lastDay]);
    const periods = ranges ?? presets;
    const kind = ranges ? 'custom' : unit;

    return {
        kind,
        periods,
        chooseKind(chosen) {
            setRanges(chosen === 'custom' ? periods : null);
            if (chosen === 'custom' || chosen === unit) return;
            setUnit(chosen);
            setMovedTo({});
        },
        controlOf: (name) => ({
            kind,
            period: periods[name],
            isLatest: periods[name].end >= lastDay,
            step: (by) => setMovedTo({ ...movedTo, [name]: calendarPeriod(unit, periods[name].start, by) }),
            moveEdge: (edge, date) => setRanges({ ...periods, [name]: moveEdge(periods[name], edge, date) }),
        }),
    };
}
