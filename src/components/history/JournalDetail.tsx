import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasOpenFocus } from '../../domain/focus';
import { type JournalEntry, REFLECTIONS } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { space, usePalette } from '../../styles';
import { AppText, Icon, MOOD_ICONS, Panel, RowGroup, Tag } from '../common';

export function JournalDetail({ entry }: { entry: JournalEntry }): ReactElement {
    const { t } = useWording();
    const { tint } = usePalette();
    const written = REFLECTIONS.filter((field) => entry[field] !== '');
    return (
        <>
            <Panel>
                <AppText variant="titleLarge" selectable>
                    {entry.note}
                </AppText>
                {entry.mood !== null && (
                    <View style={styles.mood}>
                        <Icon name={MOOD_ICONS[entry.mood]} size={26} color={tint.journal.text} />
                        <AppText variant="labelLarge" tone="journal">
                            {t('history.felt', { mood: t(`baseball.mood.${entry.mood}`) })}
                        </AppText>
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
                            {field === 'nextFocus' && hasOpenFocus(entry) && (
                                <View style={styles.tag}>
                                    <Tag label={t('journal.remindNext')} tint="amber" />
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
    mood: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    tag: { alignItems: 'flex-start' },
});
