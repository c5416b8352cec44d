import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AllTimeView } from './AllTimeView';
import { MonthlyView } from './MonthlyView';
import type { MonthKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { usePeriodChoice } from '../../hooks/usePeriodChoice';
import { useWording } from '../../hooks/useWording';
import { selectIsPremium } from '../../state/premium/selectors';
import { IconAction, Page, PremiumLock, Segments } from '../common';
import { CompareView } from '../compare';

type ProgressView = 'monthly' | 'allTime' | 'compare';

const THIS_AGAINST_LAST = { subject: 0, baseline: -1 };

export function ProgressScreen(): ReactElement {
    const { t } = useWording();
    const isPremium = useAppSelector(selectIsPremium);
    const [view, setView] = useState<ProgressView>('monthly');
    // Held here, so that each outlasts a look at another view.
    const [month, setMonth] = useState<MonthKey | null>(null);
    const comparedPeriods = usePeriodChoice(THIS_AGAINST_LAST);
    const openReport = (): void => router.navigate('/report');
    return (
        <Page
            isTab
            hasAd
            title={t('common.tabs.progress')}
            actions={
                <IconAction icon="file-pdf-box" tone="chalk" label={t('report.title')} onPress={openReport} testID="open-report" />
            }
        >
            <Segments<ProgressView>
                value={view}
                onChange={setView}
                options={[
                    { value: 'monthly', label: t('progress.views.monthly'), testID: 'progress-monthly' },
                    { value: 'allTime', label: t('progress.views.allTime'), testID: 'progress-all-time' },
                    {
                        value: 'compare',
                        label: t('progress.views.compare'),
                        icon: isPremium ? undefined : 'lock-outline',
                        testID: 'progress-compare',
                    },
                ]}
            />
            {view === 'monthly' && <MonthlyView chosen={month} onChoose={setMonth} />}
            {view === 'allTime' && <AllTimeView />}
            {view === 'compare' &&
                (isPremium ? (
                    <CompareView {...comparedPeriods} />
                ) : (
                    <PremiumLock title={t('compare.locked.title')} message={t('compare.locked.message')} />
                ))}
        </Page>
    );
}
