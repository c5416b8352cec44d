import type { DateKey } from '../../domain/records';

export function FocusReminders(_props: { date: DateKey }): null {
    return null;
}
