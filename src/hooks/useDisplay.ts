import { useEffect } from 'react';
import { Appearance, Dimensions, Platform, useColorScheme } from 'react-native';

import type { Language } from '../domain/records';
import { selectAppearance, selectLanguage } from '../state/preferences/selectors';
import { type AppTheme, dayTheme, nightTheme, size } from '../styles';
import { useAppSelector } from './store';
import { useServices } from './useServices';

/** The theme and language in force. The system's own parts (keyboard, pickers, scroll bars, rotation) are told too. */
export function useDisplay(): { theme: AppTheme; language: Language } {
    const { device } = useServices();
    const language = useAppSelector(selectLanguage);
    const appearance = useAppSelector(selectAppearance);
    const systemScheme = useColorScheme();
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

    useEffect(() => {
        if (Platform.OS !== 'web') return Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
        document.documentElement.lang = language;
        document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
    }, [appearance, isDark, language]);

    useEffect(() => {
        // The screen, not the window: a tablet in split view still rotates.
        const { width, height } = Dimensions.get('screen');
        device.allowRotation(Math.min(width, height) >= size.tabletSide);
    }, [device]);

    return { theme: isDark ? nightTheme : dayTheme, language };
}
