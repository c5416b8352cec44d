import { Platform } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { sm: 8, md: 12, lg: 18 } as const;

export const size = {
    touch: 44,
    button: 48,
    header: 60,
    swingButton: 76,
    formWidth: 600,
    dialogWidth: 420,
    narrowest: 320,
    tabletSide: 600,
    twoPanes: 720,
} as const;

/** How far running text may grow. iOS offers more, at which a single word outgrows a phone. */
export const RUNNING_TEXT_SCALE = 2;
/** How far text may grow inside a control whose size is fixed. */
export const CONTROL_TEXT_SCALE = 1.3;

// A browser draws with the system font until the bundled one arrives.
const family = (name: string): string => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

/** Each weight is its own family: never set `fontWeight`. */
export const font = {
    regular: family('MPLUS1p_400Regular'),
    bold: family('MPLUS1p_700Bold'),
    figure: family('BarlowCondensed_700Bold'),
};
