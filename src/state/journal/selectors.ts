import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { focusesOn } from '../../domain/focus';
import type { DateKey, JournalEntry } from '../../domain/records';
import { selectMonths } from '../log/selectors';
import type { RootState } from '../types';

const stableFocusesOn = lruMemoize(focusesOn, { resultEqualityCheck: shallowEqual });

/** The same array for as long as it holds the same entries, so a tap on +10 does not draw the reminders again. */
export const selectFocuses = (state: RootState, date: DateKey): JournalEntry[] => stableFocusesOn(selectMonths(state), date);
