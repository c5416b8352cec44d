import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { DayReadout } from './DayReadout';
import { datesIn } from '../../domain/dates';
import { cutAt } from '../../domain/periods';
import { type PeriodSummary, steadyGoal } from '../../domain/periodSummary';
import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectLastDay } from '../../state/progress/selectors';
import { themedStyles, usePalette } from '../../styles';
import { AppText, Pager } from '../common';
import { ChartFrame, Legend, type LegendEntry } from '../periods';

const BAR_SHARE = 0.7;
const DAYS_PER_LABEL = 5;
const FADED = '55';

/** A month's days. A dot tops each day whose goal was met, so colour is not the only sign. */
export function DailyBars({ summary }: { summary: PeriodSummary }): ReactElement {
    const { t, date: dateText } = useWording();
    const palette = usePalette();
    const styles = useStyles();
    const lastDay = useAppSelector(selectLastDay);
    const [picked, setPicked] = useState<DateKey>();

    const dates = datesIn(summary.period);
    const swingDays = new Map(summary.swingDays.map((day) => [day.date, day]));
    const goal = steadyGoal(summary);
    const lastIndex = dates.indexOf(cutAt(summary.period, lastDay).end);
    const index = dates.findIndex((date) => date === picked);
    const selected = dates[index];
    const select = (wanted: number): void => setPicked(dates[Math.min(Math.max(wanted, 0), lastIndex)]);

    const bars = dates.map((date): barDataItem => {
        const day = swingDays.get(date);
        const color = day?.isMet ? palette.bars.met : palette.bars.under;
        const frontColor = selected && date !== selected ? `${color}${FADED}` : color;
        const dot = (): ReactElement => <View style={[styles.dot, { backgroundColor: frontColor }]} testID="bar-goal-met" />;
        return { value: day?.swings ?? 0, frontColor, topLabelComponent: day?.isMet ? dot : undefined };
    });
    const labels = dates.map((_, day) => ({ at: (day + 0.5) / dates.length, text: String(day + 1) }));
    const legend: LegendEntry[] = [
        { label: t('progress.legend.met'), mark: 'dottedBar', color: palette.bars.met },
        { label: t('progress.legend.under'), mark: 'bar', color: palette.bars.under },
    ];
    if (goal) legend.push({ label: t('progress.legend.goal', { goal }), mark: 'dashes', color: palette.muted });

    return (
        <>
            <ChartFrame
                description={t('progress.month.chart', { month: dateText(summary.period.start, 'month') })}
                highest={Math.max(summary.bestDay, goal ?? 0)}
                labels={labels.filter((_, day) => day % DAYS_PER_LABEL === 0)}
                onPoint={(at) => select(Math.floor(at * dates.length))}
                testID="month-chart"
            >
                {(axes) => (
                    <BarChart
                        {...axes}
                        data={bars}
                        barWidth={(axes.width / dates.length) * BAR_SHARE}
                        spacing={(axes.width / dates.length) * (1 - BAR_SHARE)}
                        barBorderTopLeftRadius={3}
                        barBorderTopRightRadius={3}
                        disablePress
                        showReferenceLine1={goal !== null}
                        referenceLine1Position={goal ?? 0}
                        referenceLine1Config={{ color: palette.muted, width: axes.width, type: 'dashed', dashWidth: 4, dashGap: 3 }}
                    />
                )}
            </ChartFrame>
            <Legend entries={legend} />
            <View style={styles.readout}>
                <Pager
                    previous={{
                        label: t('progress.day.previous'),
                        onPress: () => select(selected ? index - 1 : lastIndex),
                        disabled: index === 0,
                        testID: 'bar-previous',
                    }}
                    next={{
                        label: t('progress.day.next'),
                        onPress: () => select(index + 1),
                        disabled: index === lastIndex,
                        testID: 'bar-next',
                    }}
                >
                    <View accessible aria-live="polite" testID="bar-readout">
                        {selected ? (
                            <DayReadout date={selected} day={swingDays.get(selected)} />
                        ) : (
                            <AppText variant="bodySmall" tone="muted" centered>
                                {t('progress.day.hint')}
                            </AppText>
                        )}
                    </View>
                </Pager>
            </View>
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    dot: { width: 4, height: 4, borderRadius: 2, marginBottom: 2 },
    readout: { marginHorizontal: -10, marginBottom: -10, paddingTop: 4, borderTopWidth: 1, borderColor: palette.line },
}));
