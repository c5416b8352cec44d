/** The seams of the mark's baseball, as an SVG path in a box of 100. */
export const MARK_SEAMS = 'M35 31.5A24 24 0 0 1 35 68.5M65 31.5A24 24 0 0 0 65 68.5';
