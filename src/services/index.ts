import type { AdSlot } from './ads';
import type { Billing } from './billing';
import type { Device } from './device';
import type { Files } from './files';
import type { Mail } from './mail';
import type { Printer } from './printer';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage';
import type { Telemetry } from './telemetry';

/** All that the app needs from outside. An entry point hands these to `createApp`. */
export interface Services {
    storage: KeyValueStorage;
    device: Device;
    files: Files;
    printer: Printer;
    billing: Billing;
    reminders: Reminders;
    telemetry: Telemetry;
    /** Without one, accounts are device-only. */
    mail: Mail | null;
    /** Without one, no ad is shown. */
    AdSlot: AdSlot | null;
}
