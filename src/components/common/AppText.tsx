import { type ComponentProps, createContext, type ReactElement, use } from 'react';
import { Text } from 'react-native-paper';

import { board, type Palette, RUNNING_TEXT_SCALE, type TintName, usePalette } from '../../styles';

/** `chalk`, `dim` and `gold` are for navy; `navy` is for amber and green fills. */
export type Tone = 'text' | 'muted' | 'primary' | 'onPrimary' | 'disabled' | 'chalk' | 'dim' | 'gold' | 'navy' | TintName;

export type AppTextProps = ComponentProps<typeof Text> & { tone?: Tone; centered?: boolean };

/** How far the text within may grow with the device's text size. */
export const TextScaleLimit = createContext(RUNNING_TEXT_SCALE);

export function toneColor(palette: Palette, tone: Tone): string {
    switch (tone) {
        case 'text':
        case 'muted':
        case 'primary':
        case 'onPrimary':
        case 'disabled':
            return palette[tone];
        case 'chalk':
        case 'dim':
        case 'navy':
            return board[tone];
        case 'gold':
            return board.amber;
        default:
            return palette.tint[tone].text;
    }
}

export function AppText({ variant = 'bodyMedium', tone = 'text', centered, style, ...rest }: AppTextProps): ReactElement {
    const color = toneColor(usePalette(), tone);
    return (
        <Text
            variant={variant}
            maxFontSizeMultiplier={use(TextScaleLimit)}
            style={[{ color }, centered && { textAlign: 'center' }, style]}
            {...rest}
        />
    );
}
