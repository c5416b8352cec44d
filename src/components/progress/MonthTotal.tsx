import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Change } from '../../domain/change';
import { addMonths } from '../../domain/dates';
import type { MonthProgress } from '../../domain/monthProgress';
import type { MonthKey } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { swingChangeText } from '../../i18n/periodWording';
import { space } from '../../styles';
import { AppText, Figure, Tag } from '../common';

/** Fewer swings are a fact, not a fault, so a fall is never red. */
function ChangeLine({ label, change, testID }: { label: string; change: Change; testID: string }): ReactElement {
    const wording = useWording();
    return (
        <View accessible style={styles.line}>
            <AppText variant="bodySmall" tone="muted" style={styles.label}>
                {label}
            </AppText>
            <Tag label={swingChangeText(change, wording)} tint={change.difference > 0 ? 'success' : 'neutral'} testID={testID} />
        </View>
    );
}

export function MonthTotal({ month, progress }: { month: MonthKey; progress: MonthProgress }): ReactElement {
    const { t, date, number, unit } = useWording();
    const { summary, previousSwings, change, sameDaysChange } = progress;
    return (
        <View style={styles.block}>
            <View accessible style={styles.total}>
                <Figure size={56} testID="month-total">
                    {number(summary.swings)}
                </Figure>
                <AppText variant="bodySmall" tone="muted" style={styles.unit}>
                    {unit(summary.swings, 'swings')}
                </AppText>
                <AppText variant="bodySmall" tone="muted">
                    {t('progress.month.previousTotal', { month: date(addMonths(month, -1), 'monthName'), swings: previousSwings })}
                </AppText>
            </View>
            <ChangeLine label={t('progress.month.versusPrevious')} change={change} testID="month-change" />
            {sameDaysChange && (
                <ChangeLine label={t('progress.month.versusSameDays')} change={sameDaysChange} testID="month-same-days" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    block: { gap: space.xs },
    total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
    unit: { flexGrow: 1 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    label: { flexGrow: 1, flexBasis: 110 },
});
