import type { ReactElement } from 'react';

import type { SwingDay } from '../../domain/periodSummary';
import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectIsRest } from '../../state/log/selectors';
import { AppText } from '../common';

/** The figure behind one bar. */
export function DayReadout({ date, day }: { date: DateKey; day: SwingDay | undefined }): ReactElement {
    const { t, date: dateText } = useWording();
    const isRest = useAppSelector((state) => selectIsRest(state, date));
    const withoutSwings = isRest ? t('progress.day.rest') : t('progress.day.none');
    return (
        <>
            <AppText variant="labelSmall" tone="muted" centered>
                {dateText(date, 'medium')}
                {day?.isMet && ` · ${t('progress.legend.met')}`}
            </AppText>
            <AppText variant="titleSmall" tone={day?.isMet ? 'success' : 'text'} centered>
                {day ? t('progress.day.ofGoal', { swings: day.swings, goal: day.goal }) : withoutSwings}
            </AppText>
        </>
    );
}
