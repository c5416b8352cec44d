import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GoalRingProps } from './SweepingRing';
import { board } from '../../styles';
import { deferred } from '../deferred';

function EmptyTrack({ size }: GoalRingProps): ReactElement {
    return <View style={[StyleSheet.absoluteFill, { borderColor: board.track, borderRadius: size / 2, borderWidth: size / 12 }]} />;
}

const SweepingRing = deferred<GoalRingProps>((parts) => parts.SweepingRing, EmptyTrack);

/** The ring follows the count and never holds it up: not on a tap, nor at launch, when it has Reanimated to load. */
export function GoalRing({ laps, size }: GoalRingProps): ReactElement {
    return <SweepingRing laps={useDeferredValue(laps)} size={size} />;
}
