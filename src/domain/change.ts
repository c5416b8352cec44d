export interface Change {
    difference: number;
    /** Whole, with halves away from zero. Null when there was nothing before. */
    percent: number | null;
}

/** Amounts have one decimal at most. As whole tenths they add and subtract exactly. */
export const toTenths = (value: number): number => Math.round(value * 10);

export function changeBetween(before: number, after: number): Change {
    const tenths = toTenths(after) - toTenths(before);
    const size = Math.round((Math.abs(tenths) * 100) / toTenths(before));
    return { difference: tenths / 10, percent: before === 0 ? null : Math.sign(tenths) * size || 0 };
}
