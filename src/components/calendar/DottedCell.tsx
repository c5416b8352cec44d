import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { KindDot } from './KindDots';
import type { RecordKind } from '../../domain/records';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { CONTROL_TEXT_SCALE, radius, size, themedStyles } from '../../styles';
import { AppText, type Tone } from '../common';

interface DottedCellProps {
    text: string;
    spokenName: string;
    kinds: readonly RecordKind[];
    selected: boolean;
    disabled: boolean;
    isToday?: boolean;
    onPress(): void;
    testID: string;
}

// A phone calls a chosen button "selected"; in a browser only "pressed" is allowed on one.
const CHOSEN_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export const useCellHeight = (): number => (useFormFactor().isTablet ? 68 : size.touch);

/** A day or a month to tap, with a dot for each kind of record in it. */
export function DottedCell({
    text,
    spokenName,
    kinds,
    selected,
    disabled,
    isToday,
    onPress,
    testID,
}: DottedCellProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const minHeight = useCellHeight();
    const contents = kinds.length > 0 ? kinds.map((kind) => t(`common.kind.${kind}`)) : [t('history.day.noRecords')];
    const plainTone: Tone = disabled ? 'disabled' : 'text';
    return (
        <Pressable
            role="button"
            aria-label={[spokenName, ...contents].join(', ')}
            {...{ [CHOSEN_STATE]: selected }}
            disabled={disabled}
            onPress={onPress}
            testID={testID}
            style={({ pressed }) => [
                styles.cell,
                { minHeight },
                minHeight > size.touch && styles.roomy,
                (pressed || selected) && styles.tinted,
                selected && styles.outlined,
            ]}
        >
            <AppText
                variant={selected || isToday ? 'titleSmall' : 'bodyMedium'}
                tone={isToday ? 'onPrimary' : plainTone}
                centered
                maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                style={[styles.text, isToday && styles.today]}
            >
                {text}
            </AppText>
            <View style={styles.dots}>
                {kinds.map((kind) => (
                    <KindDot key={kind} kind={kind} testID={`dot-${kind}`} />
                ))}
            </View>
        </Pressable>
    );
}

const useStyles = themedStyles((palette) => ({
    cell: {
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: radius.md,
        borderWidth: 2,
        borderColor: 'transparent',
    },
    roomy: { gap: 6 },
    tinted: { backgroundColor: palette.tint.neutral.fill },
    outlined: { borderColor: palette.primary },
    text: { lineHeight: 22 },
    today: { minWidth: 26, paddingHorizontal: 3, borderRadius: radius.sm, overflow: 'hidden', backgroundColor: palette.primary },
    dots: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 8 },
}));
