import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { ProblemText, TextBox } from '../forms';
import type { FormFieldProps } from '../forms/formField';
import type { TextBoxProps } from '../forms/TextBox';

type SignInFieldProps<Draft extends FieldValues, Values> = FormFieldProps<Draft, Values> &
    TextBoxProps & {
        /** Words an error by its type, which the schema or a refused attempt has set. */
        explain(errorType: string): string;
    };

export function SignInField<Draft extends FieldValues, Values>({
    control,
    name,
    explain,
    ...box
}: SignInFieldProps<Draft, Values>): ReactElement {
    return (
        <Controller
            control={control}
            name={name}
            render={({ field: { ref, value, onChange }, fieldState: { error, invalid } }) => (
                <>
                    <TextBox
                        {...box}
                        autoCapitalize="none"
                        autoCorrect={false}
                        ref={ref}
                        value={value}
                        onChangeText={onChange}
                        invalid={invalid}
                    />
                    {error && <ProblemText>{explain(error.type)}</ProblemText>}
                </>
            )}
        />
    );
}
