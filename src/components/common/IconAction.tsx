import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type Tone, toneColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { radius, size, usePalette } from '../../styles';

interface IconActionProps {
    icon: IconName;
    label: string;
    onPress(): void;
    tone?: Tone;
    filled?: boolean;
    disabled?: boolean;
    testID?: string;
}

export function IconAction({ icon, label, onPress, tone = 'neutral', filled, disabled, testID }: IconActionProps): ReactElement {
    const palette = usePalette();
    const color = toneColor(palette, disabled ? 'disabled' : tone);
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            rippleColor={`${color}33`}
            testID={testID}
            style={[styles.action, filled && { backgroundColor: palette.tint.neutral.fill }, disabled && styles.disabled]}
        >
            <Icon name={icon} color={color} />
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    action: { width: size.touch, height: size.touch, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
    disabled: { opacity: 0.55 },
});
