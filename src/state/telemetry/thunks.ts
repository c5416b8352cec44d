import { describeCrash, type EventName } from '../../domain/telemetry';
import { selectSettings } from '../preferences/selectors';
import type { AppThunk } from '../types';

// Every report leaves through one of these two, each behind its own switch.

export function reportEvent(name: EventName, count = 1): AppThunk {
    return (_dispatch, getState, { services }) => {
        if (selectSettings(getState()).analyticsOn) services.telemetry.send({ type: 'event', name, count });
    };
}

export function reportCrash(error: unknown): AppThunk {
    return (_dispatch, getState, { services }) => {
        if (selectSettings(getState()).crashOn) services.telemetry.send(describeCrash(error));
    };
}
