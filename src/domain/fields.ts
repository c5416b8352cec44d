import { z } from 'zod';

import { isDateKey } from './dates';
import { LIMITS } from './limits';
import type { DateKey, DrillUnit } from './records';
import { lengthOf, parseTypedNumber } from './typedText';

/** Why a field was refused. A schema's message is one of these; the screen words it. */
export type FieldProblem =
    'required' | 'tooLong' | 'goal' | 'batch' | 'wholeAmount' | 'minutes' | 'score' | 'noFocus' | 'futureDate';

const isWholeBetween = (value: number, min: number, max: number): boolean =>
    Number.isInteger(value) && value >= min && value <= max;

export const isGoal = (value: number): boolean => isWholeBetween(value, LIMITS.minGoal, LIMITS.maxGoal);

export const isBatch = (value: number): boolean =>
    isWholeBetween(value, LIMITS.swingStep, LIMITS.maxBatch) && value % LIMITS.swingStep === 0;

export const isScore = (value: number): boolean => isWholeBetween(value, 0, LIMITS.maxScore);

export function isAmount(value: number, unit: DrillUnit): boolean {
    const decimals = unit === 'minutes' ? 1 : 0;
    return value > 0 && value <= LIMITS.maxAmount && Number(value.toFixed(decimals)) === value;
}

function numberField(accepts: (value: number) => boolean, problem: FieldProblem): z.ZodType<number, string> {
    return z
        .string()
        .transform((text) => parseTypedNumber(text) ?? NaN)
        .refine(accepts, problem);
}

export const goalField = numberField(isGoal, 'goal');
export const batchField = numberField(isBatch, 'batch');
export const scoreField = numberField(isScore, 'score');

export function amountField(unit: DrillUnit): z.ZodType<number, string> {
    return numberField((value) => isAmount(value, unit), unit === 'minutes' ? 'minutes' : 'wholeAmount');
}

export function optionalTextField(limit: number): z.ZodString {
    return z
        .string()
        .trim()
        .refine((text) => lengthOf(text) <= limit, 'tooLong' satisfies FieldProblem);
}

export function requiredTextField(limit: number): z.ZodString {
    return optionalTextField(limit).min(1, 'required' satisfies FieldProblem);
}

export function recordDateField(today: DateKey): z.ZodString {
    return z.string().refine((date) => isDateKey(date) && date <= today, 'futureDate' satisfies FieldProblem);
}
