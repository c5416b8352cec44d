import { type ScaledSize, useWindowDimensions } from 'react-native';

import { RUNNING_TEXT_SCALE, size } from '../styles';

export interface FormFactor {
    width: number;
    height: number;
    fontScale: number;
    /** There is room for two panes, which a small tablet has only on its side. */
    isTablet: boolean;
    /** A tablet held upright. */
    isTall: boolean;
    /** A pane's width as its text finds it: half as much at 200%. */
    textRoom: number;
    /** Large text on a narrow pane: labels take their short forms. */
    isCramped: boolean;
}

export function formFactorOf({ width, height, fontScale: deviceScale }: ScaledSize): FormFactor {
    const fontScale = Math.min(deviceScale, RUNNING_TEXT_SCALE);
    const isTablet = width >= size.twoPanes && height >= size.tabletSide;
    const textRoom = (isTablet ? width / 2 : width) / fontScale;
    return {
        width,
        height,
        fontScale,
        isTablet,
        isTall: isTablet && height > width,
        textRoom,
        isCramped: textRoom < size.narrowest,
    };
}

export const useFormFactor = (): FormFactor => formFactorOf(useWindowDimensions());
