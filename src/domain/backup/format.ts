import type {
    DateKey,
    DayMeta,
    Drill,
    DrillEntry,
    Game,
    JournalEntry,
    PlateAppearance,
    PracticeSet,
    Settings,
    SwingEntry,
} from '../records';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 64;

/** What each list of a backup holds. */
export interface BackupEntries {
    swingEntries: SwingEntry;
    dayMetas: DayMeta;
    drills: Drill;
    drillEntries: DrillEntry;
    practiceSets: PracticeSet;
    journalEntries: JournalEntry;
    games: Omit<Game, 'plateAppearances'>;
    plateAppearances: PlateAppearance;
    settings: Settings;
}

export type BackupList = keyof BackupEntries;

export type BackupFile = { schemaVersion: number; exportedAt: string } & { [List in BackupList]: BackupEntries[List][] };

export const isOversize = (bytes: number): boolean => bytes > MAX_BACKUP_MB * 1024 * 1024;

export const backupFileName = (today: DateKey): string => `hitofuri-backup-${today}.json`;
