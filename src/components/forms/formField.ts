import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Ties a field to one string of a form's draft. */
export interface FormFieldProps<Draft extends FieldValues, Values> {
    control: Control<Draft, unknown, Values>;
    name: FieldPathByValue<Draft, string>;
    label: string;
}
