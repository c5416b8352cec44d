import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { loggedMoment } from '../../i18n/practiceWording';
import { selectHasEverSwung, selectLastAddition } from '../../state/practice/selectors';
import { board, radius, space } from '../../styles';
import { AppText, Icon } from '../common';

function Standing({ date }: { date: DateKey }): ReactElement {
    const { t } = useWording();
    const { swings, goal, isMet, isRest } = useDayProgress(date);
    const isFirstUse = useAppSelector((state) => swings === 0 && !selectHasEverSwung(state));
    if (isRest && swings === 0)
        return (
            <AppText tone="chalk" centered>
                {t('today.resting')}
            </AppText>
        );
    if (isFirstUse)
        return (
            <AppText tone="chalk" centered>
                {t('today.firstPrompt')}
            </AppText>
        );
    if (!isMet)
        return (
            <AppText variant="titleSmall" tone="chalk">
                {t('today.toGo', { count: goal - swings })}
            </AppText>
        );
    return (
        <>
            <View style={styles.badge}>
                <Icon name="check-bold" size={15} color={board.navy} />
                <AppText variant="labelMedium" tone="navy" testID="goal-met">
                    {t('today.goalMet')}
                </AppText>
            </View>
            {swings > goal && (
                <AppText variant="titleSmall" tone="chalk">
                    {t('today.overGoal', { count: swings - goal })}
                </AppText>
            )}
        </>
    );
}

/** How the day stands, and the last addition, which answers "did I tap?". */
export function StatusLine({ date }: { date: DateKey }): ReactElement {
    const wording = useWording();
    const last = useAppSelector((state) => selectLastAddition(state, date));
    const { isCramped } = useFormFactor();
    return (
        <View style={styles.line}>
            <Standing date={date} />
            {last && (
                <AppText tone="dim" centered style={isCramped && styles.ownLine}>
                    {(isCramped ? '' : '· ') +
                        wording.t('today.lastAddition', { count: last.count, time: loggedMoment(last.createdAt, date, wording) })}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'center',
        columnGap: 6,
        minHeight: 48,
        paddingHorizontal: space.sm,
        paddingVertical: space.sm,
    },
    ownLine: { width: '100%' },
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: radius.sm,
        backgroundColor: board.green,
    },
});
