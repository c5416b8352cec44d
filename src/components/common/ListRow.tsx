import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText, TextScaleLimit } from './AppText';
import { Icon } from './Icon';
import { CONTROL_TEXT_SCALE, RUNNING_TEXT_SCALE, space } from '../../styles';

export interface ListRowProps extends AccessibilityProps {
    title: string;
    subtitle?: string;
    /** Lines that the title and the subtitle may each take; unlimited by default. */
    lines?: number;
    leading?: ReactNode;
    /** Part of the row's own tap target. */
    trailing?: ReactNode;
    /** A control of its own beside the row, since controls must not nest. */
    aside?: ReactNode;
    chevron?: boolean;
    disabled?: boolean;
    onPress?(): void;
    testID?: string;
}

export function ListRow({
    title,
    subtitle,
    lines,
    leading,
    trailing,
    aside,
    chevron,
    disabled,
    onPress,
    ...rest
}: ListRowProps): ReactElement {
    // Beside a value or a button, larger text would break inside its words.
    const textScale = trailing || aside ? CONTROL_TEXT_SCALE : RUNNING_TEXT_SCALE;
    const content = (
        <View style={styles.content}>
            <TextScaleLimit value={textScale}>
                {leading}
                <View style={styles.fill}>
                    <AppText variant={subtitle ? 'titleSmall' : 'bodyMedium'} numberOfLines={lines}>
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="bodySmall" tone="muted" numberOfLines={lines}>
                            {subtitle}
                        </AppText>
                    ) : null}
                </View>
                {trailing}
            </TextScaleLimit>
            {chevron && <Icon name="chevron-right" />}
        </View>
    );
    return (
        <View style={styles.row}>
            {onPress ? (
                <TouchableRipple role="button" disabled={disabled} onPress={() => onPress()} style={styles.fill} {...rest}>
                    {content}
                </TouchableRipple>
            ) : (
                <View style={styles.fill} {...rest}>
                    {content}
                </View>
            )}
            {aside ? <View style={styles.aside}>{aside}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: 54,
        paddingHorizontal: 14,
        paddingVertical: 9,
    },
    aside: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm, paddingVertical: 6 },
});
