import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { PracticeSet } from '../../domain/records';
import { practiceOf, usualRun } from '../../domain/sets';
import { useAppSelector } from '../../hooks/store';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useQuickLog } from '../../hooks/useLogSet';
import { openSetLog } from '../../hooks/useSetActions';
import { useWording } from '../../hooks/useWording';
import { practiceParts } from '../../i18n/practiceWording';
import { selectDrillsById } from '../../state/drills/selectors';
import { AppButton, Heading, ListRow, RowGroup } from '../common';

const SETS_SHOWN = 3;

const openSets = (): void => router.navigate('/sets');

const QuickSetRow = memo(function QuickSetRow({ set }: { set: PracticeSet }): ReactElement {
    const wording = useWording();
    const { t } = wording;
    const { isTablet } = useFormFactor();
    const { log, wasJustLogged } = useQuickLog(set);
    const drillsById = useAppSelector(selectDrillsById);
    const { swings, drills } = practiceOf(set, usualRun(set, drillsById));
    const contents = isTablet
        ? [...practiceParts(wording, swings, 0), ...drills.map(({ drillId }) => drillsById.get(drillId)?.name)]
        : practiceParts(wording, swings, drills.length);
    return (
        <ListRow
            title={set.name}
            subtitle={contents.join(t('sets.separator')) || t('sets.allArchived')}
            lines={2}
            onPress={() => openSetLog(set)}
            testID="today-set"
            aside={
                <AppButton
                    look={wasJustLogged ? 'primary' : 'tonal'}
                    icon={wasJustLogged ? 'check-circle' : 'check'}
                    label={t('sets.quickLog')}
                    accessibilityLabel={t('sets.quickLogNamed', { name: set.name })}
                    onPress={log}
                    testID="quick-log-set"
                />
            }
        />
    );
});

/** The first sets, each one tap from being logged. */
export function QuickSets({ sets }: { sets: readonly PracticeSet[] }): ReactElement {
    const { t } = useWording();
    return (
        <>
            <Heading
                title={t('sets.title')}
                aside={<AppButton look="text" label={t('sets.manage')} onPress={openSets} testID="manage-sets" />}
            />
            <RowGroup>
                {sets.slice(0, SETS_SHOWN).map((set) => (
                    <QuickSetRow key={set.id} set={set} />
                ))}
                {sets.length > SETS_SHOWN && (
                    <ListRow title={t('sets.seeAll', { total: sets.length })} chevron onPress={openSets} testID="all-sets" />
                )}
            </RowGroup>
        </>
    );
}
