import type { DateKey } from '../domain/records';

export interface ReminderWording {
    /** Also names the notification channel in Android's settings. */
    title: string;
    body: string;
}

export interface ReminderOptions {
    wording: ReminderWording;
    /** Days that are already logged. */
    skippedDates: readonly DateKey[];
}

export interface Reminders {
    /** False where nothing can be scheduled, as in a browser. */
    isSupported: boolean;
    /** Asks the player, if the system still lets it. */
    requestPermission(wording: ReminderWording): Promise<boolean>;
    /** Never asks. */
    hasPermission(): Promise<boolean>;
    /** Replaces whatever is scheduled. `time` is the local `HH:mm`. */
    scheduleDaily(time: string, options: ReminderOptions): Promise<void>;
    cancelToday(): Promise<void>;
    clear(): Promise<void>;
    /** Hears of a tapped reminder, until the returned function is called. */
    onTapped(listener: () => void): () => void;
}
