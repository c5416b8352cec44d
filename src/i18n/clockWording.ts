import dayjs from 'dayjs';

import { wordingFor } from './wording';
import type { Language } from '../domain/records';
import { momentOn } from '../domain/reminderDays';

// A day on which no clocks changed, so that every time of day exists.
const PLAIN_DAY = '2025-01-15';

const HOUR_PATTERN = { en: 'h A', ja: 'H時' };

/** `20:00` as 8:00 PM, or 20:00. */
export const clockTime = (time: string, language: Language): string => wordingFor(language).time(momentOn(PLAIN_DAY, time));

/** `20` as 8 PM, or 20時. */
export const clockHour = (hour: string, language: Language): string =>
    dayjs(momentOn(PLAIN_DAY, `${hour}:00`)).format(HOUR_PATTERN[language]);
