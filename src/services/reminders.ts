export interface Reminders {
    requestPermission(): Promise<boolean>;
    scheduleDaily(time: string): Promise<void>;
    cancelToday(): Promise<void>;
    clear(): Promise<void>;
}
