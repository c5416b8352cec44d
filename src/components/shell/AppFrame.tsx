import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TOUCH_WATCH } from '../../hooks/secondTap';
import { useAppSelector } from '../../hooks/store';
import { useAnnouncements } from '../../hooks/useAnnouncements';
import { useBundledFonts } from '../../hooks/useBundledFonts';
import { useClock } from '../../hooks/useClock';
import { useDisplay } from '../../hooks/useDisplay';
import { wordingFor } from '../../i18n/wording';
import { selectLogStatus } from '../../state/runtime/selectors';
import { board } from '../../styles';
import { NoticeHost, TapShield } from '../common';
import { QuestionHost } from './QuestionHost';
import { deferred } from '../deferred';

const RecoveryScreen = deferred((parts) => parts.RecoveryScreen);

function Announcer(): null {
    useAnnouncements();
    return null;
}

/** Holds the screens back until Today can be drawn. */
function LogGate({ children }: { children: ReactNode }): ReactNode {
    const status = useAppSelector(selectLogStatus);
    const isReady = useBundledFonts() && status !== 'opening';
    useEffect(() => {
        if (isReady) hideSplash();
    }, [isReady]);
    if (!isReady) return null;
    return status === 'partial' || status === 'open' ? children : <RecoveryScreen status={status} />;
}

/** What surrounds every screen: theme, language, dialogs and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
    const { theme, language } = useDisplay();
    useClock();
    return (
        <View style={styles.root} {...TOUCH_WATCH}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <I18nextProvider i18n={wordingFor(language).translator}>
                    <PaperProvider theme={theme}>
                        <StatusBar style="light" />
                        <QuestionHost>
                            <LogGate>{children}</LogGate>
                        </QuestionHost>
                        <NoticeHost />
                        <Announcer />
                    </PaperProvider>
                </I18nextProvider>
            </SafeAreaProvider>
            <TapShield />
        </View>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: board.navy },
});
