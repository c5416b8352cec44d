import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, ScrollView, View } from 'react-native';

import { LIMITS } from '../../domain/limits';
import { useOpeningValue } from '../../hooks/useOpeningValue';
import type { GameControl } from '../../hooks/usePlateAppearances';
import { useWording } from '../../hooks/useWording';
import { selectRecentOpponents } from '../../state/games/selectors';
import { CONTROL_TEXT_SCALE, radius, size, space, themedStyles } from '../../styles';
import { AppText } from '../common';
import { TextField } from '../forms';

/** The opponent's name, typed or taken from the recent ones with a tap. */
export function OpponentField({ control }: { control: GameControl }): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const recent = useOpeningValue(selectRecentOpponents);
    const { value: current, onChange } = useController({ control, name: 'opponent' }).field;
    return (
        <View>
            <TextField
                control={control}
                name="opponent"
                label={t('games.editor.opponent')}
                limit={LIMITS.opponentLength}
                autoCapitalize="words"
                testID="game-opponent"
            />
            {recent.length > 0 && (
                <ScrollView
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    showsHorizontalScrollIndicator={false}
                    style={styles.strip}
                    contentContainerStyle={styles.chips}
                >
                    {recent.map((name) => (
                        <Pressable
                            key={name}
                            role="button"
                            aria-label={t('games.editor.recentOpponent', { name })}
                            onPress={() => onChange(name)}
                            testID="recent-opponent"
                            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
                        >
                            <View style={[styles.chip, name === current && styles.chosen]}>
                                <AppText
                                    variant="labelMedium"
                                    tone={name === current ? 'onPrimary' : 'neutral'}
                                    numberOfLines={1}
                                    centered
                                    maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                                >
                                    {name}
                                </AppText>
                            </View>
                        </Pressable>
                    ))}
                </ScrollView>
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    // A chip's target is taller than the chip, and already leaves a gap below it.
    strip: { marginTop: 2, marginBottom: -6 },
    chips: { gap: space.sm },
    target: { justifyContent: 'center', minHeight: size.touch, minWidth: size.touch, maxWidth: 220 },
    pressed: { opacity: 0.6 },
    chip: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radius.sm, backgroundColor: palette.tint.neutral.fill },
    chosen: { backgroundColor: palette.primary },
}));
