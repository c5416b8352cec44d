import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { type HistoryRecord, keyOfRecord } from '../../domain/history';
import { useAppSelector } from '../../hooks/store';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRecordSummary } from '../../hooks/useRecordSummary';
import { useRowSwipe } from '../../hooks/useRowSwipe';
import { useWording } from '../../hooks/useWording';
import { selectIsEditable } from '../../state/history/selectors';
import { CONTROL_TEXT_SCALE, themedStyles, usePalette } from '../../styles';
import { AppText, Icon, type IconName, IconTile, KIND_ICONS, ListRow } from '../common';

interface RecordRowProps {
    record: HistoryRecord;
    onOpen(record: HistoryRecord): void;
    /** What a search found in it, shown as its second line. */
    found?: string;
    /** It is the one shown in a tablet's second pane. */
    isCurrent?: boolean;
}

type RowAction = 'edit' | 'delete';

const ACTION_ICONS: Record<RowAction, IconName> = { edit: 'pencil-outline', delete: 'trash-can-outline' };
const ACTION_WIDTH = 76;

function SwipeButtons({ actions, onAction }: { actions: RowAction[]; onAction(name: RowAction): void }): ReactElement[] {
    const { t } = useWording();
    const styles = useStyles();
    const { onPrimary } = usePalette();
    return actions.map((name) => (
        <Pressable
            key={name}
            role="button"
            onPress={() => onAction(name)}
            testID={`swipe-${name}`}
            style={({ pressed }) => [styles.action, styles[name], pressed && styles.pressed]}
        >
            <Icon name={ACTION_ICONS[name]} size={20} color={onPrimary} />
            <AppText variant="labelMedium" tone="onPrimary" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                {t(`common.${name}`)}
            </AppText>
        </Pressable>
    ));
}

export const RecordRow = memo(function RecordRow({ record, onOpen, found, isCurrent }: RecordRowProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const { edit, remove } = useRecordActions();
    const canEdit = useAppSelector((state) => selectIsEditable(state, record));
    const { title, subtitle: usual } = useRecordSummary(record);
    const subtitle = found ?? usual;
    const { ref, isSwiped, onDragStart, onClosed, unlessSwiped, shut } = useRowSwipe(keyOfRecord(record));
    const { kind } = record;
    // The icon alone shows the kind, so it is spoken, once.
    const spoken = new Set([t(`history.kind.${kind}`), title, subtitle]);
    const actions: RowAction[] = canEdit ? ['edit', 'delete'] : ['delete'];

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
            renderRightActions={() => (
                <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
                    {isSwiped && <SwipeButtons actions={actions} onAction={act} />}
                </View>
            )}
            childrenContainerStyle={isCurrent ? styles.current : styles.face}
        >
            <ListRow
                title={title}
                subtitle={subtitle}
                lines={2}
                leading={<IconTile icon={KIND_ICONS[kind]} tint={kind} />}
                chevron
                // Slid aside, partly out of its card, it is no longer a target: a tap only slides it back.
                disabled={isSwiped}
                aria-label={[...spoken].join(', ')}
                onPress={() => unlessSwiped(() => onOpen(record))}
                accessibilityActions={actions.map((name) => ({ name, label: t(`common.${name}`) }))}
                onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
                testID={`record-${kind}`}
            />
        </Swipeable>
    );
});

const useStyles = themedStyles((palette) => ({
    face: { backgroundColor: palette.card },
    current: { backgroundColor: palette.tint.neutral.fill },
    actions: { flexDirection: 'row' },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    edit: { backgroundColor: palette.primary },
    delete: { backgroundColor: palette.tint.danger.text },
    pressed: { opacity: 0.8 },
}));
