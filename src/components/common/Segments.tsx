import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useFormFactor } from '../../hooks/useFormFactor';
import { CONTROL_TEXT_SCALE, radius, size, space, themedStyles } from '../../styles';

interface SegmentsProps<Value extends string> {
    options: { value: Value; label: string; icon?: IconName; testID?: string }[];
    value: Value;
    onChange(value: Value): void;
}

export function Segments<Value extends string>({ options, value: current, onChange }: SegmentsProps<Value>): ReactElement {
    const styles = useStyles();
    const { isCramped } = useFormFactor();
    return (
        <View role="tablist" style={styles.track}>
            {options.map(({ value, label, icon, testID }) => {
                const selected = value === current;
                return (
                    <TouchableRipple
                        key={value}
                        borderless
                        role="tab"
                        aria-selected={selected}
                        testID={testID}
                        onPress={() => onChange(value)}
                        style={[styles.segment, !isCramped && styles.equalWidth, selected && styles.selected]}
                    >
                        <View style={styles.content}>
                            <AppText
                                variant={selected ? 'titleSmall' : 'bodyMedium'}
                                tone={selected ? 'text' : 'muted'}
                                centered
                                maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                                style={styles.label}
                            >
                                {label}
                            </AppText>
                            {icon && <Icon name={icon} size={15} />}
                        </View>
                    </TouchableRipple>
                );
            })}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    track: { flexDirection: 'row', padding: 2, borderRadius: radius.md, backgroundColor: palette.tint.neutral.fill },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        minWidth: size.touch,
        minHeight: size.touch,
        borderRadius: radius.md - 2,
    },
    equalWidth: { flexBasis: 0 },
    selected: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.tint.neutral.border },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs, paddingHorizontal: 2 },
    label: { flexShrink: 1 },
}));
