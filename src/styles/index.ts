export { MARK_SEAMS } from './mark';
export { board, dayPalette, nightPalette, type Palette, type TintName } from './palette';
export { type AppTheme, dayTheme, nightTheme, usePalette } from './theme';
export { themedStyles } from './themedStyles';
export { CONTROL_TEXT_SCALE, font, radius, RUNNING_TEXT_SCALE, size, space } from './tokens';
