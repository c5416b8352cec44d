import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { Arc } from './Arc';
import { board, MARK_SEAMS } from '../../styles';

/** A baseball inside the goal ring; assets/mark.svg is the same drawing. */
export function BrandMark({ size }: { size: number }): ReactElement {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
            <Arc size={100} thickness={10} share={0.8} color={board.amber} />
            <Circle cx={50} cy={50} r={25} fill={board.chalk} />
            <Path d={MARK_SEAMS} fill="none" stroke={board.navy} strokeWidth={1.6} />
            <Path
                d={MARK_SEAMS}
                fill="none"
                stroke={board.navy}
                strokeWidth={6}
                strokeDasharray={[1.6, 5.2]}
                strokeDashoffset={-3.4}
            />
        </Svg>
    );
}
