import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ComparisonTable } from './ComparisonTable';
import { drillRows, gameRows, practiceRows } from './rows';
import { RunningTotalChart } from './RunningTotalChart';
import { SIDES } from '../../domain/comparison';
import { useAppSelector } from '../../hooks/store';
import type { PeriodChoice } from '../../hooks/usePeriodChoice';
import { useWording } from '../../hooks/useWording';
import { selectComparison } from '../../state/progress/selectors';
import { space } from '../../styles';
import { AppText, BlankSlate, IconTile, Panes, RowGroup } from '../common';
import { LogSwingsButton, PeriodKinds, PeriodPicker } from '../periods';

export function CompareView({ kind, periods, chooseKind, controlOf }: PeriodChoice<(typeof SIDES)[number]>): ReactElement {
    const wording = useWording();
    const { t } = wording;
    const comparison = useAppSelector((state) => selectComparison(state, periods));
    const { subject, baseline } = comparison;
    const hasRecords = subject.hasRecords || baseline.hasRecords;

    const remarks = SIDES.filter((side) => !comparison[side].hasRecords).map((side): string =>
        t('compare.oneEmpty', { side: t(`compare.side.${side}`) })
    );
    if (subject.calendarDays !== baseline.calendarDays) {
        const days = (count: number): string => t('progress.days', { count });
        remarks.push(t('compare.unequal', { subject: days(subject.calendarDays), baseline: days(baseline.calendarDays) }));
    }

    const choice = (
        <>
            <PeriodKinds value={kind} onChange={chooseKind} />
            <RowGroup>
                {SIDES.map((side) => (
                    <View key={side} style={styles.side}>
                        <IconTile letter={t(`compare.letter.${side}`)} tint={side === 'subject' ? 'swings' : 'neutral'} />
                        <View style={styles.picker}>
                            <PeriodPicker label={t(`compare.side.${side}`)} control={controlOf(side)} testID={side} />
                        </View>
                    </View>
                ))}
            </RowGroup>
            {subject.swings + baseline.swings > 0 && <RunningTotalChart comparison={comparison} kind={kind} />}
            {hasRecords &&
                remarks.map((remark) => (
                    <AppText key={remark} variant="bodySmall" tone="muted">
                        {remark}
                    </AppText>
                ))}
        </>
    );

    const figures = hasRecords ? (
        <>
            <ComparisonTable title={t('compare.practice')} rows={practiceRows(comparison, wording)} />
            <ComparisonTable title={t('common.kind.drill')} rows={drillRows(comparison, wording)} />
            <ComparisonTable title={t('common.tabs.games')} rows={gameRows(comparison, wording)} />
        </>
    ) : (
        <BlankSlate icon="compare-horizontal" title={t('compare.empty.title')} message={t('compare.empty.message')}>
            <LogSwingsButton />
        </BlankSlate>
    );

    return <Panes first={choice} second={figures} />;
}

const styles = StyleSheet.create({
    side: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm, paddingLeft: 14 },
    picker: { flex: 1 },
});
