import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { CONTROL_TEXT_SCALE, font } from '../../styles';

type FigureProps = AppTextProps & { size?: number };

const NEEDS_TEXT_FACE = /([\u3040-\u30ff\u4e00-\u9fff]+|---)/;

/** The scoreboard face has no Japanese and joins "---" into a dash, so those take the text face, a size smaller. */
function withTextFace(text: string, size: number): ReactNode {
    if (!NEEDS_TEXT_FACE.test(text)) return text;
    const face = [styles.textFace, { fontSize: Math.max(12, Math.round(size * 0.6)) }];
    return text.split(NEEDS_TEXT_FACE).map((run, index) => (
        <Text key={index} style={NEEDS_TEXT_FACE.test(run) && face}>
            {run}
        </Text>
    ));
}

/** A number in the scoreboard face. */
export function Figure({ size = 24, style, children, ...rest }: FigureProps): ReactElement {
    const type = { fontSize: size, lineHeight: Math.round(size * 1.2) };
    return (
        <AppText maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={[styles.face, type, style]} {...rest}>
            {typeof children === 'string' ? withTextFace(children, size) : children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    face: { fontFamily: font.figure },
    // In a browser, smaller text that inherits the line's height makes the line taller.
    textFace: { fontFamily: font.bold, lineHeight: Platform.select({ web: 0 }) },
});
