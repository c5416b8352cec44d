import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { board } from '../../styles';

interface ArcProps {
    /** The side of the square that the ring fills. */
    size: number;
    thickness: number;
    /** 0 to 1, clockwise from the top. */
    share: number;
    color: string;
}

/** `laps` is swings over the goal. */
export function firstLap(laps: number): Pick<ArcProps, 'share' | 'color'> {
    return laps >= 1 ? { share: 1, color: board.green } : { share: laps, color: board.amber };
}

/** A still ring on its track, for use inside an `Svg`. */
export function Arc({ size, thickness, share, color }: ArcProps): ReactElement {
    const centre = size / 2;
    const circle = { cx: centre, cy: centre, r: centre - thickness / 2, strokeWidth: thickness, fill: 'none' };
    const length = 2 * Math.PI * circle.r;
    return (
        <>
            <Circle {...circle} stroke={board.track} />
            {share > 0 && (
                <Circle
                    {...circle}
                    stroke={color}
                    strokeLinecap="round"
                    strokeDasharray={[length * share, length]}
                    transform={`rotate(-90 ${centre} ${centre})`}
                />
            )}
        </>
    );
}
