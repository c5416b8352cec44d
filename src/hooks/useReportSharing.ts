import { showNotice } from './notices';
import { useAppSelector } from './store';
import { useLongTask } from './useLongTask';
import { useServices } from './useServices';
import { useWording } from './useWording';
import type { PeriodKind } from '../domain/periods';
import type { Review } from '../domain/review';
import { reportJob } from '../report';
import { selectToday } from '../state/runtime/selectors';

export interface ReportSharing {
    isBusy: boolean;
    share(): Promise<void>;
}

/** Makes one PDF at a time, however often it is asked. */
export function useReportSharing(review: Review, kind: PeriodKind): ReportSharing {
    const wording = useWording();
    const { printer, device } = useServices();
    const today = useAppSelector(selectToday);
    const { t } = wording;
    const { busyLabel, run } = useLongTask(() =>
        showNotice({ kind: 'error', text: t('report.failed'), detail: t('report.failedDetail') })
    );
    return {
        isBusy: busyLabel !== null,
        share: () =>
            run(async (showBusy) => {
                await showBusy(t('report.make'));
                await printer.sharePdf(reportJob(review, { kind, today, wording, region: device.region() }));
            }),
    };
}
