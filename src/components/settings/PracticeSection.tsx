import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SettingRow } from './SettingRow';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectGoalOn } from '../../state/log/selectors';
import { selectToday } from '../../state/runtime/selectors';
import { Heading, KIND_ICONS, RowGroup } from '../common';
import { GoalDialog } from '../today/GoalDialog';

export function PracticeSection(): ReactElement {
    const { t, amount } = useWording();
    const goal = useAppSelector((state) => selectGoalOn(state, selectToday(state)));
    const [isEditingGoal, setEditingGoal] = useState(false);
    return (
        <>
            <Heading title={t('settings.practice')} />
            <RowGroup>
                <SettingRow
                    icon="target"
                    title={t('today.goal.title')}
                    value={amount(goal, 'swings')}
                    onPress={() => setEditingGoal(true)}
                    testID="daily-goal"
                />
                <SettingRow
                    icon="playlist-check"
                    title={t('settings.sets')}
                    chevron
                    onPress={() => router.navigate('/sets')}
                    testID="settings-sets"
                />
                <SettingRow
                    icon={KIND_ICONS.drill}
                    title={t('settings.drills')}
                    chevron
                    onPress={() => router.navigate('/drills')}
                    testID="settings-drills"
                />
            </RowGroup>
            {isEditingGoal && <GoalDialog onClose={() => setEditingGoal(false)} />}
        </>
    );
}
