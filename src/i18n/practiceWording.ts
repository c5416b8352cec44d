import type { Wording } from './wording';
import { isSameYear, toDateKey } from '../domain/dates';
import type { DateKey, DrillEntry, DrillUnit } from '../domain/records';

/** Last time 50 balls · Jan 6 */
export function describeUse(
    { t, amount, date }: Wording,
    unit: DrillUnit,
    lastEntry: DrillEntry | undefined,
    today: DateKey
): string {
    if (!lastEntry) return t('drills.neverLogged', { unit: t(`drills.units.${unit}`) });
    const style = isSameYear(lastEntry.date, today) ? 'short' : 'withYear';
    return t('drills.lastTime', { amount: amount(lastEntry.amount, unit), date: date(lastEntry.date, style) });
}

/** The time alone, unless the record was filled in on another day. */
export function loggedMoment(createdAt: string, recordDate: DateKey, { date, time }: Wording): string {
    const loggedOn = toDateKey(new Date(createdAt));
    return loggedOn === recordDate ? time(createdAt) : `${date(loggedOn, 'short')} ${time(createdAt)}`;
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
