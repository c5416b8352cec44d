import type { ReactElement } from 'react';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import { isLabelled } from '../../domain/chartScale';
import { type Comparison, runningTotals, SIDES } from '../../domain/comparison';
import type { PeriodKind } from '../../domain/periods';
import { useWording } from '../../hooks/useWording';
import { periodCaption } from '../../i18n/periodWording';
import { usePalette } from '../../styles';
import { AppText, Panel } from '../common';
import { ChartFrame, Legend } from '../periods';

const MOST_LABELS = 3;
/** The lines stop short of the right edge, which leaves the last label room. */
const LINE_SHARE = 0.94;

const pointsOf = (totals: number[]): lineDataItem[] => totals.map((value) => ({ value }));

export function RunningTotalChart({ comparison, kind }: { comparison: Comparison; kind: PeriodKind }): ReactElement {
    const wording = useWording();
    const { t } = wording;
    const { bars } = usePalette();
    const { days, subject, baseline } = runningTotals(comparison);
    const stepShare = LINE_SHARE / (days.length - 1);
    const labels = days
        .map((day, step) => ({ at: step * stepShare, text: t('compare.dayNumber', { day }) }))
        .filter((_, step) => step > 0 && isLabelled(step, days.length - 1, MOST_LABELS));
    const strokes = { subject: { mark: 'line', color: bars.under }, baseline: { mark: 'dashes', color: bars.other } } as const;
    const legend = SIDES.map((side) => ({
        ...strokes[side],
        label: `${t(`compare.letter.${side}`)} · ${periodCaption(comparison[side].period, kind, wording).name}`,
    }));

    return (
        <Panel>
            <AppText variant="titleMedium" role="heading" aria-level={2}>
                {t('compare.chart')}
            </AppText>
            <ChartFrame
                description={t('compare.chart')}
                highest={Math.max(comparison.subject.swings, comparison.baseline.swings)}
                labels={labels}
                testID="compare-chart"
            >
                {(axes) => (
                    <LineChart
                        {...axes}
                        spacing={axes.width * stepShare}
                        hideDataPoints
                        data={pointsOf(baseline)}
                        color1={strokes.baseline.color}
                        thickness1={2}
                        strokeDashArray1={[5, 4]}
                        data2={pointsOf(subject)}
                        color2={strokes.subject.color}
                        thickness2={3}
                    />
                )}
            </ChartFrame>
            <Legend entries={legend} />
        </Panel>
    );
}
