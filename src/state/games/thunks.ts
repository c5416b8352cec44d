import { type GameValues, toGame } from '../../domain/gameForm';
import type { Game } from '../../domain/records';
import { saveRecord } from '../records/thunks';
import type { SavingThunk } from '../types';

export function saveGame(values: GameValues, before?: Game): SavingThunk {
    return (dispatch, _getState, { services }) => {
        const record = toGame(before?.id ?? services.device.uuid(), values);
        return dispatch(saveRecord({ list: 'games', record, previousDate: before?.date }));
    };
}
