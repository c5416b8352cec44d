import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailyBars } from './DailyBars';
import { DrillTotalList } from './DrillTotalList';
import { MonthTotal } from './MonthTotal';
import { addMonths, monthOf } from '../../domain/dates';
import type { MonthKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { selectLastDay, selectMonthProgress } from '../../state/progress/selectors';
import { selectToday } from '../../state/runtime/selectors';
import { space } from '../../styles';
import { AppText, Icon, ListRow, Pager, Panel, Panes, Quantity, RowGroup } from '../common';
import { LogSwingsButton, PeriodFigures } from '../periods';

interface MonthlyViewProps {
    /** Null for the running month, which turns over with the date. */
    chosen: MonthKey | null;
    onChoose(month: MonthKey | null): void;
}

export function MonthlyView({ chosen, onChoose }: MonthlyViewProps): ReactElement {
    const { t, date } = useWording();
    const { isTall } = useFormFactor();
    const running = monthOf(useAppSelector(selectToday));
    const month = chosen ?? running;
    const step = (by: number): void => onChoose(addMonths(month, by) === running ? null : addMonths(month, by));
    const isLatest = month >= monthOf(useAppSelector(selectLastDay));
    const progress = useAppSelector((state) => selectMonthProgress(state, month));
    const { summary } = progress;
    const monthName = date(month, 'monthName');

    const swings = (
        <Panel>
            <View style={styles.pager}>
                <Pager
                    previous={{
                        label: t('progress.month.previous'),
                        onPress: () => step(-1),
                        testID: 'month-previous',
                    }}
                    next={{
                        label: t('progress.month.next'),
                        onPress: () => step(1),
                        disabled: isLatest,
                        testID: 'month-next',
                    }}
                >
                    <AppText variant="titleMedium" role="heading" aria-level={2} aria-live="polite" centered testID="month-name">
                        {date(month, 'month')}
                    </AppText>
                </Pager>
            </View>
            <MonthTotal month={month} progress={progress} />
            {summary.swings > 0 ? (
                <DailyBars summary={summary} />
            ) : (
                <View style={styles.blank}>
                    <Icon name="chart-bar" size={34} />
                    <AppText tone="muted" centered>
                        {t('progress.month.empty', { month: monthName })}
                    </AppText>
                    {month === running && <LogSwingsButton />}
                </View>
            )}
        </Panel>
    );

    const figures = (
        <>
            <Panel>
                <PeriodFigures summary={summary} testID="month" />
            </Panel>
            {summary.perPracticeDay !== null && (
                <RowGroup>
                    <ListRow
                        accessible
                        title={t('progress.figure.perPracticeDay')}
                        trailing={<Quantity value={summary.perPracticeDay} unit="swings" />}
                        testID="month-average"
                    />
                </RowGroup>
            )}
        </>
    );

    const drills = (
        <DrillTotalList
            title={t('progress.month.drills', { month: monthName })}
            totals={summary.drills}
            whenEmpty={t('progress.month.noDrills')}
        />
    );

    return <Panes stacked={isTall} first={swings} second={<Panes stacked={!isTall} first={figures} second={drills} />} />;
}

const styles = StyleSheet.create({
    pager: { margin: -10 },
    blank: { alignItems: 'center', paddingVertical: space.lg, gap: space.md },
});
