import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import type { FormFieldProps } from './formField';
import { IconAction } from '../common';
import { FieldProblemText } from './ProblemText';
import { steppedFrom, type StepRange } from '../../domain/stepping';
import { parseTypedNumber } from '../../domain/typedText';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { font, radius, size, space, themedStyles, usePalette } from '../../styles';

export interface StepperFieldProps<Draft extends FieldValues, Values> extends FormFieldProps<Draft, Values>, StepRange {
    decimal?: boolean;
    disabled?: boolean;
    /** The visible label, drawn before the stepper. `label` is the spoken one. */
    children?: ReactNode;
    /** With less room than this for the visible label, the stepper moves below it. */
    captionWidth?: number;
    onSubmit?(): void;
    testID?: string;
}

const ONE_WORD_WIDTH = 72;

/** A number that can be stepped or typed. The draft keeps it as text, so nothing typed is rewritten. */
export function StepperField<Draft extends FieldValues, Values>(props: StepperFieldProps<Draft, Values>): ReactElement {
    const { control, name, label, min, max, decimal, disabled, children, captionWidth = ONE_WORD_WIDTH, onSubmit, testID } = props;
    const { t } = useWording();
    const styles = useStyles();
    const palette = usePalette();
    const { fontScale } = useFormFactor();
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control, name });
    const current = parseTypedNumber(value);
    const step = (direction: 1 | -1): void => onChange(String(steppedFrom(current ?? 0, direction, props)));
    const problem = disabled ? undefined : fieldState.error?.message;

    return (
        <View style={styles.field}>
            <View style={[styles.row, children ? styles.captioned : null]}>
                {children ? <View style={[styles.caption, { flexBasis: captionWidth * fontScale }]}>{children}</View> : null}
                <View style={styles.stepper}>
                    <IconAction
                        filled
                        icon="minus"
                        label={t('common.decrease', { label })}
                        disabled={disabled || (current !== null && current <= min)}
                        onPress={() => step(-1)}
                    />
                    <TextInput
                        ref={ref}
                        value={value}
                        onChangeText={onChange}
                        onSubmitEditing={onSubmit}
                        aria-label={label}
                        aria-invalid={problem !== undefined}
                        aria-disabled={disabled}
                        readOnly={disabled}
                        inputMode={decimal ? 'decimal' : 'numeric'}
                        placeholder="–"
                        placeholderTextColor={palette.muted}
                        cursorColor={palette.primary}
                        selectTextOnFocus
                        maxFontSizeMultiplier={1.1}
                        testID={testID}
                        style={[styles.input, problem !== undefined && styles.invalid, disabled && styles.disabled]}
                    />
                    <IconAction
                        filled
                        icon="plus"
                        label={t('common.increase', { label })}
                        disabled={disabled || (current !== null && current >= max)}
                        onPress={() => step(1)}
                    />
                </View>
            </View>
            <FieldProblemText problem={problem} />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    field: { gap: space.xs },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
    captioned: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
    caption: { flexGrow: 1, flexShrink: 1 },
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
