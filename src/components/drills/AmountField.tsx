import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { amountStep } from '../../domain/drills';
import { LIMITS } from '../../domain/limits';
import type { DrillUnit } from '../../domain/records';
import type { StepRange } from '../../domain/stepping';
import { StepperField } from '../forms';
import type { StepperFieldProps } from '../forms/StepperField';

type AmountFieldProps<Draft extends FieldValues, Values> = Omit<StepperFieldProps<Draft, Values>, keyof StepRange | 'decimal'> & {
    unit: DrillUnit | 'swings';
    min?: number;
};

const SWING_RANGE: StepRange = { step: LIMITS.swingStep, min: LIMITS.swingStep, max: LIMITS.maxBatch };
const DRILL_RANGE: StepRange = { step: amountStep, min: 1, max: LIMITS.maxAmount };

/** A stepper with the range and keypad of its unit. */
export function AmountField<Draft extends FieldValues, Values>({ unit, ...field }: AmountFieldProps<Draft, Values>): ReactElement {
    return <StepperField {...(unit === 'swings' ? SWING_RANGE : DRILL_RANGE)} decimal={unit === 'minutes'} {...field} />;
}
