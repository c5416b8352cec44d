import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { dayAt, swingsOn } from '../../domain/days';
import { isBatch } from '../../domain/fields';
import { readSetSwings, type RunDraft, type RunValues } from '../../domain/setForms';
import { useAppSelector } from '../../hooks/store';
import { useLastEntry } from '../../hooks/useLastEntry';
import { useOpeningValue } from '../../hooks/useOpeningValue';
import { useWording } from '../../hooks/useWording';
import { selectDrillsById } from '../../state/drills/selectors';
import { selectMonths } from '../../state/log/selectors';
import { space } from '../../styles';
import { CheckRow } from '../common';
import { AmountField } from '../drills';

export interface RunFieldProps {
    control: Control<RunDraft, unknown, RunValues>;
}

interface PartRowProps extends RunFieldProps {
    path: 'swings' | `amounts.${number}`;
    name: string;
    /** Shown while the row is ticked. */
    detail: string;
    isArchived?: boolean;
}

const ROW_INSET = 14;
const NARROWEST_NAME = 130;

function PartRow({ control, path, name, detail, isArchived }: PartRowProps): ReactElement {
    const { t } = useWording();
    const unit = useWatch({ control, name: `${path}.unit` });
    const { value: isTicked, onChange: setTicked } = useController({ control, name: `${path}.isTicked` }).field;
    return (
        <View style={styles.row}>
            <AmountField
                control={control}
                name={`${path}.amount`}
                unit={unit}
                label={t('sets.run.amountOf', { name })}
                disabled={!isTicked}
                captionWidth={NARROWEST_NAME}
                testID="run-amount"
            >
                <View style={styles.tick}>
                    <CheckRow
                        title={name}
                        subtitle={isTicked ? detail : t(isArchived ? 'drills.archived' : 'sets.run.skipped')}
                        value={isTicked}
                        onChange={setTicked}
                        testID="run-tick"
                    />
                </View>
            </AmountField>
        </View>
    );
}

export function SwingsRow({ control }: RunFieldProps): ReactElement {
    const { t } = useWording();
    const [date, typed] = useWatch({ control, name: ['date', 'swings.amount'] });
    const day = dayAt(useOpeningValue(selectMonths), date);
    const before = day ? swingsOn(day) : 0;
    const swings = readSetSwings(typed);
    const detail = t('sets.run.ring', { before, after: before + (isBatch(swings) ? swings : 0) });
    return <PartRow control={control} path="swings" name={t('common.kind.swings')} detail={detail} />;
}

export function ItemRow({ control, drillId, index }: RunFieldProps & { drillId: string; index: number }): ReactElement | null {
    const { t, amount } = useWording();
    const drill = useAppSelector((state) => selectDrillsById(state).get(drillId));
    const lastEntry = useLastEntry(drillId);
    if (!drill) return null;
    const detail = lastEntry
        ? t('sets.run.lastTime', { amount: amount(lastEntry.amount, drill.unit) })
        : t(`drills.units.${drill.unit}`);
    return <PartRow control={control} path={`amounts.${index}`} name={drill.name} detail={detail} isArchived={drill.archived} />;
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: ROW_INSET, paddingVertical: space.xs },
    // The tick row brings its own inset.
    tick: { marginLeft: -ROW_INSET, marginRight: -space.sm },
});
