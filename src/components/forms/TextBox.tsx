import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldFrame, useFieldStyles } from './FieldFrame';
import { RUNNING_TEXT_SCALE, usePalette } from '../../styles';

export interface TextBoxProps extends Omit<TextInputProps, 'maxLength' | 'style' | 'onFocus' | 'onBlur'> {
    label: string;
    note?: ReactNode;
    invalid?: boolean;
    ref?: Ref<TextInput>;
}

/** A labelled text input. It takes no `maxLength`, which would break Japanese composition on iOS. */
export function TextBox({ label, note, invalid, ...input }: TextBoxProps): ReactElement {
    const palette = usePalette();
    const { control } = useFieldStyles();
    const [focused, setFocused] = useState(false);
    return (
        <FieldFrame label={label} note={note} focused={focused} invalid={invalid}>
            <TextInput
                aria-label={label}
                aria-invalid={invalid}
                placeholderTextColor={palette.muted}
                cursorColor={palette.primary}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                // The box grows with its text, so on iOS it is the page that must scroll to keep the caret above the keyboard.
                scrollEnabled={false}
                maxFontSizeMultiplier={RUNNING_TEXT_SCALE}
                style={[control, input.multiline && styles.multiline]}
                {...input}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    // A phone's box grows by itself; a browser's has to be asked.
    multiline: { minHeight: 84, textAlignVertical: 'top', ...Platform.select<object>({ web: { fieldSizing: 'content' } }) },
});
