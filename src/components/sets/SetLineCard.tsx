import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type Movable, MoveArrows } from './MoveArrows';
import type { SetDraft, SetValues } from '../../domain/setForms';
import { useAppSelector } from '../../hooks/store';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { selectDrillsById } from '../../state/drills/selectors';
import { space } from '../../styles';
import { AppText, IconAction, IconTile, Panel } from '../common';
import { AmountField, NewDrillFields } from '../drills';

interface SetLineCardProps extends Movable {
    control: Control<SetDraft, unknown, SetValues>;
    onRemove(): void;
}

/** In a narrower window the line's number gives way, so that a name like ティーバッティング is not broken in two. */
const NUMBERED_WIDTH = 370;

export function SetLineCard({ control, onRemove, ...place }: SetLineCardProps): ReactElement {
    const { t } = useWording();
    const { width, fontScale, isCramped } = useFormFactor();
    const isNumbered = width / fontScale >= NUMBERED_WIDTH;
    const path = `lines.${place.position}` as const;
    const line = useWatch({ control, name: path });
    const isArchived = useAppSelector((state) => line.drillId !== null && selectDrillsById(state).get(line.drillId)?.archived);
    const name = line.isBeingNamed ? t('drills.new') : line.name;
    const caption = t(`sets.editor.defaultAmount.${line.unit}`);
    return (
        <Panel style={styles.card} testID="set-line">
            <View style={styles.head}>
                {isNumbered && <IconTile letter={String(place.position + 1)} />}
                <AppText variant="titleSmall" style={[styles.name, isNumbered && styles.afterNumber, isCramped && styles.ownLine]}>
                    {isArchived ? t('sets.list.archivedDrill', { name }) : name}
                </AppText>
                <MoveArrows name={name} {...place} />
                <IconAction icon="close" label={t('sets.editor.remove', { name })} onPress={onRemove} testID="remove-line" />
            </View>
            {line.isBeingNamed && <NewDrillFields control={control} namePath={`${path}.name`} unitPath={`${path}.unit`} />}
            <AmountField
                control={control}
                name={`${path}.amount`}
                unit={line.unit}
                label={`${name}: ${caption}`}
                testID="line-amount"
            >
                <AppText variant="bodySmall" tone="muted">
                    {caption}
                </AppText>
            </AmountField>
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.sm, paddingVertical: 10 },
    head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', marginRight: -space.md },
    name: { flex: 1, minWidth: 0 },
    ownLine: { minWidth: '100%' },
    afterNumber: { marginLeft: 10 },
});
