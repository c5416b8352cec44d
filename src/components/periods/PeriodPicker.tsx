import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERIOD_KINDS, type PeriodKind } from '../../domain/periods';
import type { PeriodControl } from '../../hooks/usePeriodChoice';
import { useWording } from '../../hooks/useWording';
import { periodCaption } from '../../i18n/periodWording';
import { space } from '../../styles';
import { AppText, Pager, Segments } from '../common';
import { DateBox } from '../forms';

const EDGES = ['start', 'end'] as const;

export function PeriodKinds({ value, onChange }: { value: PeriodKind; onChange(kind: PeriodKind): void }): ReactElement {
    const { t } = useWording();
    const options = PERIOD_KINDS.map((kind) => ({
        value: kind,
        label: t(`progress.period.kind.${kind}`),
        testID: `period-${kind}`,
    }));
    return <Segments options={options} value={value} onChange={onChange} />;
}

interface PeriodPickerProps {
    /** Names the arrows for a screen reader. */
    label: string;
    control: PeriodControl;
    /** Starts each control's test id. */
    testID: string;
}

/** Arrows through weeks, months or years, or the two dates of a custom range. */
export function PeriodPicker({ label, control, testID }: PeriodPickerProps): ReactElement {
    const wording = useWording();
    const { t } = wording;
    const { kind, period, isLatest, step, moveEdge } = control;

    if (kind === 'custom') {
        return (
            <View role="group" aria-label={label} style={styles.edges}>
                {EDGES.map((edge) => (
                    <View key={edge} style={styles.edge}>
                        <DateBox
                            label={t(`progress.period.${edge}`)}
                            value={period[edge]}
                            onChange={(date) => moveEdge(edge, date)}
                            testID={`${testID}-${edge}`}
                        />
                    </View>
                ))}
            </View>
        );
    }

    const { name, detail } = periodCaption(period, kind, wording);
    return (
        <Pager
            previous={{ label: t('progress.period.earlier', { label }), onPress: () => step(-1), testID: `${testID}-earlier` }}
            next={{
                label: t('progress.period.later', { label }),
                onPress: () => step(1),
                disabled: isLatest,
                testID: `${testID}-later`,
            }}
        >
            <AppText variant="titleSmall" centered aria-live="polite" testID={`${testID}-name`}>
                {name}
            </AppText>
            <AppText variant="labelSmall" tone="muted" centered>
                {detail}
            </AppText>
        </Pager>
    );
}

const styles = StyleSheet.create({
    edges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    edge: { flexGrow: 1, flexBasis: 200, flexShrink: 1 },
});
