import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../styles';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
    const palette = usePalette();
    return (
        <View aria-hidden style={{ width: size, height: size }}>
            <MaterialCommunityIcons name={name} size={size} color={color ?? palette.muted} style={{ lineHeight: size }} />
        </View>
    );
}
