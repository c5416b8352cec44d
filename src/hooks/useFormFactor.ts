import { useWindowDimensions } from 'react-native';

import { size } from '../styles';

export interface FormFactor {
    isTablet: boolean;
    width: number;
    height: number;
    fontScale: number;
}

export function useFormFactor(): FormFactor {
    const { width, height, fontScale } = useWindowDimensions();
    return { isTablet: Math.min(width, height) >= size.tabletSide, width, height, fontScale };
}
