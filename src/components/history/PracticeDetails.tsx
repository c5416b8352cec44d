import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { DateKey, DrillEntry } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useWording } from '../../hooks/useWording';
import { loggedMoment } from '../../i18n/practiceWording';
import { selectDrillsById } from '../../state/drills/selectors';
import { selectAdditions } from '../../state/practice/selectors';
import { board, space } from '../../styles';
import { AppText, Arc, Figure, firstLap, Heading, Icon, KIND_ICONS, Panel, Tag } from '../common';

const RING_SIZE = 168;

export function SwingsDetail({ date }: { date: DateKey }): ReactElement {
    const wording = useWording();
    const { t, number } = wording;
    const { swings, goal, isMet } = useDayProgress(date);
    const additions = useAppSelector((state) => selectAdditions(state, date));
    return (
        <>
            <Panel navy style={styles.board}>
                <View accessible style={styles.ring}>
                    <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
                        <Arc size={RING_SIZE} thickness={14} {...firstLap(swings / goal)} />
                    </Svg>
                    <Figure size={52} tone="gold" allowFontScaling={false}>
                        {number(swings)}
                    </Figure>
                    <AppText variant="bodySmall" tone="dim" maxFontSizeMultiplier={1.15}>
                        {t('history.goal', { goal })}
                    </AppText>
                </View>
                {isMet && <Tag label={t('today.goalMet')} tint="success" />}
            </Panel>
            <Heading title={t('history.detail.rounds')} />
            <Panel style={styles.rounds}>
                {additions.map(({ count, createdAt }, position) => (
                    <View key={position} accessible style={styles.round} testID="swing-round">
                        <Figure>{`+${number(count)}`}</Figure>
                        <AppText variant="labelSmall" tone="muted" centered>
                            {loggedMoment(createdAt, date, wording)}
                        </AppText>
                    </View>
                ))}
            </Panel>
        </>
    );
}

export function DrillDetail({ entry }: { entry: DrillEntry }): ReactElement | null {
    const wording = useWording();
    const drill = useAppSelector((state) => selectDrillsById(state).get(entry.drillId));
    if (!drill) return null;
    return (
        <Panel navy style={styles.board}>
            <AppText variant="titleLarge" tone="chalk" centered>
                {drill.name}
            </AppText>
            <View accessible style={styles.amount}>
                <Figure size={64} tone="gold">
                    {wording.number(entry.amount)}
                </Figure>
                <AppText variant="titleMedium" tone="dim">
                    {wording.unit(entry.amount, drill.unit)}
                </AppText>
            </View>
            <AppText variant="bodySmall" tone="dim" centered>
                {wording.t('history.detail.loggedAt', { moment: loggedMoment(entry.createdAt, entry.date, wording) })}
            </AppText>
            {drill.archived && <Tag label={wording.t('history.detail.archived')} />}
        </Panel>
    );
}

export function RestDetail(): ReactElement {
    const { t } = useWording();
    return (
        <Panel navy style={styles.board}>
            <Icon name={KIND_ICONS.rest} size={64} color={board.amber} />
            <AppText variant="titleMedium" tone="chalk" centered>
                {t('today.resting')}
            </AppText>
        </Panel>
    );
}

const styles = StyleSheet.create({
    board: { alignItems: 'center', paddingVertical: space.xl },
    ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
    rounds: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: space.xs, paddingVertical: space.sm },
    round: { width: '25%', alignItems: 'center', paddingVertical: 6 },
    amount: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
