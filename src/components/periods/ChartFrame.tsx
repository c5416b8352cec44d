import { type ReactElement, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { scaleFor } from '../../domain/chartScale';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { font, space, usePalette } from '../../styles';
import { AppText } from '../common';

const PLOT_HEIGHT = { phone: 168, tablet: 280 };
const HEADROOM = 10;
const FOOT = 22;
const DIGIT_WIDTH = 7.5;
const LABEL_WIDTH = 72;

/** What both of the library's charts need to fill the frame. */
type Axes = BarChartPropsType & LineChartPropsType & { width: number };

interface ChartFrameProps {
    /** What a screen reader says in place of the picture. */
    description: string;
    highest: number;
    /** `at` runs from 0 at the plot's left edge to 1 at its right. */
    labels: { at: number; text: string }[];
    /** A tap anywhere above or below a mark: the marks themselves are too thin for a thumb. */
    onPoint?(at: number): void;
    children(axes: Axes): ReactNode;
    testID: string;
}

/** Fits a chart to the width at hand, on round figures and in the app's colours and type. */
export function ChartFrame({ description, highest, labels, onPoint, children, testID }: ChartFrameProps): ReactElement {
    const { number } = useWording();
    const palette = usePalette();
    const [frameWidth, setFrameWidth] = useState(0);
    const { top, ticks } = scaleFor(highest);
    const gutter = Math.ceil(number(top).length * DIGIT_WIDTH) + space.sm;
    const width = frameWidth - gutter;
    const height = useFormFactor().isTablet ? PLOT_HEIGHT.tablet : PLOT_HEIGHT.phone;

    // A hidden tab measures 0, and its chart should still be there when it returns.
    const measure = ({ nativeEvent }: LayoutChangeEvent): void => setFrameWidth(nativeEvent.layout.width || frameWidth);
    const point = ({ nativeEvent }: GestureResponderEvent): void => onPoint?.(nativeEvent.locationX / width);

    const axes: Axes = {
        width,
        height,
        maxValue: top,
        noOfSections: ticks.length - 1,
        yAxisLabelTexts: ticks.map(number),
        yAxisLabelWidth: gutter,
        yAxisExtraHeight: HEADROOM,
        yAxisThickness: 0,
        yAxisTextStyle: { color: palette.muted, fontFamily: font.regular, fontSize: 12 },
        allowFontScaling: false,
        hideOrigin: true,
        xAxisColor: palette.outline,
        rulesColor: palette.line,
        rulesType: 'solid',
        initialSpacing: 0,
        endSpacing: 0,
        disableScroll: true,
    };

    return (
        <View
            accessible
            role="img"
            aria-label={description}
            onLayout={measure}
            style={{ height: HEADROOM + height + FOOT }}
            testID={testID}
        >
            {width > 0 && (
                <View style={styles.picture}>
                    {children(axes)}
                    {labels.map(({ at, text }) => (
                        <AppText
                            key={at}
                            variant="labelSmall"
                            tone="muted"
                            centered
                            allowFontScaling={false}
                            style={[styles.label, { left: gutter + at * width - LABEL_WIDTH / 2 }]}
                        >
                            {text}
                        </AppText>
                    ))}
                </View>
            )}
            {onPoint && (
                <View
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={point}
                    style={[styles.touchArea, { left: gutter }]}
                    testID={`${testID}-plot`}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { flex: 1, pointerEvents: 'none' },
    label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
    touchArea: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
