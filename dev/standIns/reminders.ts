import { toDateKey } from '../../src/domain/dates';
import { planReminders } from '../../src/domain/reminderDays';
import type { Reminders, ReminderWording } from '../../src/services/reminders';
import type { Switches } from '../switches';

export interface RemindersStandIn extends Reminders {
    calls: string[];
    /** What a phone would deliver, each as `YYYY-MM-DD HH:mm`. */
    pending: string[];
    wording: ReminderWording | null;
    isAllowed: boolean;
    tap(): void;
}

export function createRemindersStandIn({ notifications }: Switches, print?: (line: string) => void): RemindersStandIn {
    const listeners = new Set<() => void>();

    function record(call: string, pending: string[]): void {
        standIn.calls.push(call);
        if (pending[0] !== standIn.pending[0]) print?.(`Next reminder: ${pending[0] ?? 'none'}`);
        standIn.pending = pending;
    }

    const standIn: RemindersStandIn = {
        calls: [],
        pending: [],
        wording: null,
        isAllowed: notifications !== 'denied',
        isSupported: true,
        async requestPermission() {
            standIn.calls.push('requestPermission');
            return standIn.isAllowed;
        },
        hasPermission: async () => standIn.isAllowed,
        async scheduleDaily(time, { wording, skippedDates }) {
            const planned = planReminders(Date.now(), time, skippedDates).map(({ date }) => `${date} ${time}`);
            standIn.wording = wording;
            record(`scheduleDaily ${time}`, planned);
        },
        async cancelToday() {
            const later = standIn.pending.filter((moment) => !moment.startsWith(toDateKey(Date.now())));
            record('cancelToday', later);
        },
        clear: async () => record('clear', []),
        onTapped(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        tap: () => listeners.forEach((listener) => listener()),
    };
    return standIn;
}
