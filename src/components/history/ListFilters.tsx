import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { HistoryFilter } from '../../domain/historySearch';
import { RECORD_KINDS } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { radius, size, space, themedStyles } from '../../styles';
import { AppText, IconAction } from '../common';
import { TextBox } from '../forms';

export interface ListFiltersProps {
    filter: HistoryFilter;
    onChange(filter: HistoryFilter): void;
    autoFocus: boolean;
}

const KIND_CHOICES = ['all', ...RECORD_KINDS] as const;

export function ListFilters({ filter, onChange, autoFocus }: ListFiltersProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const search = (query: string): void => onChange({ ...filter, query });
    return (
        <View style={styles.filters}>
            <View style={styles.search}>
                <View style={styles.field}>
                    <TextBox
                        label={t('history.list.search')}
                        placeholder={t('history.list.searchHint')}
                        value={filter.query}
                        onChangeText={search}
                        autoFocus={autoFocus}
                        autoCapitalize="none"
                        enterKeyHint="search"
                        testID="history-search"
                    />
                </View>
                {filter.query !== '' && (
                    <IconAction
                        filled
                        icon="close"
                        label={t('history.list.clear')}
                        onPress={() => search('')}
                        testID="clear-search"
                    />
                )}
            </View>
            <ScrollView
                horizontal
                role="radiogroup"
                aria-label={t('history.list.filter')}
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.kinds}
            >
                {KIND_CHOICES.map((kind) => (
                    <TouchableRipple
                        key={kind}
                        borderless
                        role="radio"
                        aria-checked={kind === filter.kind}
                        onPress={() => onChange({ ...filter, kind })}
                        testID={`history-filter-${kind}`}
                        style={[styles.kind, kind === filter.kind && styles.chosen]}
                    >
                        <AppText variant="labelMedium" tone={kind === filter.kind ? 'onPrimary' : 'neutral'} centered>
                            {t(kind === 'all' ? 'history.list.all' : `common.kind.${kind}`)}
                        </AppText>
                    </TouchableRipple>
                ))}
            </ScrollView>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    filters: { gap: space.sm, paddingTop: space.xs },
    search: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    field: { flex: 1 },
    // It runs to the screen's edge, so that a sliver of the next choice shows that it scrolls.
    strip: { marginHorizontal: -space.lg },
    kinds: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.lg },
    kind: {
        flexGrow: 1,
        justifyContent: 'center',
        minWidth: size.touch,
        minHeight: size.touch,
        paddingHorizontal: space.sm,
        borderRadius: radius.md,
        backgroundColor: palette.tint.neutral.fill,
    },
    chosen: { backgroundColor: palette.primary },
}));
