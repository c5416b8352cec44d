import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { HistoryRecord } from '../../domain/history';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRecordSummary } from '../../hooks/useRecordSummary';
import { useRowSwipe } from '../../hooks/useRowSwipe';
import { useWording } from '../../hooks/useWording';
import { CONTROL_TEXT_SCALE, themedStyles, usePalette } from '../../styles';
import { AppText, Icon, IconTile, KIND_ICONS, ListRow } from '../common';

interface RecordRowProps {
    record: HistoryRecord;
    onOpen(record: HistoryRecord): void;
    /** The search that found it. */
    query?: string;
    /** It is the one shown in a tablet's second pane. */
    isCurrent?: boolean;
}

const ROW_ACTIONS = [
    { name: 'edit', icon: 'pencil-outline' },
    { name: 'delete', icon: 'trash-can-outline' },
] as const;

const ACTION_WIDTH = 76;

function SwipeButtons({ onAction }: { onAction(name: string): void }): ReactElement[] {
    const { t } = useWording();
    const styles = useStyles();
    const { onPrimary } = usePalette();
    return ROW_ACTIONS.map(({ name, icon }) => (
        <Pressable
            key={name}
            role="button"
            onPress={() => onAction(name)}
            testID={`swipe-${name}`}
            style={({ pressed }) => [styles.action, styles[name], pressed && styles.pressed]}
        >
            <Icon name={icon} size={20} color={onPrimary} />
            <AppText variant="labelMedium" tone="onPrimary" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                {t(`common.${name}`)}
            </AppText>
        </Pressable>
    ));
}

export const RecordRow = memo(function RecordRow({ record, onOpen, query = '', isCurrent }: RecordRowProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const { edit, remove } = useRecordActions();
    const { title, subtitle } = useRecordSummary(record, query);
    const { ref, isSwiped, onDragStart, onClosed, unlessSwiped, shut } = useRowSwipe();
    const { kind } = record;

    const act = (name: string): void => {
        shut();
        if (name === 'edit') edit(record);
        if (name === 'delete') void remove(record);
    };

    return (
        <Swipeable
            ref={ref}
            overshootRight={false}
            rightThreshold={ACTION_WIDTH / 2}
            onSwipeableOpenStartDrag={onDragStart}
            onSwipeableClose={onClosed}
            // Behind a closed row, buttons would still be stops for a keyboard and a screen reader.
            renderRightActions={() => <View style={styles.actions}>{isSwiped && <SwipeButtons onAction={act} />}</View>}
            childrenContainerStyle={isCurrent ? styles.current : styles.face}
        >
            <ListRow
                title={title}
                subtitle={subtitle}
                lines={2}
                leading={<IconTile icon={KIND_ICONS[kind]} tint={kind} />}
                chevron
                onPress={() => unlessSwiped(() => onOpen(record))}
                accessibilityActions={ROW_ACTIONS.map(({ name }) => ({ name, label: t(`common.${name}`) }))}
                onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
                testID={`record-${kind}`}
            />
        </Swipeable>
    );
});

const useStyles = themedStyles((palette) => ({
    face: { backgroundColor: palette.card },
    current: { backgroundColor: palette.tint.neutral.fill },
    actions: { flexDirection: 'row', width: ROW_ACTIONS.length * ACTION_WIDTH },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    edit: { backgroundColor: palette.primary },
    delete: { backgroundColor: palette.tint.danger.text },
    pressed: { opacity: 0.8 },
}));
