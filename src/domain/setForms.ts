import { z } from 'zod';

import { draftOfLine, type LineDraft, lineSchema, nameField } from './drillForms';
import { type DrillLine, type DrillsById, lineOf } from './drills';
import { amountField, batchField, type FieldProblem, isBatch, recordDateField } from './fields';
import { type DateKey, DRILL_UNITS, type DrillUnit, type PracticeSet } from './records';
import { isEmptyRun, type SetRun, usualRun } from './sets';
import { parseTypedNumber } from './typedText';

export type SetDraft = { name: string; swings: string; lines: LineDraft[] };
export type SetValues = { name: string; swings: number; lines: DrillLine[] };

export type PartDraft = { isTicked: boolean; unit: DrillUnit | 'swings'; amount: string };
export type RunDraft = { date: DateKey; swings: PartDraft; amounts: PartDraft[]; becomesDefault: boolean };
export type RunValues = SetRun & { date: DateKey; becomesDefault: boolean };

/** A set's swings are optional, so a cleared field means none. */
export const readSetSwings = (text: string): number => (text.trim() === '' ? 0 : (parseTypedNumber(text) ?? NaN));

export const setSchema: z.ZodType<SetValues, SetDraft> = z
    .object({
        name: nameField,
        swings: z
            .string()
            .transform(readSetSwings)
            .refine((swings) => swings === 0 || isBatch(swings), 'batch' satisfies FieldProblem),
        lines: z.array(lineSchema),
    })
    .refine(({ swings, lines }) => swings !== 0 || lines.length > 0, { path: ['lines'] });

export function draftOfSet({ name, swings = 0, items }: Omit<PracticeSet, 'id' | 'order'>, drills: DrillsById): SetDraft {
    const lines = items.flatMap(({ drillId, defaultAmount }) => {
        const drill = drills.get(drillId);
        return drill ? [draftOfLine(lineOf(drill, defaultAmount))] : [];
    });
    return { name, swings: String(swings), lines };
}

// An unticked part is not logged, so whatever its field holds is no reason to refuse the rest.
const partSchema = z
    .object({ isTicked: z.boolean(), unit: z.enum([...DRILL_UNITS, 'swings']), amount: z.string() })
    .transform(({ isTicked, unit, amount }, context) => {
        if (!isTicked) return null;
        const { data, error } = (unit === 'swings' ? batchField : amountField(unit)).safeParse(amount);
        for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message, path: ['amount'] });
        return data ?? z.NEVER;
    });

export function runSchema(today: DateKey): z.ZodType<RunValues, RunDraft> {
    return z
        .object({ date: recordDateField(today), swings: partSchema, amounts: z.array(partSchema), becomesDefault: z.boolean() })
        .refine((run) => !isEmptyRun(run), { path: ['amounts'] });
}

export function draftOfRun(set: PracticeSet, drills: DrillsById, date: DateKey): RunDraft {
    const usual = usualRun(set, drills);
    return {
        date,
        swings: { isTicked: usual.swings !== null, unit: 'swings', amount: String(usual.swings ?? '') },
        amounts: set.items.map(({ drillId, defaultAmount }, index) => ({
            isTicked: usual.amounts[index] !== null,
            unit: drills.get(drillId)?.unit ?? 'reps',
            amount: String(defaultAmount),
        })),
        becomesDefault: false,
    };
}
