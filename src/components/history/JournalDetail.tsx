import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REFLECTIONS } from '../../domain/historySearch';
import type { JournalEntry } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';
import { AppText, Panel, RowGroup, Tag } from '../common';

export function JournalDetail({ entry }: { entry: JournalEntry }): ReactElement {
    const { t } = useWording();
    const written = REFLECTIONS.filter((field) => entry[field] !== '');
    return (
        <>
            <Panel>
                <AppText variant="titleLarge" selectable>
                    {entry.note}
                </AppText>
                {entry.mood !== null && (
                    <View style={styles.tag}>
                        <Tag label={t('history.felt', { mood: t(`baseball.mood.${entry.mood}`) })} tint="journal" />
                    </View>
                )}
            </Panel>
            {written.length > 0 && (
                <RowGroup>
                    {written.map((field) => (
                        <View key={field} style={styles.reflection}>
                            <AppText variant="labelMedium" tone="muted" role="heading" aria-level={2}>
                                {t(`baseball.journalField.${field}`)}
                            </AppText>
                            <AppText variant="bodyLarge" selectable>
                                {entry[field]}
                            </AppText>
                            {field === 'nextFocus' && entry.remindNext && (
                                <View style={styles.tag}>
                                    <Tag label={t('history.detail.remindNext')} tint="amber" />
                                </View>
                            )}
                        </View>
                    ))}
                </RowGroup>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    reflection: { gap: space.xs, padding: 14 },
    tag: { alignItems: 'flex-start' },
});
