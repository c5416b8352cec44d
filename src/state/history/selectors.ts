import type { MonthPage } from '../../domain/document';
import { type HistoryRecord, isEditable } from '../../domain/history';
import type { MonthKey } from '../../domain/records';
import { selectMonths } from '../log/selectors';
import { selectToday } from '../runtime/selectors';
import type { RootState } from '../types';

const BLANK_PAGE: MonthPage = {};

export const selectMonthPage = (state: RootState, month: MonthKey): MonthPage => selectMonths(state)[month] ?? BLANK_PAGE;

export const selectIsEditable = (state: RootState, record: HistoryRecord): boolean => isEditable(record, selectToday(state));
