import type { ReactElement, ReactNode } from 'react';

import { isSameYear } from '../../domain/dates';
import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectToday } from '../../state/runtime/selectors';
import { Heading } from '../common';

/** Names the year only when it is not this one. */
export function DateHeading({ date, aside }: { date: DateKey; aside?: ReactNode }): ReactElement {
    const wording = useWording();
    const today = useAppSelector(selectToday);
    const title =
        date === today
            ? wording.t('common.todayDate', { date: wording.date(date, 'short') })
            : wording.date(date, isSameYear(date, today) ? 'long' : 'full');
    return <Heading title={title} aside={aside} />;
}
