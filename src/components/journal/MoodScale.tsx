import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type Mood, MOODS } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { radius, space, themedStyles, usePalette } from '../../styles';
import { Heading, Icon, MOOD_ICONS, Tag } from '../common';

interface MoodScaleProps {
    value: Mood | null;
    onChange(mood: Mood | null): void;
}

/** A mood is optional, so tapping the chosen face clears it. */
export function MoodScale({ value, onChange }: MoodScaleProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const palette = usePalette();
    const title = t('baseball.journalField.mood');
    return (
        <View style={styles.scale}>
            <Heading title={title} aside={value && <Tag tint="journal" label={t(`baseball.mood.${value}`)} />} />
            <View role="radiogroup" aria-label={title} style={styles.faces}>
                {MOODS.map((mood) => {
                    const isChosen = mood === value;
                    return (
                        <TouchableRipple
                            key={mood}
                            borderless
                            role="radio"
                            aria-checked={isChosen}
                            aria-label={`${mood} ${t(`baseball.mood.${mood}`)}`}
                            onPress={() => onChange(isChosen ? null : mood)}
                            testID={`mood-${mood}`}
                            style={[styles.face, isChosen && styles.chosen]}
                        >
                            <Icon name={MOOD_ICONS[mood]} size={30} color={isChosen ? palette.onPrimary : palette.primary} />
                        </TouchableRipple>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    scale: { gap: space.sm },
    faces: { flexDirection: 'row', gap: space.sm },
    face: {
        flex: 1,
        alignItems: 'center',
        paddingVertical: space.md,
        borderRadius: radius.md,
        backgroundColor: palette.tint.neutral.fill,
    },
    chosen: { backgroundColor: palette.primary },
}));
