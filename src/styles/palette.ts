import type { RecordKind } from '../domain/records';

/** Colours that go together. `text` has AA contrast on `fill` and on a card. */
export interface Tint {
    fill: string;
    text: string;
    border: string;
}

export type TintName = 'neutral' | 'amber' | 'success' | 'danger' | RecordKind;

export interface Palette {
    page: string;
    card: string;
    line: string;
    outline: string;
    text: string;
    muted: string;
    disabled: string;
    primary: string;
    onPrimary: string;
    backdrop: string;
    /** Chart bars, which need 3:1 on a card. */
    bars: { met: string; under: string; other: string };
    /** For a record kind, `border` is the colour of its dot. */
    tint: Record<TintName, Tint>;
}

/** The scoreboard colours, the same in both themes. Amber and green are fills, or text on navy. */
export const board = {
    navy: '#0B1F3A',
    raised: '#1B3152',
    track: '#273A59',
    chalk: '#F0EDE6',
    dim: '#B3C1D3',
    amber: '#F5A623',
    amberPressed: '#D98C0A',
    green: '#22C55E',
    secondLap: '#BBF7D0',
} as const;

export const dayPalette: Palette = {
    page: '#F3F5F8',
    card: '#FFFFFF',
    line: '#E2E6EC',
    outline: '#748CA5',
    text: '#111827',
    muted: '#4B5563',
    disabled: '#8B93A1',
    primary: '#243B53',
    onPrimary: '#FFFFFF',
    backdrop: '#050B16',
    bars: { met: '#16A34A', under: '#D97706', other: '#748CA5' },
    tint: {
        neutral: { fill: '#E4EBF3', text: '#243B53', border: '#BCCCDC' },
        amber: { fill: '#FEF3C7', text: '#78350F', border: '#FCD34D' },
        success: { fill: '#DCFCE7', text: '#166534', border: '#86EFAC' },
        danger: { fill: '#FEE2E2', text: '#B91C1C', border: '#FCA5A5' },
        swings: { fill: '#FBEFE1', text: '#A84D08', border: '#D97706' },
        drill: { fill: '#E5ECFD', text: '#1D4ED8', border: '#2563EB' },
        journal: { fill: '#EFE7FD', text: '#6D28D9', border: '#7C3AED' },
        game: { fill: '#F8E5E5', text: '#B91C1C', border: '#C62828' },
        rest: { fill: '#EDEEF0', text: '#4B5563', border: '#6B7280' },
    },
};

export const nightPalette: Palette = {
    page: '#0A1220',
    card: '#152238',
    line: '#26364F',
    outline: '#627D98',
    text: '#F3F4F6',
    muted: '#A9B6C8',
    disabled: '#6B7A90',
    primary: '#BCCCDC',
    onPrimary: '#0B1F3A',
    backdrop: '#000000',
    bars: { met: '#22C55E', under: '#F5A623', other: '#829AB1' },
    tint: {
        neutral: { fill: '#22344F', text: '#D9E2EC', border: '#486581' },
        amber: { fill: '#3A2C10', text: '#FCD34D', border: '#92400E' },
        success: { fill: '#12351F', text: '#86EFAC', border: '#15803D' },
        danger: { fill: '#431A1F', text: '#FCA5A5', border: '#991B1B' },
        swings: { fill: '#3A2C10', text: '#FBBF24', border: '#FBBF24' },
        drill: { fill: '#172F5C', text: '#93C5FD', border: '#60A5FA' },
        journal: { fill: '#2E2359', text: '#C4B5FD', border: '#C084FC' },
        game: { fill: '#431A1F', text: '#FCA5A5', border: '#F87171' },
        rest: { fill: '#2A3446', text: '#D1D5DB', border: '#9CA3AF' },
    },
};
