import { isDateKey } from '../dates';
import type { DayLog, LogDocument, Months } from '../document';
import { ensureDay } from '../edits';
import { isAmount } from '../fields';
import type { DateKey, Game } from '../records';
import { inSetOrder } from '../sets';
import type { BackupFile, BackupList } from './format';
import { BackupRefusal } from './refusal';

/** All of a log that a backup carries. */
export type PortableLog = Omit<LogDocument, 'installation'>;

const LISTS_WITH_IDS = [
    'swingEntries',
    'drills',
    'drillEntries',
    'practiceSets',
    'journalEntries',
    'games',
    'plateAppearances',
] as const;

function checkUnique<Key extends string>(list: BackupList, entries: readonly Record<NoInfer<Key>, string>[], key: Key): void {
    const seen = new Set<string>();
    entries.forEach((entry, index) => {
        if (seen.has(entry[key])) throw new BackupRefusal('duplicateId', `${list}[${index}].${key}`);
        seen.add(entry[key]);
    });
}

function checkDrillUses({ drills, drillEntries, practiceSets }: BackupFile): void {
    const units = new Map(drills.map(({ id, unit }) => [id, unit]));
    function check<Key extends string>(
        place: string,
        use: { drillId: string } & Record<NoInfer<Key>, number>,
        amountKey: Key
    ): void {
        const unit = units.get(use.drillId);
        if (!unit) throw new BackupRefusal('brokenReference', `${place}.drillId`);
        if (!isAmount(use[amountKey], unit)) throw new BackupRefusal('wrongShape', `${place}.${amountKey}`);
    }
    drillEntries.forEach((entry, index) => check(`drillEntries[${index}]`, entry, 'amount'));
    practiceSets.forEach(({ items }, set) =>
        items.forEach((item, index) => check(`practiceSets[${set}].items[${index}]`, item, 'defaultAmount'))
    );
}

function gamesOf({ games, plateAppearances }: BackupFile): Game[] {
    const byId = new Map(games.map((game): [string, Game] => [game.id, { ...game, plateAppearances: [] }]));
    plateAppearances.forEach((appearance, index) => {
        const game = byId.get(appearance.gameId);
        if (!game) throw new BackupRefusal('brokenReference', `plateAppearances[${index}].gameId`);
        game.plateAppearances.push(appearance);
    });
    for (const game of byId.values()) game.plateAppearances.sort((a, b) => a.seq - b.seq);
    return [...byId.values()];
}

/** A day's records keep the order of the file. */
function monthsOf(file: BackupFile): Months {
    const months: Months = {};
    const days = new Map<DateKey, DayLog>();

    function dayOf({ date }: { date: string }, list: BackupList, index: number): DayLog {
        let day = days.get(date);
        if (day) return day;
        if (!isDateKey(date)) throw new BackupRefusal('impossibleDate', `${list}[${index}].date`);
        day = ensureDay(months, date);
        days.set(date, day);
        return day;
    }

    file.swingEntries.forEach((entry, index) => dayOf(entry, 'swingEntries', index).swingEntries.push(entry));
    file.dayMetas.forEach((meta, index) => (dayOf(meta, 'dayMetas', index).meta = meta));
    file.drillEntries.forEach((entry, index) => dayOf(entry, 'drillEntries', index).drillEntries.push(entry));
    file.journalEntries.forEach((entry, index) => dayOf(entry, 'journalEntries', index).journalEntries.push(entry));
    gamesOf(file).forEach((game, index) => dayOf(game, 'games', index).games.push(game));

    for (const { date, swingEntries } of days.values()) {
        if (swingEntries.reduce((sum, { count }) => sum + count, 0) < 0) throw new BackupRefusal('negativeDay', date);
    }
    return months;
}

/** Checks the entries against each other and files them by day. Throws a `BackupRefusal` at the first fault. */
export function assembleLog(file: BackupFile): PortableLog {
    const [settings] = file.settings;
    if (!settings || file.settings.length > 1) throw new BackupRefusal('wrongShape', 'settings');
    for (const list of LISTS_WITH_IDS) checkUnique(list, file[list], 'id');
    checkUnique('dayMetas', file.dayMetas, 'date');
    checkDrillUses(file);
    return {
        months: monthsOf(file),
        unreadMonths: [],
        drills: file.drills,
        practiceSets: inSetOrder(file.practiceSets),
        settings,
    };
}
