import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useCellHeight } from './DottedCell';
import { MonthGrid, NARROWEST_CALENDAR } from './MonthGrid';
import { MonthPager } from './MonthPager';
import { YearGrid } from './YearGrid';
import { monthOf } from '../../domain/dates';
import type { DateKey, MonthKey } from '../../domain/records';
import { size, space } from '../../styles';
import { AppDialog } from '../common';

interface DatePickerDialogProps {
    title: string;
    value: DateKey;
    latest: DateKey;
    onPick(date: DateKey): void;
    onClose(): void;
}

const MOST_WEEKS = 6;
/** The pager and the weekday names. */
const HEAD_HEIGHT = size.touch + space.xl;

export function DatePickerDialog({ title, value, latest, onPick, onClose }: DatePickerDialogProps): ReactElement {
    const [month, setMonth] = useState(monthOf(value > latest ? latest : value));
    const [isJumping, setJumping] = useState(false);
    // As tall as the longest month, so that the arrows stay under the thumb.
    const minHeight = HEAD_HEIGHT + MOST_WEEKS * useCellHeight();

    const jump = (picked: MonthKey): void => {
        setJumping(false);
        setMonth(picked);
    };

    return (
        <AppDialog
            title={title}
            edgeToEdgeWidth={NARROWEST_CALENDAR}
            onDismiss={onClose}
            dismissTestID="date-cancel"
            testID="date-picker"
        >
            <View style={{ minHeight }}>
                {isJumping ? (
                    <YearGrid current={month} last={monthOf(latest)} onPick={jump} />
                ) : (
                    <>
                        <MonthPager month={month} last={monthOf(latest)} onChange={setMonth} onJump={() => setJumping(true)} />
                        <MonthGrid month={month} selected={value} latest={latest} onSelect={onPick} />
                    </>
                )}
            </View>
        </AppDialog>
    );
}
