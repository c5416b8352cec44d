import { isExportDue } from '../../domain/backup/summary';
import type { DateKey } from '../../domain/records';
import { selectToday } from '../runtime/selectors';
import type { RootState } from '../types';

export const selectLastExportOn = (state: RootState): DateKey | null => state.log.installation.lastExportOn;

export const selectIsExportDue = (state: RootState): boolean => isExportDue(state.log, selectToday(state));
