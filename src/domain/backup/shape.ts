import { z } from 'zod';

import { isBatch, isGoal, isScore, optionalTextField, requiredTextField } from '../fields';
import { LIMITS } from '../limits';
import { DRILL_UNITS, GAME_TYPES, LANGUAGES, MOODS, PLATE_RESULTS } from '../records';
import { TAP_COUNTS } from '../swings';
import { BACKUP_VERSION, type BackupEntries, type BackupFile, type BackupList } from './format';
import { BackupRefusal } from './refusal';

// Half a surrogate pair is not text, and no link could carry it.
const id = z.string().regex(/^[^\ud800-\udfff]+$/u);
// Checked against the calendar when the log is assembled: once a day, not once an entry.
const date = z.string();
// Kept in UTC, because records are ordered by this text. Other tools write a space for the T, or +0900 for +09:00.
const moment = z
    .string()
    .overwrite((typed) => typed.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
    .pipe(z.iso.datetime({ offset: true }))
    .transform((iso) => (/\.\d{3}Z$/.test(iso) ? iso : new Date(iso).toISOString()));
const position = z.int().nonnegative();
const goal = z.number().refine(isGoal);
const score = z.number().refine(isScore);

/** The form's own rule, behind a cheap bound that spares counting the code points of a huge string. */
const text = (field: typeof optionalTextField, limit: number): z.ZodType<string> =>
    z
        .string()
        .refine(({ length }) => length <= 2 * limit)
        .pipe(field(limit));

const name = text(requiredTextField, LIMITS.nameLength);
const reflection = text(optionalTextField, LIMITS.reflectionLength);

const ENTRY_SCHEMAS: { [List in BackupList]: z.ZodType<BackupEntries[List]> } = {
    swingEntries: z.object({
        id,
        date,
        count: z.literal(TAP_COUNTS.flatMap((count) => [count, -count])),
        createdAt: moment,
        batchId: id.optional(),
    }),
    dayMetas: z.object({ date, isRest: z.boolean(), goal }),
    drills: z.object({ id, name, unit: z.enum(DRILL_UNITS), archived: z.boolean() }),
    drillEntries: z.object({ id, date, drillId: id, amount: z.number(), createdAt: moment }),
    practiceSets: z
        .object({
            id,
            name,
            items: z.array(z.object({ drillId: id, defaultAmount: z.number() })),
            order: position,
            swings: z.number().refine(isBatch).optional(),
        })
        .refine(({ items, swings }) => items.length > 0 || swings !== undefined, { path: ['items'] }),
    journalEntries: z.object({
        id,
        date,
        note: text(requiredTextField, LIMITS.noteLength),
        wentWell: reflection,
        noticed: reflection,
        nextFocus: reflection,
        mood: z.literal(MOODS).nullable(),
        remindNext: z.boolean(),
        reminderShown: z.boolean(),
    }),
    games: z.object({
        id,
        date,
        opponent: text(optionalTextField, LIMITS.opponentLength),
        type: z.enum(GAME_TYPES),
        teamScore: score,
        oppScore: score,
    }),
    plateAppearances: z.object({ id, gameId: id, seq: position, result: z.enum(PLATE_RESULTS) }),
    settings: z.object({
        language: z.enum(LANGUAGES),
        defaultGoal: goal,
        reminderOn: z.boolean(),
        reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
        analyticsOn: z.boolean(),
        crashOn: z.boolean(),
    }),
};

const versioned = z.looseObject({ schemaVersion: z.int().positive() });

function checked<Value>(schema: z.ZodType<Value>, value: unknown, ...path: PropertyKey[]): Value {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const isMoment = issue?.code === 'invalid_format' && issue.format === 'datetime';
    throw new BackupRefusal(isMoment ? 'impossibleMoment' : 'wrongShape', z.core.toDotPath([...path, ...(issue?.path ?? [])]));
}

/** Checks each entry by itself and drops unknown keys. Throws a `BackupRefusal` at the first fault. */
export function checkShape(json: unknown): BackupFile {
    const { data: file } = versioned.safeParse(json);
    if (!file) throw new BackupRefusal('notBackup');
    if (file.schemaVersion > BACKUP_VERSION) throw new BackupRefusal('newerVersion', String(file.schemaVersion));

    // Entry by entry: an array schema would describe every fault of a large file before refusing it.
    const entriesOf = <List extends BackupList>(list: List): BackupEntries[List][] => {
        const entries = file[list];
        if (!Array.isArray(entries)) throw new BackupRefusal('wrongShape', list);
        return entries.map((entry, index) => checked(ENTRY_SCHEMAS[list], entry, list, index));
    };

    return {
        schemaVersion: file.schemaVersion,
        exportedAt: checked(moment, file.exportedAt, 'exportedAt'),
        swingEntries: entriesOf('swingEntries'),
        dayMetas: entriesOf('dayMetas'),
        drills: entriesOf('drills'),
        drillEntries: entriesOf('drillEntries'),
        practiceSets: entriesOf('practiceSets'),
        journalEntries: entriesOf('journalEntries'),
        games: entriesOf('games'),
        plateAppearances: entriesOf('plateAppearances'),
        settings: entriesOf('settings'),
    };
}
