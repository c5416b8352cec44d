import type { Language } from '../domain/records';

export type Haptic = 'tap' | 'undo' | 'success';

export interface Device {
    appVersion: string;
    /** The first of the device's languages that the app speaks. */
    language(): Language;
    /** ISO 3166 country code. */
    region(): string | null;
    /** From a secure random source. */
    uuid(): string;
    /** From a secure random source. */
    randomUint32(): number;
    haptic(kind: Haptic): void;
    /** Keeps the screen on for this long from now. */
    stayAwake(milliseconds: number): void;
    allowRotation(allowed: boolean): void;
    openSystemSettings(): void;
}
