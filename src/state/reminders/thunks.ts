import type { Language } from '../../domain/records';
import { wordingFor } from '../../i18n/wording';
import type { ReminderWording } from '../../services/reminders';
import { commit } from '../log/thunks';
import { selectLanguage } from '../preferences/selectors';
import { settingsChanged } from '../preferences/slice';
import type { AppThunk } from '../types';
import { obstacleChanged, type ReminderObstacle } from './slice';

export function reminderWording(language: Language): ReminderWording {
    const { t } = wordingFor(language);
    return { title: t('reminders.title'), body: t('reminders.body') };
}

function seekPermission(): AppThunk<Promise<ReminderObstacle | null>> {
    return async (_dispatch, getState, { services: { reminders } }) => {
        if (!reminders.isSupported) return 'unsupported';
        const isAllowed = await reminders.requestPermission(reminderWording(selectLanguage(getState()))).catch(() => false);
        return isAllowed ? null : 'refused';
    };
}

/** Only saves the choice; the listener does the scheduling. */
export function switchReminder(isWanted: boolean): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const obstacle = isWanted ? await dispatch(seekPermission()) : null;
        dispatch(obstacleChanged(obstacle));
        if (!obstacle) await dispatch(commit(settingsChanged({ reminderOn: isWanted })));
    };
}
