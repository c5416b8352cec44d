import { type ReactElement, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Counter, type CounterDialog } from './Counter';
import { DayBanner } from './DayBanner';
import { DayHeader } from './DayHeader';
import { FocusReminders } from './FocusReminders';
import { JournalAndGames } from './JournalAndGames';
import { SetsAndDrills } from './SetsAndDrills';
import { SwingDock } from './SwingDock';
import { WEEK_STRIP_HEIGHT, WeekStrip } from './WeekStrip';
import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useFormFactor } from '../../hooks/useFormFactor';
import { selectLoggingDate, selectToday } from '../../state/runtime/selectors';
import { board, space, usePalette } from '../../styles';
import { deferred } from '../deferred';

const AddSeveralDialog = deferred((parts) => parts.AddSeveralDialog);
const GoalDialog = deferred((parts) => parts.GoalDialog);

interface LayoutProps {
    date: DateKey;
    onOpen(dialog: CounterDialog): void;
}

/** The height of all that shares a phone's screen with the ring: header, week, status line, dock and tab bar. */
const PHONE_CHROME = 400;

function DayRecords({ date }: { date: DateKey }): ReactElement {
    const { isTablet } = useFormFactor();
    return (
        <View style={[styles.records, { backgroundColor: usePalette().page }, isTablet && styles.roomy]}>
            <FocusReminders date={date} />
            <SetsAndDrills date={date} />
            <JournalAndGames date={date} />
        </View>
    );
}

function PhoneLayout({ date, onOpen }: LayoutProps): ReactElement {
    const { width, height } = useFormFactor();
    const insets = useSafeAreaInsets();
    // Each new day starts at the top, with its ring and its focus.
    const today = useAppSelector(selectToday);
    const [countHiddenOn, setCountHiddenOn] = useState<DateKey | null>(null);
    const ringSize = Math.max(140, Math.min(200, width - 168, height - insets.top - insets.bottom - PHONE_CHROME));
    const followScroll = ({ contentOffset, layoutMeasurement }: NativeScrollEvent): void => {
        // Under another screen, a browser reports the list as unscrolled and of no height.
        if (layoutMeasurement.height > 0) setCountHiddenOn(contentOffset.y > WEEK_STRIP_HEIGHT + ringSize * 0.3 ? today : null);
    };
    return (
        <View style={[styles.navy, { paddingTop: insets.top }]}>
            <DayHeader date={date} showsCount={countHiddenOn === today} />
            <DayBanner />
            <ScrollView
                key={today}
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
                testID="today-scroll"
                contentContainerStyle={styles.grow}
            >
                <WeekStrip />
                <Counter date={date} ringSize={ringSize} onOpen={onOpen} />
                <DayRecords date={date} />
            </ScrollView>
            <SwingDock date={date} />
        </View>
    );
}

function TabletLayout({ date, onOpen }: LayoutProps): ReactElement {
    const { width, height, isTall } = useFormFactor();
    const insets = useSafeAreaInsets();
    const paneWidth = Math.min(460, width * 0.48);
    const ringSize = isTall ? paneWidth - 2 * space.xl : Math.min(paneWidth - 140, height - 420);
    return (
        <View style={[styles.navy, styles.panes, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
            <View style={[styles.counterPane, { width: paneWidth }]}>
                <DayHeader date={date} />
                <DayBanner />
                <WeekStrip />
                <ScrollView contentContainerStyle={[styles.grow, styles.centred]}>
                    <Counter date={date} ringSize={ringSize} onOpen={onOpen} />
                </ScrollView>
                <SwingDock date={date} onNavy />
            </View>
            <ScrollView style={styles.fill} contentContainerStyle={styles.grow}>
                <DayRecords date={date} />
            </ScrollView>
        </View>
    );
}

/** Each part reads the store for itself, so a tap draws the count again and little else. */
export function TodayScreen(): ReactElement {
    const date = useAppSelector(selectLoggingDate);
    const Layout = useFormFactor().isTablet ? TabletLayout : PhoneLayout;
    const [dialog, setDialog] = useState<CounterDialog | null>(null);
    const close = (): void => setDialog(null);
    return (
        <>
            <Layout date={date} onOpen={setDialog} />
            {dialog === 'goal' && <GoalDialog onClose={close} />}
            {dialog === 'several' && <AddSeveralDialog date={date} onClose={close} />}
        </>
    );
}

const styles = StyleSheet.create({
    navy: { flex: 1, backgroundColor: board.navy },
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    centred: { justifyContent: 'center' },
    panes: { flexDirection: 'row' },
    counterPane: { paddingVertical: space.sm },
    records: { flexGrow: 1, padding: space.lg, gap: space.md },
    roomy: { padding: space.xl },
});
