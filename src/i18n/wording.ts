import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import type { i18n, TFunction } from 'i18next';

import { createTranslator } from './translator';
import type { DateKey, DrillUnit, Language, MonthKey } from '../domain/records';

const DATE_PATTERNS = {
    /** Thursday, Jan 7 */
    long: { en: 'dddd, MMM D', ja: 'M月D日(ddd)' },
    /** Thu, Jan 7 */
    medium: { en: 'ddd, MMM D', ja: 'M月D日(ddd)' },
    /** Jan 7 */
    short: { en: 'MMM D', ja: 'M月D日' },
    /** Jan 7, 2027 */
    withYear: { en: 'MMM D, YYYY', ja: 'YYYY年M月D日' },
    /** Thu, Jan 7, 2027 */
    full: { en: 'ddd, MMM D, YYYY', ja: 'YYYY年M月D日(ddd)' },
    /** Thu */
    weekday: { en: 'ddd', ja: 'ddd' },
    /** January 2027 */
    month: { en: 'MMMM YYYY', ja: 'YYYY年M月' },
    /** Jan 2027 */
    monthBrief: { en: 'MMM YYYY', ja: 'YYYY年M月' },
    /** January */
    monthName: { en: 'MMMM', ja: 'M月' },
    /** Jan */
    monthShort: { en: 'MMM', ja: 'M月' },
    /** 2027 */
    year: { en: 'YYYY', ja: 'YYYY年' },
};

const TIME_PATTERN = { en: 'h:mm A', ja: 'H:mm' };

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Strings, dates and numbers in one language. */
export interface Wording {
    language: Language;
    translator: i18n;
    t: TFunction;
    date(date: DateKey | MonthKey, style: DateStyle): string;
    /** A moment's local time of day. */
    time(moment: string | Date): string;
    number(value: number): string;
    /** 10,000, or 1万. */
    threshold(value: number): string;
    /** 50 balls */
    amount(value: number, unit: DrillUnit | 'swings'): string;
    /** The unit alone, agreeing with the value beside it. */
    unit(value: number, unit: DrillUnit | 'swings'): string;
}

function createWording(language: Language): Wording {
    const translator = createTranslator(language);
    const { t } = translator;
    const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
    const number = (value: number): string => numbers.format(value);
    return {
        language,
        translator,
        t,
        number,
        date: (date, style) => dayjs(date).locale(language).format(DATE_PATTERNS[style][language]),
        time: (moment) => dayjs(moment).locale(language).format(TIME_PATTERN[language]),
        threshold: (value) => (language === 'ja' && value % 10_000 === 0 ? `${number(value / 10_000)}万` : number(value)),
        amount: (count, unit) => t(`common.amount.${unit}`, { count }),
        unit: (count, unit) => t(`common.unit.${unit}`, { count }),
    };
}

const wordings: Partial<Record<Language, Wording>> = {};

export const wordingFor = (language: Language): Wording => (wordings[language] ??= createWording(language));
