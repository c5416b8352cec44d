import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { Arc, firstLap } from '../common';
import { deferred } from '../deferred';

export interface GoalRingProps {
    /** Swings over the goal: 1 is one full lap. */
    laps: number;
    size: number;
}

function StillRing({ laps, size }: GoalRingProps): ReactElement {
    return (
        <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
            <Arc size={size} thickness={size / 12} {...firstLap(laps)} />
        </Svg>
    );
}

const SweepingRing = deferred<GoalRingProps>((parts) => parts.SweepingRing, StillRing);

/** The ring follows the count and never holds it up: not on a tap, nor at launch, when it has Reanimated to load. */
export function GoalRing({ laps, size }: GoalRingProps): ReactElement {
    return <SweepingRing laps={useDeferredValue(laps)} size={size} />;
}
