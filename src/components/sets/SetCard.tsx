import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PracticeSet, PracticeSetItem } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { openSetEditor, openSetLog } from '../../hooks/useSetActions';
import { useWording } from '../../hooks/useWording';
import { selectDrillsById } from '../../state/drills/selectors';
import { space } from '../../styles';
import { AppButton, AppText, ButtonRow, IconAction, Panel, Tag } from '../common';

function ItemTag({ drillId, defaultAmount }: PracticeSetItem): ReactElement | null {
    const { t, amount } = useWording();
    const drill = useAppSelector((state) => selectDrillsById(state).get(drillId));
    if (!drill) return null;
    const { name, unit, archived } = drill;
    return <Tag label={archived ? t('sets.list.archivedDrill', { name }) : `${name} ${amount(defaultAmount, unit)}`} />;
}

interface SetCardProps {
    set: PracticeSet;
    onToggleTools(): void;
    /** The set's tools, while they are open. */
    children: ReactNode;
}

export function SetCard({ set, onToggleTools, children: tools }: SetCardProps): ReactElement {
    const { t } = useWording();
    const { name, items, swings } = set;
    return (
        <Panel testID="set-card">
            <View style={styles.head}>
                <View style={styles.title}>
                    <AppText variant="titleMedium" role="heading" aria-level={2}>
                        {name}
                    </AppText>
                    <AppText variant="bodySmall" tone="muted">
                        {items.length > 0 ? t('sets.drills', { count: items.length }) : t('sets.list.swingsOnly')}
                    </AppText>
                </View>
                <IconAction
                    icon={tools ? 'close' : 'dots-vertical'}
                    label={tools ? t('common.close') : t('sets.list.more', { name })}
                    onPress={onToggleTools}
                    testID="set-more"
                />
            </View>
            {tools}
            <View style={styles.tags}>
                {swings ? <Tag tint="amber" label={t('sets.swings', { swings })} /> : null}
                {items.map((item, index) => (
                    <ItemTag key={index} {...item} />
                ))}
            </View>
            <ButtonRow>
                <View style={styles.edit}>
                    <AppButton look="outline" label={t('common.edit')} onPress={() => openSetEditor(set)} testID="edit-set" />
                </View>
                <AppButton grow label={t('sets.logFrom')} onPress={() => openSetLog(set)} testID="choose-set" />
            </ButtonRow>
        </Panel>
    );
}

const styles = StyleSheet.create({
    head: { flexDirection: 'row', marginTop: -space.xs, marginRight: -space.sm, marginBottom: -2 },
    title: { flex: 1 },
    edit: { flexGrow: 1, minWidth: '34%' },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
