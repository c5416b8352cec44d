import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { DateKey } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { selectIsRest } from '../../state/log/selectors';
import { markRest } from '../../state/practice/thunks';
import { board, CONTROL_TEXT_SCALE, radius, size, space } from '../../styles';
import { AppText, Figure, Icon, KIND_ICONS } from '../common';

interface DayHeaderProps {
    date: DateKey;
    /** True once the ring has scrolled away. */
    showsCount?: boolean;
}

const FULL_WEEKDAY_WIDTH = 380;

function RestToggle({ date }: { date: DateKey }): ReactElement {
    const { t } = useWording();
    const { isCramped } = useFormFactor();
    const dispatch = useAppDispatch();
    const isRest = useAppSelector((state) => selectIsRest(state, date));
    return (
        <TouchableRipple
            borderless
            role="switch"
            aria-checked={isRest}
            rippleColor={board.track}
            onPress={() => dispatch(markRest(date, !isRest))}
            testID="mark-rest"
            style={[styles.toggle, isRest && styles.toggleOn]}
        >
            <View style={styles.inline}>
                <Icon name={isRest ? 'check' : KIND_ICONS.rest} size={18} color={isRest ? board.navy : board.chalk} />
                <AppText variant="labelMedium" tone={isRest ? 'navy' : 'chalk'} maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                    {isCramped ? t('common.kind.rest') : t(isRest ? 'today.restDay' : 'today.markRest')}
                </AppText>
            </View>
        </TouchableRipple>
    );
}

function SmallCount({ date }: { date: DateKey }): ReactElement {
    const { number } = useWording();
    const { swings, goal, isMet } = useDayProgress(date);
    return (
        <View style={styles.inline} testID="header-count">
            {isMet && <Icon name="check-circle" size={20} color={board.green} />}
            <Figure size={34} tone="gold">
                {number(swings)}
            </Figure>
            <Figure size={20} tone="dim">{`/ ${number(goal)}`}</Figure>
        </View>
    );
}

export function DayHeader({ date, showsCount }: DayHeaderProps): ReactElement {
    const wording = useWording();
    const { textRoom } = useFormFactor();
    return (
        <View style={styles.header}>
            <AppText
                variant="titleLarge"
                tone="chalk"
                role="heading"
                maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                testID="today-date"
                style={styles.date}
            >
                {wording.date(date, textRoom < FULL_WEEKDAY_WIDTH ? 'medium' : 'long')}
            </AppText>
            {showsCount ? <SmallCount date={date} /> : <RestToggle date={date} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.header, paddingHorizontal: space.lg },
    date: { flex: 1 },
    inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    toggle: {
        justifyContent: 'center',
        minHeight: size.touch,
        paddingHorizontal: space.md,
        borderRadius: radius.md,
        backgroundColor: board.raised,
    },
    toggleOn: { backgroundColor: board.chalk },
});
