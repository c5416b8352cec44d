import { onUncaughtError } from '../../platform/uncaughtErrors';
import type { Telemetry } from '../../src/services/telemetry';

export function createTelemetryStandIn(print: (line: string) => void): Telemetry {
    return { send: (report) => print(`[telemetry] ${JSON.stringify(report)}`), onUncaughtError };
}
