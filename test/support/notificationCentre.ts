import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

/** A model of the system behind expo-notifications. It has not been compared with a phone. */
export const centre = {
    reset() {
        Object.assign(centre, {
            pending: new Map(),
            /** Identifiers whose alarm is set. A force stop on Android empties this and leaves `pending`. */
            armed: new Set(),
            channels: new Map(),
            tray: new Set(),
            listeners: new Set(),
            permission: { status: 'undetermined', granted: false, canAskAgain: true },
            answer: 'granted',
            prompts: 0,
            writes: 0,
        });
    },

    /** Moves the clock on, and returns the local times at which notifications arrived. */
    passTimeTo(moment) {
        jest.setSystemTime(new Date(moment));
        const due = [...centre.pending.values()].filter(
            ({ identifier, trigger }) => centre.armed.has(identifier) && firesAt(trigger) <= Date.now()
        );
        for (const { identifier } of due) {
            centre.pending.delete(identifier);
            centre.tray.add(identifier);
        }
        return due.map(({ trigger }) => new Date(firesAt(trigger)).toLocaleString('sv').slice(0, 16)).sort();
    },
};

// A calendar trigger follows the wall clock; a date trigger is a fixed instant.
const firesAt = ({ type, date, year, month, day, hour, minute }) =>
    Number(type === 'date' ? date : new Date(year, month - 1, day, hour, minute));

export const notificationsModule = {
    AndroidImportance: { NONE: 2, DEFAULT: 5 },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
    setNotificationHandler: (handler) => Object.assign(centre, { handler }),
    getPermissionsAsync: async () => centre.permission,
    async requestPermissionsAsync() {
        const canPrompt = centre.permission.status === 'undetermined' && (Platform.OS === 'ios' || centre.channels.size > 0);
        if (canPrompt) {
            const granted = centre.answer === 'granted';
            centre.prompts += 1;
            centre.permission = { status: centre.answer, granted, canAskAgain: granted };
        }
        return centre.permission;
    },
    // Once a channel exists, its importance belongs to the player.
    setNotificationChannelAsync: async (id, channel) =>
        centre.channels.set(id, { ...channel, ...centre.channels.get(id), name: channel.name }),
    getNotificationChannelAsync: async (id) => centre.channels.get(id) ?? null,
    getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
    async scheduleNotificationAsync(request) {
        const { identifier, trigger } = request;
        if (Platform.OS === 'android' && (trigger.type !== 'date' || !centre.channels.has(trigger.channelId)))
            throw new Error('Android needs a date trigger on a known channel');
        if (firesAt(trigger) <= Date.now()) throw new Error('The trigger is in the past');
        centre.writes += 1;
        if (Platform.OS === 'android' || centre.pending.size < IOS_PENDING_LIMIT) centre.pending.set(identifier, request);
        centre.armed.add(identifier);
        return identifier;
    },
    async cancelScheduledNotificationAsync(identifier) {
        centre.writes += 1;
        centre.pending.delete(identifier);
    },
    cancelAllScheduledNotificationsAsync: async () => centre.pending.clear(),
    dismissNotificationAsync: async (identifier) => centre.tray.delete(identifier),
    addNotificationResponseReceivedListener(listener) {
        centre.listeners.add(listener);
        return { remove: () => centre.listeners.delete(listener) };
    },
};
