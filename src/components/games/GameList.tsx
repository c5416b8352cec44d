import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AddGameButton } from './AddGameButton';
import { GameLine } from './GameLine';
import { battingAverage, summariseGames } from '../../domain/batting';
import { type GameFilter, gamesOf, type MonthOfGames, type NumberedGame } from '../../domain/gameList';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectGamesByMonth } from '../../state/games/selectors';
import { radius, size, space, themedStyles } from '../../styles';
import { AppText, BlankSlate, GroupedRow, Heading, KIND_ICONS } from '../common';
import { LongList } from '../lists';

interface GameListProps {
    filter: GameFilter;
    floatsAddButton: boolean;
    header?: ReactElement;
    footer?: ReactElement;
}

/** One of a month's games or, without one, the month's heading. */
interface Row {
    section: MonthOfGames;
    line?: NumberedGame;
}

const rowsOf = (section: MonthOfGames): Row[] => [{ section }, ...section.games.map((line) => ({ section, line }))];

function MonthHeading({ section }: Row): ReactElement {
    const { t, date } = useWording();
    const styles = useStyles();
    const { outcomes, batting } = summariseGames(gamesOf(section));
    const totals = (
        <AppText variant="bodySmall" tone="muted">
            {`${t('baseball.winLossTie', outcomes)} · ${t('baseball.stat.average')} ${battingAverage(batting)}`}
        </AppText>
    );
    return (
        <View style={styles.month} testID={`games-month-${section.month}`}>
            <Heading title={date(section.month, 'month')} aside={totals} />
        </View>
    );
}

function renderRow({ item: { section, line } }: { item: Row }): ReactElement {
    if (!line) return <MonthHeading section={section} />;
    return (
        <GroupedRow isFirst={line === section.games[0]} isLast={line === section.games.at(-1)}>
            <GameLine {...line} showsDate />
        </GroupedRow>
    );
}

export function GameList({ filter, floatsAddButton, header, footer }: GameListProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const sections = useAppSelector((state) => selectGamesByMonth(state, filter));
    const rows = useMemo(() => sections.flatMap(rowsOf), [sections]);

    return (
        <View style={styles.pane}>
            <LongList
                data={rows}
                renderItem={renderRow}
                ListHeaderComponent={header}
                ListHeaderComponentStyle={styles.block}
                ListEmptyComponent={
                    <View style={styles.block}>
                        <BlankSlate icon={KIND_ICONS.game} title={t(`games.empty.${filter}`)} message={t('games.empty.message')}>
                            <AddGameButton filter={filter} />
                        </BlankSlate>
                    </View>
                }
                ListFooterComponent={footer}
                ListFooterComponentStyle={styles.block}
                contentContainerStyle={[styles.content, floatsAddButton && styles.clearOfButton]}
                testID="games-list"
            />
            {floatsAddButton && rows.length > 0 && (
                <View style={styles.floating}>
                    <AddGameButton filter={filter} />
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    pane: { flex: 1 },
    content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
    clearOfButton: { paddingBottom: size.button + 2 * space.lg },
    block: { paddingTop: space.md, gap: space.md },
    month: { paddingTop: space.md, paddingBottom: space.sm },
    floating: {
        position: 'absolute',
        right: space.lg,
        bottom: space.lg,
        borderRadius: radius.md,
        boxShadow: `0 3px 10px ${palette.backdrop}40`,
    },
}));
