export { ChartFrame } from './ChartFrame';
export { Legend, type LegendEntry } from './Legend';
export { LogSwingsButton } from './LogSwingsButton';
export { PeriodFigures } from './PeriodFigures';
export { PeriodKinds, PeriodPicker } from './PeriodPicker';
