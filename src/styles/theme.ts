import { configureFonts, type MD3Theme, useTheme } from 'react-native-paper';

import { board, dayPalette, nightPalette, type Palette } from './palette';
import { font } from './tokens';

/** Paper fills in the rest of its theme. */
export type AppTheme = Pick<MD3Theme, 'dark' | 'colors' | 'fonts'> & { palette: Palette };

type Typescale = MD3Theme['fonts'];

const TYPE_SIZES: Partial<Record<keyof Typescale, { fontSize: number; lineHeight: number }>> = {
    headlineSmall: { fontSize: 26, lineHeight: 34 },
    titleLarge: { fontSize: 19, lineHeight: 26 },
    titleMedium: { fontSize: 16, lineHeight: 24 },
    titleSmall: { fontSize: 15, lineHeight: 21 },
    bodyLarge: { fontSize: 16, lineHeight: 24 },
    bodyMedium: { fontSize: 15, lineHeight: 22 },
    bodySmall: { fontSize: 13, lineHeight: 19 },
    labelLarge: { fontSize: 15, lineHeight: 21 },
    labelMedium: { fontSize: 13, lineHeight: 19 },
    labelSmall: { fontSize: 12, lineHeight: 17 },
};

const BOLD_VARIANT = /^(headline|title|labelLarge|labelMedium)/;

const fonts = Object.fromEntries(
    Object.entries(configureFonts()).map(([variant, type]) => [
        variant,
        {
            ...type,
            ...TYPE_SIZES[variant as keyof Typescale],
            fontFamily: BOLD_VARIANT.test(variant) ? font.bold : font.regular,
            fontWeight: 'normal',
            letterSpacing: 0,
        },
    ])
) as Typescale;

// Every MD3 role is set: one left out shows as Paper's lavender.
function buildTheme(palette: Palette, { dark }: { dark: boolean }): AppTheme {
    const { card, tint } = palette;
    const colors: MD3Theme['colors'] = {
        primary: palette.primary,
        onPrimary: palette.onPrimary,
        primaryContainer: tint.neutral.fill,
        onPrimaryContainer: tint.neutral.text,
        secondary: palette.primary,
        onSecondary: palette.onPrimary,
        secondaryContainer: tint.neutral.fill,
        onSecondaryContainer: tint.neutral.text,
        tertiary: board.amber,
        onTertiary: board.navy,
        tertiaryContainer: tint.amber.fill,
        onTertiaryContainer: tint.amber.text,
        error: tint.danger.text,
        onError: palette.onPrimary,
        errorContainer: tint.danger.fill,
        onErrorContainer: tint.danger.text,
        background: palette.page,
        onBackground: palette.text,
        surface: card,
        onSurface: palette.text,
        surfaceVariant: palette.line,
        onSurfaceVariant: palette.muted,
        surfaceDisabled: palette.line,
        onSurfaceDisabled: palette.disabled,
        outline: palette.outline,
        outlineVariant: palette.line,
        inverseSurface: palette.text,
        inverseOnSurface: card,
        inversePrimary: palette.onPrimary,
        shadow: palette.backdrop,
        scrim: palette.backdrop,
        backdrop: `${palette.backdrop}99`,
        elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    };
    return { dark, colors, fonts, palette };
}

export const dayTheme = buildTheme(dayPalette, { dark: false });
export const nightTheme = buildTheme(nightPalette, { dark: true });

export const usePalette = (): Palette => useTheme<AppTheme>().palette;
