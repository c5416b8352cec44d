export interface Scale {
    top: number;
    /** From 0 to the top, evenly spaced. */
    ticks: number[];
}

const MOST_SECTIONS = 4;
const LOWEST_TOP = 40;
const ROUND_STEPS = [1, 2, 2.5, 5];

/** An axis of round figures that holds the highest value. */
export function scaleFor(highest: number): Scale {
    const reach = Math.max(highest, LOWEST_TOP);
    const magnitude = 10 ** Math.floor(Math.log10(reach / MOST_SECTIONS));
    const step = magnitude * (ROUND_STEPS.find((factor) => factor * magnitude * MOST_SECTIONS >= reach) ?? 10);
    const sections = Math.ceil(reach / step);
    return { top: sections * step, ticks: Array.from({ length: sections + 1 }, (_, section) => section * step) };
}

/** Whether a position along an axis gets one of its evenly spaced labels. */
export const isLabelled = (index: number, count: number, mostLabels: number): boolean =>
    index % Math.ceil(count / mostLabels) === 0;
