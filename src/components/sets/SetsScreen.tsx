import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetCard } from './SetCard';
import { SetLimitLock } from './SetLimitLock';
import { SetTools } from './SetTools';
import { LIMITS } from '../../domain/limits';
import { useAppSelector } from '../../hooks/store';
import { useStartSet } from '../../hooks/useSetActions';
import { useSetOrdering } from '../../hooks/useSetOrdering';
import { useWording } from '../../hooks/useWording';
import { selectIsPremium } from '../../state/premium/selectors';
import { selectHasRoomForSet, selectSets } from '../../state/sets/selectors';
import { CONTROL_TEXT_SCALE, space } from '../../styles';
import { AppButton, AppText, BlankSlate, Page } from '../common';
import { LongList } from '../lists';

function SetCount({ total }: { total: number }): ReactElement {
    const { t } = useWording();
    const isWithinFreePlan = !useAppSelector(selectIsPremium) && total <= LIMITS.freeSets;
    return (
        <AppText variant="bodySmall" tone="dim" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.count} testID="set-count">
            {isWithinFreePlan ? t('sets.limit.used', { total, limit: LIMITS.freeSets }) : t('sets.total', { count: total })}
        </AppText>
    );
}

export function SetsScreen(): ReactElement {
    const { t } = useWording();
    const startSet = useStartSet();
    const sets = useAppSelector(selectSets);
    const hasRoom = useAppSelector(selectHasRoomForSet);
    const { listRef, move } = useSetOrdering();
    const [openId, setOpenId] = useState<string | null>(null);

    return (
        <Page
            title={t('sets.title')}
            scrolls={false}
            actions={<SetCount total={sets.length} />}
            footer={<AppButton icon="plus" label={t('sets.new')} onPress={startSet} testID="new-set" />}
            testID="sets"
        >
            <LongList
                ref={listRef}
                data={sets}
                renderItem={({ item: set, index }) => (
                    <View style={styles.item}>
                        <SetCard set={set} onToggleTools={() => setOpenId(openId === set.id ? null : set.id)}>
                            {openId === set.id && (
                                <SetTools
                                    set={set}
                                    position={index}
                                    isLast={index === sets.length - 1}
                                    onMove={(position) => move(set, position)}
                                    onDuplicate={() => startSet({ copy: set.id })}
                                />
                            )}
                        </SetCard>
                    </View>
                )}
                ListEmptyComponent={
                    <View style={styles.item}>
                        <BlankSlate icon="playlist-check" title={t('sets.list.emptyTitle')} message={t('sets.list.emptyMessage')} />
                    </View>
                }
                ListFooterComponent={
                    <View style={styles.end}>
                        {!hasRoom && <SetLimitLock compact />}
                        <AppButton
                            look="text"
                            label={t('drills.manage')}
                            onPress={() => router.navigate('/drills')}
                            testID="manage-drills"
                        />
                    </View>
                }
                contentContainerStyle={styles.list}
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    count: { paddingHorizontal: space.md },
    list: { padding: space.lg },
    item: { paddingBottom: space.md },
    end: { gap: space.sm },
});
