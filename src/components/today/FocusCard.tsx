import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { JournalEntry } from '../../domain/records';
import { showNotice } from '../../hooks/notices';
import { ignoreSecondTap } from '../../hooks/secondTap';
import { useAppDispatch } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { markFocusDone } from '../../state/journal/thunks';
import { radius, space, themedStyles, usePalette } from '../../styles';
import { AppText, Icon, IconAction } from '../common';

/** A focus carried over from an entry. The card opens that entry, and the tick puts the focus away. */
export function FocusCard({ entry: { id, date, nextFocus } }: { entry: JournalEntry }): ReactElement {
    const { t, date: wordDate } = useWording();
    const styles = useStyles();
    const { amber } = usePalette().tint;
    const dispatch = useAppDispatch();

    async function tickOff(): Promise<void> {
        ignoreSecondTap();
        if (!(await dispatch(markFocusDone(id, true)))) return;
        const undo = { label: t('common.undo'), onPress: () => dispatch(markFocusDone(id, false)) };
        showNotice({ text: t('journal.focus.tickedOff'), action: undo });
    }

    return (
        <View style={styles.card} testID="focus-reminder">
            <TouchableRipple
                role="button"
                onPress={() => router.navigate({ pathname: '/journal', params: { id } })}
                testID="focus-open"
                style={styles.fill}
            >
                <View style={styles.content}>
                    <Icon name="crosshairs" color={amber.text} />
                    <View style={styles.fill}>
                        <AppText variant="labelSmall" tone="amber">
                            {t('journal.focus.from', { date: wordDate(date, 'short') })}
                        </AppText>
                        <AppText variant="titleSmall" tone="amber" numberOfLines={4}>
                            {nextFocus}
                        </AppText>
                    </View>
                </View>
            </TouchableRipple>
            <IconAction
                icon="check"
                tone="amber"
                label={t('journal.focus.tickOff', { focus: nextFocus })}
                onPress={tickOff}
                testID="focus-done"
            />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: space.xs,
        borderRadius: radius.md,
        overflow: 'hidden',
        backgroundColor: palette.tint.amber.fill,
    },
    content: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: 14, paddingVertical: 9 },
    fill: { flex: 1 },
}));
