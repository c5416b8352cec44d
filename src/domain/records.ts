/** A local calendar day, `YYYY-MM-DD`. Keys sort as dates do. */
export type DateKey = string;
/** `YYYY-MM`. */
export type MonthKey = string;

export const LANGUAGES = ['en', 'ja'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const DRILL_UNITS = ['reps', 'minutes', 'balls'] as const;
export const GAME_TYPES = ['official', 'practice'] as const;
export const MOODS = [1, 2, 3, 4, 5] as const;
export const REFLECTIONS = ['wentWell', 'noticed', 'nextFocus'] as const;
export const RECORD_KINDS = ['swings', 'drill', 'journal', 'game', 'rest'] as const;
export const PLATE_RESULTS = [
    'single',
    'double',
    'triple',
    'homeRun',
    'walk',
    'hitByPitch',
    'strikeout',
    'groundout',
    'flyout',
    'sacrifice',
    'reachedOnError',
    'other',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type DrillUnit = (typeof DRILL_UNITS)[number];
export type GameType = (typeof GAME_TYPES)[number];
export type Mood = (typeof MOODS)[number];
export type RecordKind = (typeof RECORD_KINDS)[number];
export type PlateResult = (typeof PLATE_RESULTS)[number];

export interface SwingEntry {
    id: string;
    date: DateKey;
    /** 10 or 20; negative for an undo. */
    count: number;
    createdAt: string;
    /** Shared by entries added together, and by the entries that undo them. */
    batchId?: string;
}

export interface DayMeta {
    date: DateKey;
    isRest: boolean;
    goal: number;
}

export interface Drill {
    id: string;
    name: string;
    unit: DrillUnit;
    archived: boolean;
}

export interface DrillEntry {
    id: string;
    date: DateKey;
    drillId: string;
    amount: number;
    createdAt: string;
}

export interface PracticeSetItem {
    drillId: string;
    defaultAmount: number;
}

export interface PracticeSet {
    id: string;
    name: string;
    items: PracticeSetItem[];
    order: number;
    swings?: number;
}

export interface JournalEntry {
    id: string;
    date: DateKey;
    note: string;
    wentWell: string;
    noticed: string;
    nextFocus: string;
    mood: Mood | null;
    remindNext: boolean;
    reminderShown: boolean;
}

export interface PlateAppearance {
    id: string;
    gameId: string;
    seq: number;
    result: PlateResult;
}

export interface Game {
    id: string;
    date: DateKey;
    opponent: string;
    type: GameType;
    teamScore: number;
    oppScore: number;
    /** In `seq` order. Held by the game, so they move and go with it; a backup lists them apart. */
    plateAppearances: PlateAppearance[];
}

export interface Settings {
    language: Language;
    defaultGoal: number;
    reminderOn: boolean;
    /** `HH:mm`. */
    reminderTime: string;
    analyticsOn: boolean;
    crashOn: boolean;
}
