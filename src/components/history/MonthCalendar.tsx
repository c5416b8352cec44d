import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { monthOf } from '../../domain/dates';
import type { DateKey, MonthKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { selectLastDay } from '../../state/progress/selectors';
import { space } from '../../styles';
import { KindLegend, MonthGrid, MonthPager, NARROWEST_CALENDAR, YearGrid } from '../calendar';
import { AppDialog, Panel } from '../common';

interface MonthCalendarProps {
    month: MonthKey;
    selected: DateKey | null;
    onSelect(date: DateKey): void;
    onMonthChange(month: MonthKey): void;
}

export function MonthCalendar({ month, selected, onSelect, onMonthChange }: MonthCalendarProps): ReactElement {
    const { t } = useWording();
    const { width } = useFormFactor();
    const lastMonth = monthOf(useAppSelector(selectLastDay));
    const [isJumping, setJumping] = useState(false);
    const intoMargins = Math.min(0, (width - NARROWEST_CALENDAR) / 2 - space.lg);

    const stopJumping = (): void => setJumping(false);
    const jump = (picked: MonthKey): void => {
        stopJumping();
        onMonthChange(picked);
    };

    return (
        <Panel style={[styles.card, { marginHorizontal: intoMargins }]}>
            <MonthPager month={month} last={lastMonth} onChange={onMonthChange} onJump={() => setJumping(true)} />
            <MonthGrid month={month} selected={selected} onSelect={onSelect} />
            <KindLegend />
            {isJumping && (
                <AppDialog title={t('history.calendar.jump')} onDismiss={stopJumping}>
                    <YearGrid current={month} last={lastMonth} onPick={jump} />
                </AppDialog>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: 0, paddingTop: space.xs, paddingBottom: 10, gap: space.xs },
});
