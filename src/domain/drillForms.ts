import { z } from 'zod';

import { type DrillChoice, type DrillLine, FIRST_AMOUNT, NEW_DRILL_UNIT } from './drills';
import { amountField, recordDateField, requiredTextField } from './fields';
import { LIMITS } from './limits';
import { type DateKey, type Drill, DRILL_UNITS, type DrillUnit } from './records';

export interface LineDraft extends DrillChoice {
    amount: string;
    /** The player is naming a new drill, so the line shows fields for its name and unit. */
    isBeingNamed: boolean;
}

export type EntryDraft = { line: LineDraft; date: DateKey };
export type EntryValues = { line: DrillLine; date: DateKey };
export type DrillDraft = Omit<Drill, 'id'>;

export const draftOfLine = (line: DrillLine): LineDraft => ({ ...line, amount: String(line.amount), isBeingNamed: false });

export function draftOfNewDrill(name: string): LineDraft {
    return { drillId: null, name, unit: NEW_DRILL_UNIT, amount: String(FIRST_AMOUNT), isBeingNamed: true };
}

export const nameField = requiredTextField(LIMITS.nameLength);

const lineIn = (unit: DrillUnit) =>
    z.object({
        drillId: z.string().nullable(),
        name: nameField,
        unit: z.literal(unit),
        amount: amountField(unit),
        isBeingNamed: z.boolean(),
    });

export const lineSchema: z.ZodType<DrillLine, LineDraft> = z.discriminatedUnion('unit', [
    lineIn('reps'),
    lineIn('minutes'),
    lineIn('balls'),
]);

export const entrySchema = (today: DateKey): z.ZodType<EntryValues, EntryDraft> =>
    z.object({ line: lineSchema, date: recordDateField(today) });

export const drillSchema: z.ZodType<DrillDraft, DrillDraft> = z.object({
    name: nameField,
    unit: z.enum(DRILL_UNITS),
    archived: z.boolean(),
});
