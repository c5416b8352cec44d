import { type Account, type Entitlement, FREE_PLAN } from './entitlement';
import { DEFAULT_GOAL } from './limits';
import type {
    Appearance,
    DateKey,
    DayMeta,
    Drill,
    DrillEntry,
    Game,
    JournalEntry,
    Language,
    MonthKey,
    PracticeSet,
    Settings,
    SwingEntry,
} from './records';

export interface DayLog {
    date: DateKey;
    /** Null only for a restored day whose backup had none. */
    meta: DayMeta | null;
    swingEntries: SwingEntry[];
    drillEntries: DrillEntry[];
    journalEntries: JournalEntry[];
    games: Game[];
}

export type MonthPage = Record<DateKey, DayLog>;
export type Months = Record<MonthKey, MonthPage>;

/** What belongs to this installation: never exported, and kept through a restore. */
export interface Installation {
    appearance: Appearance;
    lastExportOn: DateKey | null;
    entitlement: Entitlement;
    account: Account | null;
}

/** Everything the app stores. A change replaces one day of one month, so the rest keep their identity. */
export interface LogDocument {
    months: Months;
    /** Stored months that a launch has yet to read. A save leaves them as they are. */
    unreadMonths: MonthKey[];
    drills: Drill[];
    practiceSets: PracticeSet[];
    settings: Settings;
    installation: Installation;
}

export function withOlderMonths(document: LogDocument, months: Months): LogDocument {
    return document.unreadMonths.length === 0
        ? document
        : { ...document, months: { ...document.months, ...months }, unreadMonths: [] };
}

export function blankDay(date: DateKey): DayLog {
    return { date, meta: null, swingEntries: [], drillEntries: [], journalEntries: [], games: [] };
}

export function blankDocument(language: Language = 'en'): LogDocument {
    return {
        months: {},
        unreadMonths: [],
        drills: [],
        practiceSets: [],
        settings: {
            language,
            defaultGoal: DEFAULT_GOAL,
            reminderOn: false,
            reminderTime: '20:00',
            analyticsOn: false,
            crashOn: false,
        },
        installation: { appearance: 'system', lastExportOn: null, entitlement: FREE_PLAN, account: null },
    };
}
