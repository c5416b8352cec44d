import { StyleSheet } from 'react-native';

import type { Palette } from './palette';
import { usePalette } from './theme';
import { memoByIdentity } from '../domain/memo';

/** A hook that gives a style sheet for the current theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (palette: Palette) => Styles): () => Styles {
    const sheetFor = memoByIdentity((palette: Palette) => StyleSheet.create(build(palette)));
    return function useStyles() {
        return sheetFor(usePalette());
    };
}
