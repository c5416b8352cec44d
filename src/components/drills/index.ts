export { AmountField } from './AmountField';
export { DrillEditScreen } from './DrillEditScreen';
export { DrillEntryScreen } from './DrillEntryScreen';
export { DrillPickerSheet } from './DrillPicker';
export { DrillsScreen } from './DrillsScreen';
export { NewDrillFields } from './NewDrillFields';
