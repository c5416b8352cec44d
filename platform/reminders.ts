import {
    addNotificationResponseReceivedListener,
    AndroidImportance,
    cancelAllScheduledNotificationsAsync,
    cancelScheduledNotificationAsync,
    dismissNotificationAsync,
    getAllScheduledNotificationsAsync,
    getNotificationChannelAsync,
    getPermissionsAsync,
    IosAuthorizationStatus,
    type NotificationTriggerInput,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { toDateKey } from '../src/domain/dates';
import type { DateKey } from '../src/domain/records';
import { planReminders } from '../src/domain/reminderDays';
import type { ReminderOptions, Reminders, ReminderWording } from '../src/services/reminders';

const CHANNEL = 'practice-reminder';

const identifierFor = (date: DateKey): string => `reminder-${date}`;

function triggerAt(at: Date): NotificationTriggerInput {
    if (Platform.OS === 'android') return { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL };
    // With no time zone named, iOS follows the wall clock wherever the phone goes.
    return {
        type: SchedulableTriggerInputTypes.CALENDAR,
        year: at.getFullYear(),
        month: at.getMonth() + 1,
        day: at.getDate(),
        hour: at.getHours(),
        minute: at.getMinutes(),
    };
}

async function nameChannel({ title }: ReminderWording): Promise<void> {
    if (Platform.OS === 'android')
        await setNotificationChannelAsync(CHANNEL, { name: title, importance: AndroidImportance.DEFAULT });
}

async function hasPermission(): Promise<boolean> {
    // Not `granted`: on Android it can stay true after the app's notifications are switched off.
    const { status, ios } = await getPermissionsAsync();
    if (Platform.OS === 'ios') return status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL;
    return status === 'granted' && (await getNotificationChannelAsync(CHANNEL))?.importance !== AndroidImportance.NONE;
}

async function requestPermission(wording: ReminderWording): Promise<boolean> {
    // Android 13 shows its prompt only once a channel exists.
    await nameChannel(wording);
    if ((await getPermissionsAsync()).canAskAgain) await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return hasPermission();
}

function createPhoneReminders(): Reminders {
    // A force stop drops Android's alarms but leaves them listed, so only what this launch scheduled is trusted.
    const scheduled = new Map<string, string>();

    async function scheduleDaily(time: string, { wording, skippedDates }: ReminderOptions): Promise<void> {
        await nameChannel(wording);
        const pending = new Set((await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier));
        const wanted = new Map(planReminders(Date.now(), time, skippedDates).map(({ date, at }) => [identifierFor(date), at]));
        for (const identifier of pending) {
            if (!wanted.has(identifier)) await cancelScheduledNotificationAsync(identifier);
        }
        for (const [identifier, at] of wanted) {
            const request = { identifier, content: { ...wording, sound: true }, trigger: triggerAt(at) };
            const signature = JSON.stringify(request);
            if (pending.has(identifier) && scheduled.get(identifier) === signature) continue;
            await scheduleNotificationAsync(request);
            scheduled.set(identifier, signature);
        }
    }

    // Without a handler, nothing shows while the app is open.
    setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        isSupported: true,
        requestPermission,
        hasPermission,
        scheduleDaily,
        async cancelToday() {
            const identifier = identifierFor(toDateKey(Date.now()));
            await cancelScheduledNotificationAsync(identifier);
            await dismissNotificationAsync(identifier);
        },
        clear: cancelAllScheduledNotificationsAsync,
        onTapped(listener) {
            const subscription = addNotificationResponseReceivedListener(listener);
            return () => subscription.remove();
        },
    };
}

const browserReminders: Reminders = {
    isSupported: false,
    requestPermission: async () => false,
    hasPermission: async () => false,
    scheduleDaily: async () => undefined,
    cancelToday: async () => undefined,
    clear: async () => undefined,
    onTapped: () => () => undefined,
};

export const createReminders = (): Reminders => (Platform.OS === 'web' ? browserReminders : createPhoneReminders());
