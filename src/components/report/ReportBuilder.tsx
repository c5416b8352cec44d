import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportContents } from './ReportContents';
import { useAppSelector } from '../../hooks/store';
import { usePeriodChoice } from '../../hooks/usePeriodChoice';
import { useReportSharing } from '../../hooks/useReportSharing';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { paperIn } from '../../report';
import { selectReview } from '../../state/progress/selectors';
import { space } from '../../styles';
import { AppButton, AppText, Figure, Heading, Page, Panel } from '../common';
import { PeriodFigures, PeriodKinds, PeriodPicker } from '../periods';

const RUNNING_PERIOD = { report: 0 };

export function ReportBuilder(): ReactElement {
    const { t, number, unit } = useWording();
    const { device } = useServices();
    const { kind, periods, chooseKind, controlOf } = usePeriodChoice(RUNNING_PERIOD);
    const review = useAppSelector((state) => selectReview(state, periods.report));
    const { isBusy, share } = useReportSharing(review, kind);
    const { summary } = review;

    return (
        <Page
            title={t('report.title')}
            footer={<AppButton icon="file-pdf-box" label={t('report.make')} loading={isBusy} onPress={share} testID="make-pdf" />}
        >
            <PeriodKinds value={kind} onChange={chooseKind} />
            <Panel style={styles.picker}>
                <PeriodPicker label={t('report.period')} control={controlOf('report')} testID="report" />
            </Panel>
            <Heading title={t('report.contents')} />
            <Panel navy>
                <View accessible style={styles.total}>
                    <Figure size={52} tone="gold" testID="report-total">
                        {number(summary.swings)}
                    </Figure>
                    <AppText tone="dim">{unit(summary.swings, 'swings')}</AppText>
                </View>
                {summary.hasRecords ? (
                    <PeriodFigures onNavy summary={summary} testID="report" />
                ) : (
                    <AppText tone="chalk" centered>
                        {t('report.empty')}
                    </AppText>
                )}
            </Panel>
            {summary.hasRecords && <ReportContents review={review} />}
            <AppText variant="bodySmall" tone="muted">
                {t(`report.paper.${paperIn(device.region())}`)}
                {review.journal.total > 0 && `\n${t('report.journalNotice')}`}
            </AppText>
        </Page>
    );
}

const styles = StyleSheet.create({
    picker: { padding: space.sm },
    total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'center', columnGap: space.sm },
});
