import type { ReactElement } from 'react';

import { daysOf, isPracticeDay, swingsInMonth } from '../../domain/days';
import { countRecordsIn } from '../../domain/history';
import type { MonthKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectMonthPage } from '../../state/history/selectors';
import { FigureStrip, Panel } from '../common';

export function MonthGlance({ month }: { month: MonthKey }): ReactElement {
    const { t, number } = useWording();
    const page = useAppSelector((state) => selectMonthPage(state, month));
    return (
        <Panel navy>
            <FigureStrip
                onNavy
                figures={[
                    {
                        label: t('common.kind.swings'),
                        value: number(swingsInMonth(page)),
                        tone: 'gold',
                        testID: 'glance-swings',
                    },
                    { label: t('history.month.practiceDays'), value: number(daysOf(page).filter(isPracticeDay).length) },
                    { label: t('history.month.journals'), value: number(countRecordsIn(page, 'journal')) },
                    { label: t('baseball.stat.games'), value: number(countRecordsIn(page, 'game')), testID: 'glance-games' },
                ]}
            />
        </Panel>
    );
}
