import type { TelemetryReport } from '../domain/telemetry';

export interface Telemetry {
    /** Returns at once and never throws. A report that cannot be delivered is dropped. */
    send(report: TelemetryReport): void;
    /** Hears of errors that nothing caught, for as long as the app runs. */
    onUncaughtError(listener: (error: unknown) => void): void;
}
