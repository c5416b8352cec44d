import { isLateNight } from '../../domain/dates';
import type { DateKey } from '../../domain/records';
import type { RootState } from '../types';
import type { LogStatus } from './slice';

export const selectLogStatus = (state: RootState): LogStatus => state.runtime.logStatus;

export const selectIsLogOpen = (state: RootState): boolean => state.runtime.logStatus === 'open';

export const selectIsLogPartial = (state: RootState): boolean => state.runtime.logStatus === 'partial';

export const selectToday = (state: RootState): DateKey => state.runtime.today;

/** The day that the Today screen shows and logs to. */
export const selectLoggingDate = (state: RootState): DateKey => state.runtime.pastDate ?? state.runtime.today;

/** Today offers another day: the way back from a past one, or yesterday while it is late at night. */
export const selectOffersOtherDay = ({ runtime }: RootState): boolean => runtime.pastDate !== null || isLateNight(runtime.now);
