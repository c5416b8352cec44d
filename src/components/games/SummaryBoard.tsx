import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BASE_HITS, battingAverage, type GamesSummary } from '../../domain/batting';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { spokenAverage } from '../../i18n/gameWording';
import { board } from '../../styles';
import { FigureStrip, type LabelledFigure, Panel } from '../common';

// With a longer record in a narrower window, the four figures are drawn smaller to stay on one line.
const SHORT_RECORD = 7;
const ROOMY_WIDTH = 390;

export function SummaryBoard({ summary: { played, outcomes, batting } }: { summary: GamesSummary }): ReactElement {
    const wording = useWording();
    const { t, number } = wording;
    const { width } = useFormFactor();
    const record = t('baseball.winLossTie', outcomes);
    const [averageSize, size] = record.length > SHORT_RECORD && width < ROOMY_WIDTH ? [34, 22] : [48, 28];
    const headline: LabelledFigure[] = [
        {
            label: t('baseball.stat.average'),
            value: battingAverage(batting),
            spoken: spokenAverage(wording, batting),
            size: averageSize,
            tone: 'gold',
            testID: 'games-avg',
        },
        { label: t('baseball.stat.games'), value: number(played), size, testID: 'games-played' },
        { label: t('baseball.stat.winLossTie'), value: record, size, testID: 'games-record' },
        { label: t('baseball.stat.hits'), value: number(batting.hits), size, testID: 'games-hits' },
    ];
    const detail: LabelledFigure[] = [
        { label: t('baseball.stat.atBats'), value: number(batting.atBats), testID: 'games-at-bats' },
        ...BASE_HITS.map((hit) => ({
            label: t(`games.resultShort.${hit}`),
            value: number(batting.byResult[hit]),
            testID: `games-${hit}`,
        })),
    ];
    return (
        <Panel navy>
            <FigureStrip onNavy figures={headline} />
            <View style={styles.rule} />
            <FigureStrip onNavy figures={detail.map((figure) => ({ ...figure, size: 22 }))} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    rule: { height: 1, backgroundColor: board.track },
});
