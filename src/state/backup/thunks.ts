import { backupFileName, isOversize } from '../../domain/backup/format';
import { type Backup, readBackup, restoredLog } from '../../domain/backup/read';
import { BackupRefusal } from '../../domain/backup/refusal';
import { writeBackup } from '../../domain/backup/write';
import type { Settings } from '../../domain/records';
import type { PickedFile } from '../../services/files';
import { selectLog } from '../log/selectors';
import { commitQuietly, replaceLog } from '../log/thunks';
import { installationChanged } from '../preferences/slice';
import { obstacleChanged } from '../reminders/slice';
import { readClock } from '../runtime/thunks';
import type { AppThunk } from '../types';

/** Rejects if the file cannot be handed over. */
export function exportBackup(): AppThunk<Promise<{ isOversize: boolean }>> {
    return async (dispatch, getState, { services }) => {
        const today = dispatch(readClock());
        const json = writeBackup(selectLog(getState()), new Date().toISOString());
        await services.files.shareJson(backupFileName(today), json);
        // A full store is when an export matters most, so failing to note the date is not a failure.
        await dispatch(commitQuietly(installationChanged({ lastExportOn: today })));
        return { isOversize: isOversize(new TextEncoder().encode(json).length) };
    };
}

/** Changes nothing. Rejects with a `BackupRefusal`, or with the error of a file that cannot be read. */
export async function inspectBackup(file: PickedFile): Promise<Backup> {
    if (isOversize(file.size)) throw new BackupRefusal('tooLarge');
    return readBackup(await file.text());
}

/** Resolves with the settings now in force, or rejects with a `BackupRefusal` and the old log in place. */
export function restoreBackup(backup: Backup): AppThunk<Promise<Settings>> {
    return async (dispatch, getState, { services }) => {
        const mayRemind = await services.reminders.hasPermission().catch(() => false);
        const log = restoredLog(backup, selectLog(getState()), dispatch(readClock()), mayRemind);
        if (!(await dispatch(replaceLog(log)))) throw new BackupRefusal('writeFailed');
        dispatch(obstacleChanged(null));
        return log.settings;
    };
}
