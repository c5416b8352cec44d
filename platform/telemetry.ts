import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { openEndpoint } from './endpoint';
import { onUncaughtError } from './uncaughtErrors';
import type { Telemetry } from '../src/services/telemetry';

/** Sends nothing without an endpoint. There is no queue, so nothing is left to go out after a switch is turned off. */
export function createTelemetry(endpoint?: string): Telemetry {
    const post = openEndpoint(endpoint);
    // Frames can be read only against the source map of their own build.
    const build = { platform: Platform.OS, appVersion: Constants.expoConfig?.version };
    return {
        send: (report) => void post?.(report.type === 'crash' ? { ...report, ...build } : report).catch(() => undefined),
        onUncaughtError,
    };
}
