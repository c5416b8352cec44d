import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { CONTROL_TEXT_SCALE, font } from '../../styles';

type FigureProps = AppTextProps & { size?: number };

const KANA_AND_KANJI = /([\u3040-\u30ff\u4e00-\u9fff]+)/;

/** The scoreboard face has no Japanese, so the words in 5勝3敗 take the text face, a size smaller. */
function withJapaneseFace(text: string, size: number): ReactNode {
    if (!KANA_AND_KANJI.test(text)) return text;
    const face = [styles.japanese, { fontSize: Math.max(12, Math.round(size * 0.6)) }];
    return text.split(KANA_AND_KANJI).map((run, index) => (
        <Text key={index} style={KANA_AND_KANJI.test(run) && face}>
            {run}
        </Text>
    ));
}

/** A number in the scoreboard face. */
export function Figure({ size = 24, style, children, ...rest }: FigureProps): ReactElement {
    const type = { fontSize: size, lineHeight: Math.round(size * 1.2) };
    return (
        <AppText maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={[styles.face, type, style]} {...rest}>
            {typeof children === 'string' ? withJapaneseFace(children, size) : children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    // A ligature would join the hyphens of "---" into a dash.
    face: { fontFamily: font.figure, fontVariant: ['no-common-ligatures'] },
    // In a browser, smaller text that inherits the line's height makes the line taller.
    japanese: { fontFamily: font.bold, lineHeight: Platform.select({ web: 0 }) },
});
