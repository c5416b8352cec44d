import { type ScaledSize, useWindowDimensions } from 'react-native';

import { size } from '../styles';

export interface FormFactor {
    /** There is room for two panes, which a small tablet has only on its side. */
    isTablet: boolean;
    /** A tablet held upright. */
    isTall: boolean;
    width: number;
    height: number;
    fontScale: number;
}

export function formFactorOf({ width, height, fontScale }: ScaledSize): FormFactor {
    const isTablet = width >= size.twoPanes && height >= size.tabletSide;
    return { isTablet, isTall: isTablet && height > width, width, height, fontScale };
}

export const useFormFactor = (): FormFactor => formFactorOf(useWindowDimensions());
