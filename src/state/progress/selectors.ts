import { createSelector } from '@reduxjs/toolkit';

import { allTimeOf, lastDayOf } from '../../domain/allTime';
import { comparePeriods, type Pair } from '../../domain/comparison';
import type { Period } from '../../domain/dates';
import { monthProgress } from '../../domain/monthProgress';
import type { MonthKey } from '../../domain/records';
import { reviewPeriod } from '../../domain/review';
import { selectLog, selectMonths } from '../log/selectors';
import { selectToday } from '../runtime/selectors';
import type { RootState } from '../types';

export const selectLastDay = createSelector([selectMonths, selectToday], lastDayOf);

export const selectAllTime = createSelector([selectLog, selectToday], allTimeOf);

export const selectMonthProgress = createSelector(
    [selectLog, (_: RootState, month: MonthKey) => month, selectToday],
    monthProgress
);

export const selectComparison = createSelector(
    [selectLog, (_: RootState, periods: Pair<Period>) => periods, selectToday],
    comparePeriods
);

export const selectReview = createSelector([selectLog, (_: RootState, period: Period) => period, selectToday], reviewPeriod);
