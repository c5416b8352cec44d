import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { CONTROL_TEXT_SCALE, font } from '../../styles';

type FigureProps = AppTextProps & { size?: number };

/** A number in the scoreboard face. */
export function Figure({ size = 24, style, ...rest }: FigureProps): ReactElement {
    const type = { fontFamily: font.figure, fontSize: size, lineHeight: Math.round(size * 1.2) };
    return <AppText maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={[type, style]} {...rest} />;
}
