import { showNotice } from './notices';
import { useAppDispatch } from './store';
import { useLongTask } from './useLongTask';
import { useWording } from './useWording';
import { MAX_BACKUP_MB } from '../domain/backup/format';
import { exportBackup } from '../state/backup/thunks';

/** Success is not announced: the share sheet does not tell a save from a cancel. */
export function useExport(): { busyLabel: string | null; start(): void } {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const { busyLabel, run } = useLongTask(() =>
        showNotice({ kind: 'error', text: t('backup.exportFailed'), detail: t('backup.exportFailedDetail') })
    );
    return {
        busyLabel,
        start: () =>
            run(async (showBusy) => {
                await showBusy(t('backup.busy.exporting'));
                const { isOversize } = await dispatch(exportBackup());
                if (isOversize)
                    showNotice({
                        kind: 'error',
                        text: t('backup.oversize'),
                        detail: t('backup.refusal.tooLarge', { limit: MAX_BACKUP_MB }),
                    });
            }),
    };
}
