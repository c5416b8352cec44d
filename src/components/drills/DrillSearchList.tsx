import { type ComponentRef, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';
import { BlankSlate, GroupedRow, Heading } from '../common';
import { TextBox } from '../forms';
import { LongList } from '../lists';

interface DrillSearchListProps<Item> {
    query: string;
    onSearch(query: string): void;
    /** Already narrowed by the query. One with no items is not shown. */
    sections: { title: string; items: Item[] }[];
    renderRow(item: Item): ReactElement;
}

export function DrillSearchList<Item>({ query, onSearch, sections, renderRow }: DrillSearchListProps<Item>): ReactElement {
    const { t } = useWording();
    const rows = sections.flatMap(({ title, items }) =>
        items.map((item, index) => ({ item, title, isFirst: index === 0, isLast: index === items.length - 1 }))
    );
    const list = useRef<ComponentRef<typeof LongList>>(null);
    const search = (text: string): void => {
        list.current?.scrollToRow(0);
        onSearch(text);
    };
    return (
        <>
            <View style={styles.search}>
                <TextBox
                    label={t('drills.search')}
                    value={query}
                    onChangeText={search}
                    placeholder={t('drills.name')}
                    enterKeyHint="search"
                    testID="drill-search"
                />
            </View>
            <LongList
                ref={list}
                data={rows}
                renderItem={({ item: { item, title, isFirst, isLast } }) => (
                    <View style={isFirst && styles.section}>
                        {isFirst && <Heading title={title} />}
                        <GroupedRow isFirst={isFirst} isLast={isLast}>
                            {renderRow(item)}
                        </GroupedRow>
                    </View>
                )}
                ListEmptyComponent={
                    <View style={styles.section}>
                        <BlankSlate icon="magnify" title={t('drills.noMatch.title')} message={t('drills.noMatch.message')} />
                    </View>
                }
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { padding: space.lg, paddingBottom: space.xs },
    list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
    section: { paddingTop: space.md, gap: space.sm },
});
