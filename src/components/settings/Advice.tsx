import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space, themedStyles, usePalette } from '../../styles';
import { AppText, Icon, type IconName } from '../common';

interface AdviceProps extends Pick<ViewProps, 'role' | 'testID'> {
    icon: IconName;
    text: string;
    /** A button that acts on it. */
    children?: ReactNode;
}

/** Something that needs the player's attention, next to the rows it is about. */
export function Advice({ icon, text, children, ...rest }: AdviceProps): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <View style={styles.card} {...rest}>
            <View style={styles.line}>
                <Icon name={icon} color={palette.tint.amber.text} />
                <AppText variant="bodySmall" tone="amber" style={styles.text}>
                    {text}
                </AppText>
            </View>
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ tint: { amber } }) => ({
    card: {
        gap: space.md,
        padding: 14,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: amber.border,
        backgroundColor: amber.fill,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    text: { flex: 1 },
}));
