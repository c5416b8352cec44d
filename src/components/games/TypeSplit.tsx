import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SplitRow, useSplitStyles } from './SplitRow';
import { battingAverage, type GamesSummary, resultShare } from '../../domain/batting';
import { GAME_TYPES, type GameType, PLATE_RESULTS } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { spokenAverage, spokenResult } from '../../i18n/gameWording';
import { selectGamesSummary } from '../../state/games/selectors';
import { space } from '../../styles';
import { AppText, Icon, ListRow, RowGroup } from '../common';

interface SplitProps {
    split: Record<GameType, GamesSummary>;
}

const BATTING_COUNTS = ['plateAppearances', 'atBats', 'hits'] as const;

function Totals({ split }: SplitProps): ReactElement {
    const wording = useWording();
    const { t, number } = wording;
    const colors = useSplitStyles();
    return (
        <View style={styles.section}>
            <View style={styles.columns}>
                {GAME_TYPES.map((type) => (
                    <View key={type}>
                        <AppText variant="titleSmall">{t(`baseball.gameType.${type}`)}</AppText>
                        <View style={[styles.underline, colors[type]]} />
                    </View>
                ))}
            </View>
            <SplitRow
                label={t('baseball.stat.average')}
                figureFor={(type) => battingAverage(split[type].batting)}
                spokenFor={(type) => spokenAverage(wording, split[type].batting)}
                size={34}
                testID="split-avg"
            />
            <SplitRow label={t('baseball.stat.games')} figureFor={(type) => number(split[type].played)} testID="split-played" />
            <SplitRow
                label={t('baseball.stat.winLossTie')}
                figureFor={(type) => t('baseball.winLossTie', split[type].outcomes)}
                testID="split-record"
            />
            {BATTING_COUNTS.map((count) => (
                <SplitRow
                    key={count}
                    label={t(`baseball.stat.${count}`)}
                    figureFor={(type) => number(split[type].batting[count])}
                    testID={`split-${count}`}
                />
            ))}
        </View>
    );
}

function Breakdown({ split }: SplitProps): ReactElement {
    const wording = useWording();
    const { t, number } = wording;
    // Shares, not counts: most players have far more games of one type than of the other.
    const shares = GAME_TYPES.flatMap((type) => PLATE_RESULTS.map((result) => resultShare(split[type].batting, result)));
    const fullBar = Math.max(...shares) || 1;
    return (
        <View style={styles.section}>
            {PLATE_RESULTS.map((result) => (
                <SplitRow
                    key={result}
                    label={t(`baseball.result.${result}`)}
                    spokenLabel={spokenResult(wording, result)}
                    figureFor={(type) => number(split[type].batting.byResult[result])}
                    barFor={(type) => resultShare(split[type].batting, result) / fullBar}
                    testID={`split-${result}`}
                />
            ))}
            <AppText variant="labelSmall" tone="muted" centered style={styles.hint}>
                {t('games.split.barsHint')}
            </AppText>
        </View>
    );
}

/** Official and practice games side by side, whatever the filter. */
export function TypeSplit({ startsOpen }: { startsOpen: boolean }): ReactElement {
    const { t } = useWording();
    const [isOpen, setOpen] = useState(startsOpen);
    const split = {
        official: useAppSelector((state) => selectGamesSummary(state, 'official')),
        practice: useAppSelector((state) => selectGamesSummary(state, 'practice')),
    };
    return (
        <RowGroup role="group" aria-label={t('games.split.title')} testID="games-split">
            <Totals split={split} />
            <ListRow
                title={t('games.split.breakdown')}
                trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
                aria-expanded={isOpen}
                onPress={() => setOpen(!isOpen)}
                testID="split-breakdown"
            />
            {isOpen && <Breakdown split={split} />}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    section: { paddingHorizontal: 14, paddingVertical: space.md },
    columns: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: space.xs },
    underline: { height: 3, marginTop: 2, borderRadius: 2 },
    hint: { marginTop: space.sm },
});
