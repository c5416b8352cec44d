import type { Wording } from './wording';
import { januaryOf } from '../domain/history';
import type { DateKey, DrillEntry, DrillUnit } from '../domain/records';

/** Last time 50 balls · Jan 6 */
export function describeUse(
    { t, amount, date }: Wording,
    unit: DrillUnit,
    lastEntry: DrillEntry | undefined,
    today: DateKey
): string {
    if (!lastEntry) return t('drills.neverLogged', { unit: t(`drills.units.${unit}`) });
    const style = januaryOf(lastEntry.date) === januaryOf(today) ? 'short' : 'withYear';
    return t('drills.lastTime', { amount: amount(lastEntry.amount, unit), date: date(lastEntry.date, style) });
}

export function practiceParts({ t }: Wording, swings: number, drillCount: number): string[] {
    return [
        ...(swings > 0 ? [t('sets.swings', { swings })] : []),
        ...(drillCount > 0 ? [t('sets.drills', { count: drillCount })] : []),
    ];
}

/** 100 swings and 2 drills */
export const describePractice = (wording: Wording, swings: number, drillCount: number): string =>
    practiceParts(wording, swings, drillCount).join(wording.t('sets.and'));
