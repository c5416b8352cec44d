export { DatePickerDialog } from './DatePickerDialog';
export { KindLegend } from './KindDots';
export { MonthGrid, NARROWEST_CALENDAR } from './MonthGrid';
export { MonthPager } from './MonthPager';
export { YearGrid } from './YearGrid';
