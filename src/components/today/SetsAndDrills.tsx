import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useStartSet } from '../../hooks/useSetActions';
import { useWording } from '../../hooks/useWording';
import { selectDrillEntriesOn } from '../../state/drills/selectors';
import { selectToday } from '../../state/runtime/selectors';
import { selectSets } from '../../state/sets/selectors';
import { AppButton, ButtonRow, Heading, IconTile, KIND_ICONS, ListRow, RowGroup } from '../common';
import { DayDrills } from './DayDrills';
import { QuickSets } from './QuickSets';

export const SetsAndDrills = memo(function SetsAndDrills({ date }: { date: DateKey }): ReactElement {
    const wording = useWording();
    const { t } = wording;
    const startSet = useStartSet();
    const sets = useAppSelector(selectSets);
    const entries = useAppSelector((state) => selectDrillEntriesOn(state, date));
    const isToday = useAppSelector(selectToday) === date;

    return (
        <>
            {sets.length > 0 && <QuickSets sets={sets} />}
            {sets.length === 0 && entries.length === 0 && (
                <>
                    <Heading title={t('drills.title')} />
                    <RowGroup>
                        <ListRow
                            title={t(isToday ? 'drills.day.emptyToday' : 'drills.day.emptyPast')}
                            subtitle={t('drills.day.emptyMessage')}
                            leading={<IconTile icon={KIND_ICONS.drill} />}
                        />
                    </RowGroup>
                </>
            )}
            <ButtonRow>
                <AppButton
                    grow
                    icon="playlist-check"
                    label={t('sets.logFrom')}
                    onPress={() => router.navigate('/sets')}
                    testID="log-from-set"
                />
                <AppButton
                    grow
                    look="outline"
                    icon="plus"
                    label={t('drills.add')}
                    onPress={() => router.navigate({ pathname: '/drill-entry', params: { date } })}
                    testID="add-drill"
                />
            </ButtonRow>
            {entries.length > 0 && (
                <>
                    <Heading
                        title={isToday ? t('drills.day.today') : t('drills.day.past', { date: wording.date(date, 'short') })}
                        aside={
                            <AppButton
                                look="text"
                                label={t('sets.saveAs')}
                                onPress={() => startSet({ day: date })}
                                testID="save-as-set"
                            />
                        }
                    />
                    <DayDrills entries={entries} />
                </>
            )}
        </>
    );
});
