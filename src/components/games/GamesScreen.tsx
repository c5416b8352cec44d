import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AddGameButton } from './AddGameButton';
import { GameList } from './GameList';
import { SummaryBoard } from './SummaryBoard';
import { TypeSplit } from './TypeSplit';
import type { GameFilter } from '../../domain/gameList';
import { GAME_TYPES } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { selectGamesSummary } from '../../state/games/selectors';
import { selectIsPremium } from '../../state/premium/selectors';
import { space } from '../../styles';
import { Page, PremiumLock, Segments } from '../common';

const FILTERS: GameFilter[] = ['all', ...GAME_TYPES];

/** In a shorter window a floating button would cover what little of the list shows, so it moves to the header. */
const ROOM_TO_FLOAT = 700;

export function GamesScreen(): ReactElement {
    const { t } = useWording();
    const { isTablet, height } = useFormFactor();
    const isShort = height < ROOM_TO_FLOAT;
    const [filter, setFilter] = useState<GameFilter>('all');
    const summary = useAppSelector((state) => selectGamesSummary(state, filter));
    const isPremium = useAppSelector(selectIsPremium);

    const filters = FILTERS.map((value) => ({
        value,
        label: value === 'all' ? t('games.all') : t(`baseball.gameType.${value}`),
        testID: `games-filter-${value}`,
    }));
    const totals = (
        <>
            <Segments<GameFilter> options={filters} value={filter} onChange={setFilter} />
            <SummaryBoard summary={summary} />
        </>
    );
    const split = isPremium ? (
        <TypeSplit startsOpen={isTablet} />
    ) : (
        <PremiumLock compact title={t('games.split.title')} message={t('games.split.locked')} />
    );
    const overview = (
        <>
            {totals}
            {split}
        </>
    );
    // With nothing to list, the way to add a game comes before the comparison.
    const aroundList = summary.played > 0 ? { header: overview } : { header: totals, footer: split };

    return (
        <Page
            isTab
            hasAd
            scrolls={false}
            title={t('common.tabs.games')}
            actions={isShort && <AddGameButton inHeader filter={filter} />}
            testID="games-screen"
        >
            <View style={styles.panes}>
                {isTablet && (
                    <ScrollView tabIndex={0} style={styles.pane} contentContainerStyle={styles.overview}>
                        {overview}
                    </ScrollView>
                )}
                <GameList filter={filter} floatsAddButton={!isShort} {...(!isTablet && aroundList)} />
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    overview: { padding: space.lg, paddingRight: 0, gap: space.md },
});
