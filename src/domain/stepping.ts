export interface StepRange {
    /** A function gives the step that starts from a value. */
    step: number | ((value: number) => number);
    min: number;
    max: number;
}

const A_HAIR = 0.001;

/** The next multiple of the step, so a typed 7.5 or 155 falls back into round figures. */
export function steppedFrom(value: number, direction: 1 | -1, { step, min, max }: StepRange): number {
    const nudged = value + direction * A_HAIR;
    const size = typeof step === 'number' ? step : step(nudged);
    const multiple = direction > 0 ? Math.ceil(nudged / size) : Math.floor(nudged / size);
    return Math.min(max, Math.max(min, multiple * size));
}
