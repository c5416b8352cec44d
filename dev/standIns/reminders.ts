import type { Reminders } from '../../src/services/reminders';
import type { Switches } from '../switches';

export function createRemindersStandIn({ notifications }: Switches): Reminders & { calls: string[] } {
    const calls: string[] = [];
    return {
        calls,
        requestPermission: async () => notifications !== 'denied',
        scheduleDaily: async (time) => void calls.push(`scheduleDaily ${time}`),
        cancelToday: async () => void calls.push('cancelToday'),
        clear: async () => void calls.push('clear'),
    };
}
