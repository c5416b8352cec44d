import { toDateKey } from '../dates';
import type { LogDocument } from '../document';
import type { DateKey } from '../records';
import { assembleLog, type PortableLog } from './assemble';
import { BackupRefusal } from './refusal';
import { checkShape } from './shape';

export interface Backup {
    exportedOn: DateKey;
    log: PortableLog;
}

function parseJson(text: string): unknown {
    // Trimming also drops a byte-order mark.
    const json = text.trim();
    try {
        return JSON.parse(json);
    } catch {
        throw new BackupRefusal(json === '' ? 'empty' : 'notJson');
    }
}

/** The whole file, checked in memory; otherwise it throws a `BackupRefusal`. */
export function readBackup(text: string): Backup {
    const file = checkShape(parseJson(text));
    return { exportedOn: toDateKey(Date.parse(file.exportedAt)), log: assembleLog(file) };
}

/** What the device holds after a restore. Consent is given on a device, so a file cannot give it. */
export function restoredLog({ log, exportedOn }: Backup, current: LogDocument, today: DateKey, mayRemind: boolean): LogDocument {
    const { analyticsOn, crashOn } = current.settings;
    return {
        ...log,
        settings: { ...log.settings, reminderOn: log.settings.reminderOn && mayRemind, analyticsOn, crashOn },
        // Every record is now in that file. One dated ahead of this clock must not put off the next export prompt.
        installation: { ...current.installation, lastExportOn: exportedOn < today ? exportedOn : today },
    };
}
