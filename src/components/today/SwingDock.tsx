import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { DateKey } from '../../domain/records';
import { TAP_COUNTS } from '../../domain/swings';
import { useAppSelector } from '../../hooks/store';
import { useSwingControls } from '../../hooks/useSwingControls';
import { useWording } from '../../hooks/useWording';
import { selectLastAddition } from '../../state/practice/selectors';
import { board, font, radius, size, space, themedStyles, usePalette } from '../../styles';
import { AppText, Figure, Icon } from '../common';

interface SwingDockProps {
    date: DateKey;
    onNavy?: boolean;
}

// A gloved thumb slides; the tap should still count.
const SLIDE_ALLOWANCE = 40;

function UndoButton({ date, onNavy, onPress }: SwingDockProps & { onPress(): void }): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const palette = usePalette();
    const count = useAppSelector((state) => selectLastAddition(state, date)?.count);
    return (
        <Pressable
            role="button"
            disabled={!count}
            onPress={onPress}
            testID="undo"
            style={({ pressed }) => [styles.button, styles.undo, onNavy && styles.undoOnNavy, (pressed || !count) && styles.faded]}
        >
            <Icon name="arrow-u-left-top" color={onNavy ? board.chalk : palette.tint.neutral.text} />
            <AppText
                variant="labelSmall"
                tone={onNavy ? 'chalk' : 'neutral'}
                centered
                selectable={false}
                maxFontSizeMultiplier={1.15}
                style={styles.undoLabel}
            >
                {count ? t('today.undoAmount', { count }) : t('today.undo')}
            </AppText>
        </Pressable>
    );
}

export function SwingDock({ date, onNavy }: SwingDockProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const { tap, undo } = useSwingControls();
    return (
        <View style={[styles.dock, !onNavy && styles.onCard]}>
            <UndoButton date={date} onNavy={onNavy} onPress={undo} />
            {TAP_COUNTS.map((count) => (
                <Pressable
                    key={count}
                    role="button"
                    accessibilityHint={t('today.addSwings', { count })}
                    pressRetentionOffset={SLIDE_ALLOWANCE}
                    onPress={() => tap(count)}
                    testID={`add-${count}`}
                    style={({ pressed }) => [styles.button, styles.add, pressed && styles.addPressed]}
                >
                    <Figure size={44} tone="navy" selectable={false} allowFontScaling={false}>{`+${count}`}</Figure>
                </Pressable>
            ))}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    dock: { flexDirection: 'row', gap: 10, paddingHorizontal: space.lg, paddingVertical: 10 },
    onCard: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
    button: { height: size.swingButton, alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg },
    add: { flex: 1, backgroundColor: board.amber },
    addPressed: { backgroundColor: board.amberPressed },
    undo: { width: 84, backgroundColor: palette.tint.neutral.fill },
    undoOnNavy: { backgroundColor: board.raised },
    undoLabel: { fontFamily: font.bold },
    faded: { opacity: 0.45 },
}));
