import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { useFormFactor } from '../../hooks/useFormFactor';
import { board, CONTROL_TEXT_SCALE, type Palette, radius, size, space, usePalette } from '../../styles';

type PaperButtonProps = ComponentProps<typeof Button>;
type Look = 'primary' | 'tonal' | 'outline' | 'text' | 'amber' | 'danger' | 'dangerText' | 'onNavy';

interface AppButtonProps extends Pick<PaperButtonProps, 'disabled' | 'loading' | 'testID' | 'accessibilityLabel'> {
    label: string;
    onPress(): void;
    look?: Look;
    icon?: IconName;
    /** Shares the width of a `ButtonRow`. */
    grow?: boolean;
}

const looksIn = ({ tint }: Palette): Record<Look, Pick<PaperButtonProps, 'mode' | 'buttonColor' | 'textColor'>> => ({
    primary: { mode: 'contained' },
    tonal: { mode: 'contained-tonal' },
    outline: { mode: 'outlined' },
    text: { mode: 'text' },
    amber: { mode: 'contained', buttonColor: board.amber, textColor: board.navy },
    danger: { mode: 'contained', buttonColor: tint.danger.text },
    dangerText: { mode: 'text', textColor: tint.danger.text },
    onNavy: { mode: 'text', textColor: board.chalk },
});

export function AppButton({ label, onPress, look = 'primary', icon, grow, ...rest }: AppButtonProps): ReactElement {
    const paperLook = looksIn(usePalette())[look];
    // Paper draws a label on one line, so at large text sizes it needs the room of the icon and the padding.
    const { isCramped } = useFormFactor();
    return (
        <Button
            {...paperLook}
            {...rest}
            compact
            icon={icon && !isCramped ? ({ color }) => <Icon name={icon} size={20} color={color} /> : undefined}
            onPress={() => onPress()}
            maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
            style={[styles.button, grow && styles.grow]}
            contentStyle={paperLook.mode === 'text' ? styles.textContent : [styles.content, !isCramped && styles.padded]}
        >
            {label}
        </Button>
    );
}

/** Buttons side by side; they stack when their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.md, minWidth: size.touch, maxWidth: '100%' },
    grow: { flexGrow: 1, minWidth: '46%' },
    content: { minHeight: size.button },
    padded: { paddingHorizontal: space.sm },
    textContent: { minHeight: size.touch },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
