import type { ReactElement } from 'react';

import { ignoreSecondTap } from '../../hooks/secondTap';
import { useWording } from '../../hooks/useWording';
import { IconAction } from '../common';

export interface Movable {
    /** From 0. */
    position: number;
    isLast: boolean;
    onMove(position: number): void;
}

export function MoveArrows({ name, position, isLast, onMove }: Movable & { name: string }): ReactElement {
    const { t } = useWording();
    const moveBy = (places: number): void => {
        ignoreSecondTap();
        onMove(position + places);
    };
    return (
        <>
            <IconAction
                icon="arrow-up"
                label={t('sets.moveUp', { name })}
                disabled={position === 0}
                onPress={() => moveBy(-1)}
                testID="move-up"
            />
            <IconAction
                icon="arrow-down"
                label={t('sets.moveDown', { name })}
                disabled={isLast}
                onPress={() => moveBy(1)}
                testID="move-down"
            />
        </>
    );
}
