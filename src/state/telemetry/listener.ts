import type { EventName } from '../../domain/telemetry';
import { drillSaved } from '../drills/slice';
import { changeSaved, documentReplaced } from '../log/actions';
import { goalChanged, practiceLogged, restMarked, swingsDeleted, swingsUndone } from '../practice/slice';
import { selectSettings } from '../preferences/selectors';
import { purchaseEnded } from '../premium/slice';
import { recordDeleted, recordSaved } from '../records/slice';
import { appResumed } from '../runtime/slice';
import { setSaved } from '../sets/slice';
import type { StartListening } from '../types';
import { reportCrash, reportEvent } from './thunks';

// A saved change is known here by its action's type alone, so no record's content is within reach.
const EVENTS: Partial<Record<string, EventName>> = {
    [practiceLogged.type]: 'practice_logged',
    [swingsUndone.type]: 'swings_undone',
    [restMarked.type]: 'rest_marked',
    [goalChanged.type]: 'goal_changed',
    [recordSaved.type]: 'record_saved',
    [recordDeleted.type]: 'record_deleted',
    [swingsDeleted.type]: 'record_deleted',
    [drillSaved.type]: 'drill_saved',
    [setSaved.type]: 'set_saved',
    [documentReplaced.type]: 'backup_restored',
};

export function reportEvents(startListening: StartListening): void {
    startListening({
        actionCreator: changeSaved,
        effect({ payload: types }, { dispatch }) {
            const names = types.flatMap((type) => EVENTS[type] ?? []);
            for (const name of new Set(names)) dispatch(reportEvent(name, names.filter((other) => other === name).length));
        },
    });

    startListening({ actionCreator: appResumed, effect: (_action, { dispatch }) => dispatch(reportEvent('app_opened')) });

    startListening({
        predicate: (action) => purchaseEnded.match(action) && action.payload === 'success',
        effect: (_action, { dispatch }) => dispatch(reportEvent('purchase_completed')),
    });

    // The runtime's error handling is left alone until the player first agrees to crash reports.
    startListening({
        predicate: (_action, state) => selectSettings(state).crashOn,
        effect(_action, { dispatch, extra, unsubscribe }) {
            unsubscribe();
            extra.services.telemetry.onUncaughtError((error) => dispatch(reportCrash(error)));
        },
    });
}
