import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common';
import type { FormFieldProps } from './formField';
import { FieldProblemText } from './ProblemText';
import { TextBox, type TextBoxProps } from './TextBox';
import { lengthOf } from '../../domain/typedText';
import { space } from '../../styles';

type TextFieldProps<Draft extends FieldValues, Values> = FormFieldProps<Draft, Values> & TextBoxProps & { limit: number };

export function TextField<Draft extends FieldValues, Values>({
    control,
    name,
    limit,
    ...box
}: TextFieldProps<Draft, Values>): ReactElement {
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control, name });
    const length = lengthOf(String(value).trim());
    const counter = length > 0 && (
        <AppText variant="labelSmall" tone={length > limit ? 'danger' : 'muted'}>{`${length}/${limit}`}</AppText>
    );
    return (
        <View style={styles.field}>
            <TextBox {...box} ref={ref} value={value} onChangeText={onChange} invalid={fieldState.invalid} note={counter} />
            <FieldProblemText problem={fieldState.error?.message} limit={limit} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
});
