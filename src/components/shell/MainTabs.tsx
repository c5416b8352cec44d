import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { font, themedStyles, usePalette } from '../../styles';
import { AppText, Icon } from '../common';

const TABS = [
    { route: 'index', id: 'today', icon: 'baseball-bat' },
    { route: 'history', id: 'history', icon: 'calendar-month-outline' },
    { route: 'games', id: 'games', icon: 'baseball-diamond-outline' },
    { route: 'progress', id: 'progress', icon: 'chart-bar' },
    { route: 'settings', id: 'settings', icon: 'cog-outline' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const palette = usePalette();
    return (
        <View
            role="tablist"
            style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
            {TABS.map(({ route, id, icon }) => {
                const selected = state.routes[state.index]?.name === route;
                return (
                    <Pressable
                        key={id}
                        role="tab"
                        aria-selected={selected}
                        testID={`tab-${id}`}
                        onPress={() => navigation.navigate(route)}
                        style={styles.tab}
                    >
                        {({ pressed }) => (
                            <>
                                <View style={[styles.pill, (selected || pressed) && styles.selectedPill]}>
                                    <Icon name={icon} size={24} color={selected ? palette.primary : palette.muted} />
                                </View>
                                <AppText
                                    variant="labelSmall"
                                    tone={selected ? 'primary' : 'muted'}
                                    maxFontSizeMultiplier={1.15}
                                    style={selected && styles.selectedLabel}
                                >
                                    {t(`common.tabs.${id}`)}
                                </AppText>
                            </>
                        )}
                    </Pressable>
                );
            })}
        </View>
    );
}

/** A hidden tab keeps its state but stops listening to the store, so it costs a tap on Today nothing. */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
    const isCurrent = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
    return <Activity mode={isCurrent ? 'visible' : 'hidden'}>{children}</Activity>;
}

export function MainTabs(): ReactElement {
    const styles = useStyles();
    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
            screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
        >
            {TABS.map(({ route }) => (
                <Tabs.Screen key={route} name={route} />
            ))}
        </Tabs>
    );
}

const useStyles = themedStyles((palette) => ({
    scene: { backgroundColor: palette.page },
    bar: { flexDirection: 'row', backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
    tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 6 },
    pill: { paddingHorizontal: 15, paddingVertical: 2, borderRadius: 14, overflow: 'hidden' },
    selectedPill: { backgroundColor: palette.tint.neutral.fill },
    selectedLabel: { fontFamily: font.bold },
}));
