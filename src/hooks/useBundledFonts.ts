import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { MPLUS1p_400Regular } from '@expo-google-fonts/m-plus-1p/400Regular';
import { MPLUS1p_700Bold } from '@expo-google-fonts/m-plus-1p/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const TEXT_FONTS = Object.entries({ MPLUS1p_400Regular, MPLUS1p_700Bold, BarlowCondensed_700Bold });

const FONTS = {
    ...Object.fromEntries(TEXT_FONTS.map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }])),
    ...MaterialCommunityIcons.font,
};

/** True once text can be drawn. A browser swaps fonts in as they arrive; a phone does not redraw, so it waits. */
export function useBundledFonts(): boolean {
    const [loaded, error] = useFonts(FONTS);
    return Platform.OS === 'web' || loaded || error !== null;
}
