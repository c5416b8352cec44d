import type { Wording } from './wording';
import type { Change } from '../domain/change';
import type { Period } from '../domain/dates';
import { dayCount, type PeriodKind } from '../domain/periods';

/** Stands for a figure that has no divisor. */
export const NO_FIGURE = '—';

/** Written by hand, because Hermes on iOS has no `signDisplay`. */
export function signed(value: number, write: (size: number) => string): string {
    if (value === 0) return `±${write(0)}`;
    return `${value > 0 ? '+' : '−'}${write(Math.abs(value))}`;
}

export const figureText = (value: number | null, { number }: Wording): string => (value === null ? NO_FIGURE : number(value));

export const percentText = ({ percent }: Change, { number }: Wording): string =>
    percent === null ? NO_FIGURE : `${signed(percent, number)}%`;

/** +200 (+20%) */
export function swingChangeText(change: Change, wording: Wording): string {
    return wording.t('progress.change', {
        difference: signed(change.difference, wording.number),
        percent: percentText(change, wording),
    });
}

/** Jan 3 – Jan 9, 2027 */
export function rangeText({ start, end }: Period, { t, date }: Wording): string {
    if (start === end) return date(start, 'withYear');
    const year = date(start, 'year');
    return year === date(end, 'year')
        ? t('progress.period.rangeInYear', { year, start: date(start, 'short'), end: date(end, 'short') })
        : t('progress.period.range', { start: date(start, 'withYear'), end: date(end, 'withYear') });
}

export interface PeriodCaption {
    /** A month or a year by its name, any other period by its dates. */
    name: string;
    /** Its length, after the dates if the name does not give them. */
    detail: string;
}

export function periodCaption(period: Period, kind: PeriodKind, wording: Wording): PeriodCaption {
    const range = rangeText(period, wording);
    const length = wording.t('progress.days', { count: dayCount(period) });
    return kind === 'month' || kind === 'year'
        ? { name: wording.date(period.start, kind), detail: `${range} · ${length}` }
        : { name: range, detail: length };
}
