import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Milestone } from '../../domain/milestones';
import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';
import { AppText, Figure, IconTile, RowGroup } from '../common';

const FIRST_ROWS = 6;

const MilestoneRow = memo(function MilestoneRow({ threshold, reachedOn }: Milestone): ReactElement {
    const { t, date, number } = useWording();
    return (
        <View accessible style={styles.row} testID={`milestone-${threshold}`}>
            {reachedOn ? <IconTile icon="trophy" tint="amber" /> : <IconTile icon="flag-outline" />}
            <Figure style={styles.threshold}>{number(threshold)}</Figure>
            <AppText variant="bodySmall" tone="muted">
                {reachedOn ? date(reachedOn, 'withYear') : t('progress.allTime.notYet')}
            </AppText>
        </View>
    );
});

/** The next milestone, then those reached, newest first. */
export function MilestoneList({ milestones }: { milestones: Milestone[] }): ReactElement {
    // The rows that fill the screen come first and the rest follow, so years of milestones do not slow the opening.
    const rowCount = useDeferredValue(Math.max(milestones.length, FIRST_ROWS), FIRST_ROWS);
    return (
        <RowGroup>
            {milestones
                .slice(-rowCount)
                .reverse()
                .map((milestone) => (
                    <MilestoneRow key={milestone.threshold} {...milestone} />
                ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.md,
        paddingHorizontal: 14,
        paddingVertical: 10,
    },
    threshold: { flexGrow: 1 },
});
