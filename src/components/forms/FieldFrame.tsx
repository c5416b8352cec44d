import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { font, radius, size, space, themedStyles } from '../../styles';
import { AppText } from '../common';

interface FieldFrameProps {
    label: string;
    /** Opposite the label, such as a character count. */
    note?: ReactNode;
    focused?: boolean;
    invalid?: boolean;
    children: ReactNode;
}

/** The outlined box, with its label inside, that every kind of field shares. */
export function FieldFrame({ label, note, focused, invalid, children }: FieldFrameProps): ReactElement {
    const styles = useFieldStyles();
    return (
        <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
            <View aria-hidden style={styles.labels}>
                <AppText variant="labelSmall" tone={invalid ? 'danger' : 'muted'} style={styles.label}>
                    {label}
                </AppText>
                {note}
            </View>
            {children}
        </View>
    );
}

const LABEL_OVERLAP = 12;

export const useFieldStyles = themedStyles((palette) => ({
    frame: {
        backgroundColor: palette.card,
        borderColor: palette.outline,
        borderWidth: 1,
        borderRadius: radius.md,
        overflow: 'hidden',
    },
    focused: { borderColor: palette.primary, outlineColor: palette.primary, outlineWidth: 1, outlineStyle: 'solid' },
    invalid: { borderColor: palette.tint.danger.text, outlineColor: palette.tint.danger.text },
    labels: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md, paddingTop: 7, marginBottom: -LABEL_OVERLAP },
    label: { flex: 1 },
    /** For the control inside. It reaches up under the label to make a full-size target. */
    control: {
        minHeight: size.touch,
        paddingHorizontal: space.md,
        paddingTop: LABEL_OVERLAP,
        paddingBottom: space.sm,
        color: palette.text,
        fontFamily: font.regular,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}));
