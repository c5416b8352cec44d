export { DateBox, DateField } from './DateField';
export { EditorPage } from './EditorPage';
export { PickerField } from './PickerField';
export { ProblemText } from './ProblemText';
export { StepperField } from './StepperField';
export { TextBox } from './TextBox';
export { TextField } from './TextField';
