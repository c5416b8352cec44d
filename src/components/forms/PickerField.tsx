import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { FormFieldProps } from './formField';
import { font, space, themedStyles, usePalette } from '../../styles';

interface PickerFieldProps<Draft extends FieldValues, Values> extends FormFieldProps<Draft, Values> {
    options: { value: string; label: string }[];
    testID?: string;
}

export function PickerField<Draft extends FieldValues, Values>({
    control,
    name,
    label,
    options,
    testID,
}: PickerFieldProps<Draft, Values>): ReactElement {
    const palette = usePalette();
    const styles = useStyles();
    const fieldStyles = useFieldStyles();
    const [focused, setFocused] = useState(false);
    const { field } = useController({ control, name });
    return (
        <FieldFrame label={label} focused={focused}>
            <Picker<string>
                selectedValue={field.value}
                onValueChange={(value) => field.onChange(value)}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                accessibilityLabel={label}
                mode="dropdown"
                dropdownIconColor={palette.text}
                testID={testID}
                style={Platform.OS === 'web' && [fieldStyles.control, styles.select]}
                itemStyle={styles.wheel}
            >
                {options.map((option) => (
                    <Picker.Item
                        key={option.value}
                        {...option}
                        color={palette.text}
                        fontFamily={font.regular}
                        style={styles.option}
                    />
                ))}
            </Picker>
        </FieldFrame>
    );
}

const useStyles = themedStyles((palette) => ({
    select: { borderWidth: 0, marginRight: space.sm, paddingHorizontal: space.sm, backgroundColor: 'transparent' },
    wheel: { height: 112, color: palette.text, fontFamily: font.regular, fontSize: 16 },
    option: { backgroundColor: palette.card, color: palette.text },
}));
