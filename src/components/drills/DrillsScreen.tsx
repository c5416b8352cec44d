import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { DrillSearchList } from './DrillSearchList';
import { UnitTile } from './UnitTile';
import { type DrillUse, matchesSearch } from '../../domain/drills';
import { ignoreSecondTap } from '../../hooks/secondTap';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { describeUse } from '../../i18n/practiceWording';
import { selectDrillUses } from '../../state/drills/selectors';
import { saveDrill } from '../../state/drills/thunks';
import { selectToday } from '../../state/runtime/selectors';
import { AppButton, BlankSlate, KIND_ICONS, ListRow, Page } from '../common';

function DrillRow({ drill, lastEntry }: DrillUse): ReactElement {
    const wording = useWording();
    const dispatch = useAppDispatch();
    const today = useAppSelector(selectToday);
    const { id, name, unit, archived } = drill;
    const unarchive = (): void => {
        ignoreSecondTap();
        void dispatch(saveDrill({ name, unit, archived: false }, id));
    };
    const bringBack = (
        <AppButton
            look="text"
            label={wording.t('drills.list.bringBack')}
            accessibilityLabel={wording.t('drills.list.bringBackNamed', { name })}
            onPress={unarchive}
            testID="bring-back-drill"
        />
    );
    return (
        <ListRow
            title={name}
            subtitle={describeUse(wording, unit, lastEntry, today)}
            leading={<UnitTile unit={unit} muted={archived} />}
            chevron={!archived}
            aside={archived && bringBack}
            onPress={() => router.navigate({ pathname: '/drill', params: { id } })}
            testID="drill-row"
        />
    );
}

export function DrillsScreen(): ReactElement {
    const { t } = useWording();
    const [query, setQuery] = useState('');
    const uses = useAppSelector(selectDrillUses);
    const found = uses.filter(({ drill }) => matchesSearch(drill.name, query));
    const create = (): void => router.navigate({ pathname: '/drill', params: query ? { name: query } : {} });
    return (
        <Page
            title={t('drills.title')}
            scrolls={uses.length === 0}
            footer={<AppButton icon="plus" label={t('drills.new')} onPress={create} testID="new-drill" />}
            testID="drills"
        >
            {uses.length === 0 ? (
                <BlankSlate icon={KIND_ICONS.drill} title={t('drills.list.emptyTitle')} message={t('drills.list.emptyMessage')} />
            ) : (
                <DrillSearchList
                    query={query}
                    onSearch={setQuery}
                    sections={[
                        { title: t('drills.yours'), items: found.filter(({ drill }) => !drill.archived) },
                        { title: t('drills.archived'), items: found.filter(({ drill }) => drill.archived) },
                    ]}
                    renderRow={(use) => <DrillRow {...use} />}
                />
            )}
        </Page>
    );
}
