import { useOpeningValue } from './useOpeningValue';
import { lastEntryOf } from '../domain/drills';
import type { DrillEntry } from '../domain/records';
import { selectMonths } from '../state/log/selectors';

/** A form's "last time", which its own save must not turn into this time. */
export function useLastEntry(drillId: string | null): DrillEntry | undefined {
    const months = useOpeningValue(selectMonths);
    return drillId === null ? undefined : lastEntryOf(months, drillId);
}
