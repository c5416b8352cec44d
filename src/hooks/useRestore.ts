import { useState } from 'react';

import { hideNotice, showNotice } from './notices';
import { useAppDispatch } from './store';
import { useLongTask } from './useLongTask';
import { useServices } from './useServices';
import { useWording } from './useWording';
import { MAX_BACKUP_MB } from '../domain/backup/format';
import type { Backup } from '../domain/backup/read';
import { BackupRefusal } from '../domain/backup/refusal';
import { wordingFor } from '../i18n/wording';
import { inspectBackup, restoreBackup } from '../state/backup/thunks';

export interface Restore {
    busyLabel: string | null;
    /** A checked file that waits for the player's yes or no. */
    offered: Backup | null;
    start(): void;
    accept(backup: Backup): void;
    decline(): void;
}

/** Pick, check, ask, replace. It needs no router and no open log, so the recovery screen uses it too. */
export function useRestore(): Restore {
    const { t } = useWording();
    const { files } = useServices();
    const dispatch = useAppDispatch();
    const [offered, setOffered] = useState<Backup | null>(null);
    const { busyLabel, run } = useLongTask((error) => {
        const { reason, subject } = error instanceof BackupRefusal ? error : new BackupRefusal('unreadable');
        const detail = t(`backup.refusal.${reason}`, { subject, limit: MAX_BACKUP_MB });
        showNotice({ kind: 'error', text: t('backup.incompatible'), detail });
    });

    return {
        busyLabel,
        offered,
        start: () =>
            run(async (showBusy) => {
                const file = await files.pick();
                if (!file) return;
                hideNotice();
                await showBusy(t('backup.busy.checking'));
                setOffered(await inspectBackup(file));
            }),
        accept: (backup) =>
            run(async (showBusy) => {
                setOffered(null);
                await showBusy(t('backup.busy.restoring'));
                const { language, reminderOn } = await dispatch(restoreBackup(backup));
                const restored = wordingFor(language);
                const lostReminder = backup.log.settings.reminderOn && !reminderOn;
                showNotice({
                    text: restored.t('backup.restored'),
                    detail: lostReminder ? restored.t('backup.reminderLeftOff') : undefined,
                });
            }),
        decline: () => setOffered(null),
    };
}
