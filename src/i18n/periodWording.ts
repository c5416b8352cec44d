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

/** Jan 3 – Jan 9 */
const shortRange = ({ start, end }: Period, { t, date }: Wording): string =>
    start === end ? date(start, 'short') : t('progress.period.range', { start: date(start, 'short'), end: date(end, 'short') });

/** Jan 3 – Jan 9, 2027 */
function rangeText(period: Period, wording: Wording): string {
    const { t, date } = wording;
    const { start, end } = period;
    if (start === end) return date(start, 'withYear');
    const year = date(start, 'year');
    return year === date(end, 'year')
        ? t('progress.period.rangeInYear', { year, range: shortRange(period, wording) })
        : t('progress.period.range', { start: date(start, 'withYear'), end: date(end, 'withYear') });
}

export interface PeriodCaption {
    name: string;
    /** What the name leaves out. */
    detail: string;
}

export function periodCaption(period: Period, kind: PeriodKind, wording: Wording): PeriodCaption {
    const { t, date } = wording;
    const { start, end } = period;
    const length = t('progress.days', { count: dayCount(period) });
    if (kind === 'custom') return { name: rangeText(period, wording), detail: length };
    if (kind !== 'week') return { name: date(start, kind), detail: shortRange(period, wording) };
    const years = new Set([date(start, 'year'), date(end, 'year')]);
    return { name: shortRange(period, wording), detail: `${[...years].join('/')} · ${length}` };
}
