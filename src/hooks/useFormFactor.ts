import { type ScaledSize, useWindowDimensions } from 'react-native';

import { RUNNING_TEXT_SCALE, size } from '../styles';

export interface FormFactor {
    /** There is room for two panes, which a small tablet has only on its side. */
    isTablet: boolean;
    /** A tablet held upright. */
    isTall: boolean;
    /** Large text on a narrow screen: labels take their short forms. */
    isCramped: boolean;
    width: number;
    height: number;
    fontScale: number;
}

export function formFactorOf({ width, height, fontScale: deviceScale }: ScaledSize): FormFactor {
    const fontScale = Math.min(deviceScale, RUNNING_TEXT_SCALE);
    const isTablet = width >= size.twoPanes && height >= size.tabletSide;
    return {
        isTablet,
        isTall: isTablet && height > width,
        isCramped: width / fontScale < size.narrowest,
        width,
        height,
        fontScale,
    };
}

export const useFormFactor = (): FormFactor => formFactorOf(useWindowDimensions());
