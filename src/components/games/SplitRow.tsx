import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GAME_TYPES, type GameType } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { CONTROL_TEXT_SCALE, space, themedStyles } from '../../styles';
import { AppText, Figure } from '../common';

interface SplitRowProps {
    label: string;
    spokenLabel?: string;
    figureFor(type: GameType): string;
    spokenFor?(type: GameType): string;
    /** The length of a bar that grows out from the label, 0 to 1. */
    barFor?(type: GameType): number;
    size?: number;
    testID: string;
}

/** One figure for official games and for practice games, either side of its label. */
export function SplitRow(props: SplitRowProps): ReactElement {
    const { label, spokenLabel = label, figureFor, spokenFor = figureFor, barFor, size = 20, testID } = props;
    const { t } = useWording();
    const styles = useSplitStyles();
    const spoken = GAME_TYPES.map((type) => `${t(`baseball.gameType.${type}`)} ${spokenFor(type)}`);

    const side = (type: GameType): ReactElement => {
        const direction = type === 'official' ? styles.leftward : styles.rightward;
        return (
            <View style={[styles.side, direction]}>
                <View style={[styles.track, direction]}>
                    {barFor && <View style={[styles.bar, styles[type], { width: `${barFor(type) * 100}%` }]} />}
                </View>
                <View style={[styles.figure, direction]}>
                    <Figure size={size} testID={`${testID}-${type}`}>
                        {figureFor(type)}
                    </Figure>
                </View>
            </View>
        );
    };

    return (
        <View accessible role="group" aria-label={`${spokenLabel}: ${spoken.join(', ')}`} style={styles.row}>
            {side('official')}
            <AppText
                variant="bodySmall"
                tone="muted"
                centered
                maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                style={barFor && styles.barLabel}
            >
                {label}
            </AppText>
            {side('practice')}
        </View>
    );
}

export const useSplitStyles = themedStyles((palette) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 28 },
    side: { flex: 1, alignItems: 'center' },
    leftward: { flexDirection: 'row-reverse' },
    rightward: { flexDirection: 'row' },
    figure: { minWidth: 34, maxWidth: '100%', justifyContent: 'flex-end' },
    barLabel: { width: '36%' },
    track: { flex: 1 },
    bar: { height: 10, borderRadius: 3 },
    official: { backgroundColor: palette.bars.under },
    practice: { backgroundColor: palette.bars.other },
}));
