import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useAppDispatch } from '../../hooks/store';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWording } from '../../hooks/useWording';
import { clockHour } from '../../i18n/clockWording';
import { commit } from '../../state/log/thunks';
import { settingsChanged } from '../../state/preferences/slice';
import { space } from '../../styles';
import { AppButton, AppDialog, AppText } from '../common';
import { PickerField } from '../forms';

const twoDigitsBelow = (length: number): string[] => Array.from({ length }, (_, value) => String(value).padStart(2, '0'));

export function ReminderTimeDialog({ time, onClose }: { time: string; onClose(): void }): ReactElement {
    const { t, language } = useWording();
    const dispatch = useAppDispatch();
    const { control, submit } = useSavingForm({
        schema: z.object({ hour: z.string(), minute: z.string() }),
        defaultValues: { hour: time.slice(0, 2), minute: time.slice(3) },
        save: ({ hour, minute }) => dispatch(commit(settingsChanged({ reminderTime: `${hour}:${minute}` }))),
        onSaved: onClose,
    });
    const hours = twoDigitsBelow(24).map((value) => ({ value, label: clockHour(value, language) }));
    const minutes = twoDigitsBelow(60).map((value) => ({ value, label: t('reminders.minuteOption', { minute: value }) }));

    return (
        <AppDialog
            title={t('reminders.time')}
            onDismiss={onClose}
            action={<AppButton grow label={t('common.save')} onPress={submit} testID="reminder-time-save" />}
        >
            <View style={styles.pickers}>
                <View style={styles.half}>
                    <PickerField control={control} name="hour" label={t('reminders.hour')} options={hours} testID="reminder-hour" />
                </View>
                <View style={styles.half}>
                    <PickerField
                        control={control}
                        name="minute"
                        label={t('reminders.minute')}
                        options={minutes}
                        testID="reminder-minute"
                    />
                </View>
            </View>
            <AppText variant="bodySmall" tone="muted">
                {t('reminders.skipsLoggedDays')}
            </AppText>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    pickers: { flexDirection: 'row', gap: space.sm },
    half: { flex: 1 },
});
