import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AllTime } from '../../domain/allTime';
import { nextThreshold } from '../../domain/milestones';
import { useWording } from '../../hooks/useWording';
import { board, space } from '../../styles';
import { AppText, Figure, Panel } from '../common';
import { LogSwingsButton } from '../periods';

export function AllTimeTotal({ swings, firstSwingOn }: Pick<AllTime, 'swings' | 'firstSwingOn'>): ReactElement {
    const { t, date, number, threshold } = useWording();
    const next = nextThreshold(swings);
    const nextText = t('progress.allTime.next', { threshold: threshold(next) });
    return (
        <Panel navy style={styles.panel}>
            <View accessible>
                <AppText variant="bodySmall" tone="dim">
                    {firstSwingOn
                        ? t('progress.allTime.since', { date: date(firstSwingOn, 'withYear') })
                        : t('progress.allTime.title')}
                </AppText>
                {/* Seven digits at this size just fit the narrowest phone. */}
                <Figure size={68} tone="chalk" allowFontScaling={false} testID="all-time-total">
                    {number(swings)}
                </Figure>
            </View>
            <View
                accessible
                role="progressbar"
                aria-label={nextText}
                aria-valuemin={0}
                aria-valuemax={next}
                aria-valuenow={swings}
                style={styles.track}
            >
                <View style={[styles.fill, { width: `${(swings / next) * 100}%` }]} />
            </View>
            <View style={styles.ends}>
                <AppText variant="labelMedium" tone="chalk">
                    {t('progress.allTime.toGo', { swings: next - swings })}
                </AppText>
                <AppText variant="bodySmall" tone="dim">
                    {nextText}
                </AppText>
            </View>
            {swings === 0 && <LogSwingsButton />}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.lg, gap: space.sm },
    track: { height: 10, borderRadius: 5, backgroundColor: board.track, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: 5, backgroundColor: board.amber },
    ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
