import type { ReactElement } from 'react';

import { ReportBuilder } from './ReportBuilder';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectIsPremium } from '../../state/premium/selectors';
import { Page, PremiumLock } from '../common';

export function ReportScreen(): ReactElement {
    const { t } = useWording();
    if (useAppSelector(selectIsPremium)) return <ReportBuilder />;
    return (
        <Page title={t('report.title')}>
            <PremiumLock title={t('report.lockedTitle')} message={t('report.locked')} />
        </Page>
    );
}
