import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import type { GoalRingProps } from './GoalRing';
import { board } from '../../styles';
import { firstLap } from '../common';

const SWEEP_MS = 160;
const RIPPLE_MS = 700;

/** One ripple at the moment the goal is reached. Reanimated skips it when motion is reduced. */
function Celebration({ isMet, size }: { isMet: boolean; size: number }): ReactElement {
    const spread = useSharedValue(1);
    const wasMet = useRef(isMet);
    useEffect(() => {
        if (isMet && !wasMet.current)
            spread.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: RIPPLE_MS })));
        wasMet.current = isMet;
    }, [isMet, spread]);
    const motion = useAnimatedStyle(() => ({ opacity: 1 - spread.get(), transform: [{ scale: 1 + 0.35 * spread.get() }] }));
    return <Animated.View style={[StyleSheet.absoluteFill, styles.ripple, { borderRadius: size / 2 }, motion]} />;
}

export const SweepingRing = memo(function SweepingRing({ laps, size }: GoalRingProps): ReactElement {
    const thickness = size / 10;
    const ring = { radius: size / 2, duration: SWEEP_MS, activeStrokeWidth: thickness, inActiveStrokeWidth: thickness };
    const { share, color } = firstLap(laps);
    // The library unwinds past its maximum, so each lap is a ring of its own, clamped to 100.
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
            <Celebration isMet={laps >= 1} size={size} />
            <CircularProgressBase
                {...ring}
                initialValue={share * 100}
                value={share * 100}
                activeStrokeColor={laps > 0 ? color : board.track}
                inActiveStrokeColor={board.track}
            />
            {laps > 1 && (
                <View style={StyleSheet.absoluteFill} testID="second-lap">
                    <CircularProgressBase
                        {...ring}
                        value={Math.min(1, laps - 1) * 100}
                        activeStrokeColor={board.secondLap}
                        inActiveStrokeOpacity={0}
                    />
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    untouchable: { pointerEvents: 'none' },
    ripple: { borderWidth: 8, borderColor: board.green },
});
