import { type ReactElement, type Ref, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DatePickerDialog } from '../calendar';
import { AppText, Icon } from '../common';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { FormFieldProps } from './formField';
import { FieldProblemText } from './ProblemText';
import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectToday } from '../../state/runtime/selectors';
import { space } from '../../styles';

interface DateBoxProps {
    label: string;
    value: DateKey;
    onChange(date: DateKey): void;
    invalid?: boolean;
    ref?: Ref<View>;
    testID?: string;
}

/** Opens a calendar that offers today and earlier. */
export function DateBox({ label, value, onChange, invalid, ref, testID = 'date-field' }: DateBoxProps): ReactElement {
    const { t, date } = useWording();
    const { control } = useFieldStyles();
    const today = useAppSelector(selectToday);
    const [isOpen, setOpen] = useState(false);
    const shown = value === today ? t('common.todayDate', { date: date(value, 'short') }) : date(value, 'full');

    const open = (): void => {
        Keyboard.dismiss();
        setOpen(true);
    };
    const pick = (picked: DateKey): void => {
        setOpen(false);
        onChange(picked);
    };

    return (
        <FieldFrame label={label} invalid={invalid}>
            <TouchableRipple ref={ref} role="button" aria-label={`${label}: ${shown}`} onPress={open} testID={testID}>
                <View style={[control, styles.row]}>
                    <AppText variant="bodyLarge" style={styles.date}>
                        {shown}
                    </AppText>
                    <Icon name="calendar-outline" />
                </View>
            </TouchableRipple>
            {isOpen && <DatePickerDialog title={label} value={value} latest={today} onPick={pick} onClose={() => setOpen(false)} />}
        </FieldFrame>
    );
}

export function DateField<Draft extends FieldValues, Values>({
    control,
    name,
    label,
}: FormFieldProps<Draft, Values>): ReactElement {
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control, name });
    return (
        <View style={styles.field}>
            <DateBox ref={ref} label={label} value={value} onChange={onChange} invalid={fieldState.invalid} />
            <FieldProblemText problem={fieldState.error?.message} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    date: { flex: 1 },
});
