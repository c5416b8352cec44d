import { useRef, useState } from 'react';

import { showNotice } from './notices';
import { useAppSelector } from './store';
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
    const [isBusy, setBusy] = useState(false);
    const isUnderWay = useRef(false);

    async function share(): Promise<void> {
        if (isUnderWay.current) return;
        isUnderWay.current = true;
        setBusy(true);
        try {
            await printer.sharePdf(reportJob(review, { kind, today, wording, region: device.region() }));
        } catch {
            showNotice({ kind: 'error', text: wording.t('report.failed'), detail: wording.t('report.failedDetail') });
        } finally {
            isUnderWay.current = false;
            setBusy(false);
        }
    }

    return { isBusy, share };
}
