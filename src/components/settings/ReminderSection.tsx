import { type ReactElement, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { clockTime } from '../../i18n/clockWording';
import { selectSettings } from '../../state/preferences/selectors';
import { type ReminderObstacle, selectReminderObstacle } from '../../state/reminders/slice';
import { switchReminder } from '../../state/reminders/thunks';
import { AppButton, Heading, Icon, RowGroup, SwitchRow } from '../common';
import { Advice } from './Advice';
import { ReminderTimeDialog } from './ReminderTimeDialog';
import { SettingRow } from './SettingRow';

function ObstacleAdvice({ obstacle }: { obstacle: ReminderObstacle }): ReactElement {
    const { t } = useWording();
    const { device } = useServices();
    const lacksPermission = obstacle === 'refused' || obstacle === 'withdrawn';
    return (
        <Advice
            role="alert"
            icon="bell-off-outline"
            text={t(`reminders.obstacle.${lacksPermission ? 'permission' : obstacle}`)}
            testID="reminder-advice"
        >
            {lacksPermission && (
                <AppButton label={t('reminders.openSettings')} onPress={device.openSystemSettings} testID="open-system-settings" />
            )}
        </Advice>
    );
}

export function ReminderSection(): ReactElement {
    const { t, language } = useWording();
    const dispatch = useAppDispatch();
    const { reminderOn, reminderTime } = useAppSelector(selectSettings);
    const obstacle = useAppSelector(selectReminderObstacle);
    const [isEditingTime, setEditingTime] = useState(false);
    return (
        <>
            <Heading title={t('settings.notifications')} />
            {/* Above the switch: below it, the answer to a tap could be off the screen. */}
            {obstacle && <ObstacleAdvice obstacle={obstacle} />}
            <RowGroup>
                <SwitchRow
                    leading={<Icon name="bell-outline" />}
                    title={t('reminders.title')}
                    value={reminderOn}
                    onChange={(isWanted) => dispatch(switchReminder(isWanted))}
                    testID="reminder-toggle"
                />
                <SettingRow
                    icon="clock-outline"
                    title={t('reminders.time')}
                    value={clockTime(reminderTime, language)}
                    onPress={() => setEditingTime(true)}
                    testID="reminder-time"
                />
            </RowGroup>
            {isEditingTime && <ReminderTimeDialog time={reminderTime} onClose={() => setEditingTime(false)} />}
        </>
    );
}
