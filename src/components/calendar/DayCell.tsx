import type { ReactElement } from 'react';
import type { DateData } from 'react-native-calendars';

import { DottedCell } from './DottedCell';
import { dayOfMonth } from '../../domain/dates';
import { kindsOn } from '../../domain/days';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectDay } from '../../state/log/selectors';
import { selectToday } from '../../state/runtime/selectors';

/** What the calendar library hands to a day. */
interface DayCellProps {
    date?: DateData;
    marking?: { selected?: boolean; disabled?: boolean };
    onPress?(date?: DateData): void;
}

export function DayCell({ date: given, marking, onPress }: DayCellProps): ReactElement {
    const wording = useWording();
    const today = useAppSelector(selectToday);
    const date = given?.dateString ?? today;
    const kinds = kindsOn(useAppSelector((state) => selectDay(state, date)));
    const name = wording.date(date, 'long');
    return (
        <DottedCell
            text={String(dayOfMonth(date))}
            spokenName={date === today ? wording.t('common.todayDate', { date: name }) : name}
            kinds={kinds}
            selected={marking?.selected === true}
            disabled={marking?.disabled === true || (date > today && kinds.length === 0)}
            isToday={date === today}
            onPress={() => onPress?.(given)}
            testID={`day-${date}`}
        />
    );
}
