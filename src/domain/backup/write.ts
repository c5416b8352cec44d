import { daysOf, pagesOf } from '../days';
import type { LogDocument } from '../document';
import { BACKUP_VERSION, type BackupFile } from './format';

/** Leaves out the installation, so a file can neither grant nor remove Premium. */
export function writeBackup({ months, drills, practiceSets, settings }: LogDocument, exportedAt: string): string {
    const days = pagesOf(months).flatMap((page) => daysOf(page));
    const games = days.flatMap((day) => day.games);
    const file: BackupFile = {
        schemaVersion: BACKUP_VERSION,
        exportedAt,
        swingEntries: days.flatMap((day) => day.swingEntries),
        dayMetas: days.flatMap((day) => day.meta ?? []),
        drills,
        drillEntries: days.flatMap((day) => day.drillEntries),
        practiceSets,
        journalEntries: days.flatMap((day) => day.journalEntries),
        games: games.map(({ plateAppearances, ...game }) => game),
        plateAppearances: games.flatMap((game) => game.plateAppearances),
        settings: [settings],
    };
    return JSON.stringify(file);
}
