import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import type { FormFieldProps } from './formField';
import { IconAction } from './IconAction';
import { FieldProblemText } from './ProblemText';
import { parseTypedNumber } from '../../domain/typedText';
import { useWording } from '../../hooks/useWording';
import { font, radius, size, space, themedStyles, usePalette } from '../../styles';

interface StepperFieldProps<Draft extends FieldValues, Values> extends FormFieldProps<Draft, Values> {
    step: number;
    min: number;
    max: number;
    decimal?: boolean;
    disabled?: boolean;
    /** The visible label, drawn before the stepper. `label` is the spoken one. */
    children?: ReactNode;
    onSubmit?(): void;
    testID?: string;
}

/** A number that can be stepped or typed. The draft keeps it as text, so nothing typed is rewritten. */
export function StepperField<Draft extends FieldValues, Values>(props: StepperFieldProps<Draft, Values>): ReactElement {
    const { control, name, label, step, min, max, decimal, disabled, children, onSubmit, testID } = props;
    const { t } = useWording();
    const styles = useStyles();
    const palette = usePalette();
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control, name });
    const current = parseTypedNumber(value);
    const stepBy = (change: number): void =>
        onChange(String(Math.min(max, Math.max(min, Number(((current ?? 0) + change).toFixed(1))))));

    return (
        <View style={styles.field}>
            <View style={styles.row}>
                {children ? <View style={styles.caption}>{children}</View> : null}
                <View style={styles.stepper}>
                    <IconAction
                        filled
                        icon="minus"
                        label={t('common.decrease', { label })}
                        disabled={disabled || (current !== null && current <= min)}
                        onPress={() => stepBy(-step)}
                    />
                    <TextInput
                        ref={ref}
                        value={value}
                        onChangeText={onChange}
                        onSubmitEditing={onSubmit}
                        aria-label={label}
                        aria-invalid={fieldState.invalid}
                        aria-disabled={disabled}
                        readOnly={disabled}
                        inputMode={decimal ? 'decimal' : 'numeric'}
                        placeholder="–"
                        placeholderTextColor={palette.muted}
                        cursorColor={palette.primary}
                        selectTextOnFocus
                        maxFontSizeMultiplier={1.1}
                        testID={testID}
                        style={[styles.input, fieldState.invalid && styles.invalid, disabled && styles.disabled]}
                    />
                    <IconAction
                        filled
                        icon="plus"
                        label={t('common.increase', { label })}
                        disabled={disabled || (current !== null && current >= max)}
                        onPress={() => stepBy(step)}
                    />
                </View>
            </View>
            <FieldProblemText problem={fieldState.error?.message} />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    field: { gap: space.xs },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
    caption: { flex: 1 },
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    input: {
        width: 64,
        height: size.touch,
        padding: 0,
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: 'transparent',
        outlineColor: palette.primary,
        color: palette.text,
        fontFamily: font.figure,
        fontSize: 26,
        textAlign: 'center',
    },
    invalid: { borderColor: palette.tint.danger.text },
    disabled: { color: palette.disabled },
}));
