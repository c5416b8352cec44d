import type { ReactElement } from 'react';

import { AllTimeTotal } from './AllTimeTotal';
import { DrillTotalList } from './DrillTotalList';
import { MilestoneList } from './MilestoneList';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectAllTime } from '../../state/progress/selectors';
import { AppText, FigureStrip, Heading, Panel, Panes } from '../common';

const RUNS = ['current', 'longest'] as const;

export function AllTimeView(): ReactElement {
    const { t, number } = useWording();
    const { swings, firstSwingOn, milestones, daysInARow, drills } = useAppSelector(selectAllTime);
    const runs = RUNS.map((run) => ({ label: t(`progress.allTime.${run}`), value: number(daysInARow[run]), testID: `run-${run}` }));
    return (
        <Panes
            first={
                <>
                    <AllTimeTotal swings={swings} firstSwingOn={firstSwingOn} />
                    <AppText variant="bodySmall" tone="muted" centered>
                        {t('progress.notSkill')}
                    </AppText>
                    <Heading title={t('progress.allTime.milestones')} />
                    <MilestoneList milestones={milestones} />
                </>
            }
            second={
                <>
                    <Heading title={t('progress.allTime.daysInARow')} />
                    <Panel>
                        <FigureStrip figures={runs} />
                        <AppText variant="labelSmall" tone="muted" centered>
                            {t('progress.allTime.restCounts')}
                        </AppText>
                    </Panel>
                    <DrillTotalList
                        title={t('progress.allTime.drills')}
                        totals={drills}
                        whenEmpty={t('progress.allTime.noDrills')}
                    />
                </>
            }
        />
    );
}
