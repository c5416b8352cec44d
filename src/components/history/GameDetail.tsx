import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { battingAverage, battingLine, countsAsAtBat, isBaseHit, outcomeOf } from '../../domain/batting';
import type { Game, PlateResult } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { spokenAppearance, spokenAverage } from '../../i18n/gameWording';
import { board, space } from '../../styles';
import { AppText, FigureStrip, Heading, IconTile, ListRow, Panel, RowGroup, Tag } from '../common';
import { OUTCOME_TINTS } from '../games';

function ResultNote({ result }: { result: PlateResult }): ReactElement | null {
    const { t } = useWording();
    if (isBaseHit(result)) return <Tag label={t('history.detail.hit')} tint="success" />;
    return countsAsAtBat(result) ? null : <Tag label={t('history.detail.notAtBat')} tint="amber" />;
}

export function GameDetail({ game }: { game: Game }): ReactElement {
    const wording = useWording();
    const { t, number } = wording;
    const outcome = outcomeOf(game);
    const line = battingLine(game.plateAppearances);
    return (
        <>
            <Panel navy>
                <AppText variant="titleLarge" tone="chalk" centered selectable>
                    {game.opponent ? t('history.versus', { opponent: game.opponent }) : t('baseball.noOpponent')}
                </AppText>
                <View style={styles.tags}>
                    <Tag label={t(`baseball.outcome.${outcome}`)} tint={OUTCOME_TINTS[outcome]} />
                    <Tag label={t(`baseball.gameType.${game.type}`)} />
                </View>
                <FigureStrip
                    onNavy
                    figures={[
                        { label: t('games.editor.side.teamScore'), value: number(game.teamScore), size: 56, tone: 'gold' },
                        { label: t('games.editor.side.oppScore'), value: number(game.oppScore), size: 56 },
                    ]}
                />
                <View style={styles.rule} />
                <FigureStrip
                    onNavy
                    figures={[
                        { label: t('baseball.stat.plateAppearances'), value: number(line.plateAppearances) },
                        { label: t('baseball.stat.atBats'), value: number(line.atBats) },
                        { label: t('baseball.stat.hits'), value: number(line.hits) },
                        { label: t('baseball.stat.average'), value: battingAverage(line), spoken: spokenAverage(wording, line) },
                    ]}
                />
            </Panel>
            <Heading title={t('games.appearances.title')} />
            <RowGroup>
                {game.plateAppearances.map(({ id, result }, index) => (
                    <ListRow
                        key={id}
                        accessible
                        role="group"
                        aria-label={spokenAppearance(wording, index + 1, result)}
                        title={t(`baseball.result.${result}`)}
                        leading={<IconTile letter={number(index + 1)} />}
                        trailing={<ResultNote result={result} />}
                    />
                ))}
                {line.plateAppearances === 0 && <ListRow title={t('history.detail.noPlateAppearances')} />}
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
    rule: { height: 1, backgroundColor: board.track },
});
