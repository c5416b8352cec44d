import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptySlot, FilledSlot } from './ScorecardSlots';
import { battingAverage, battingLine } from '../../domain/batting';
import type { PlateAppearances } from '../../hooks/usePlateAppearances';
import { useWording } from '../../hooks/useWording';
import { CONTROL_TEXT_SCALE, space } from '../../styles';
import { AppButton, AppText, Figure, Panel } from '../common';

type ScorecardProps = Omit<PlateAppearances, 'enter'>;

/** Drawn before they are filled, like the innings still to come on a scoreboard. */
const USUAL_SLOTS = [1, 2, 3, 4, 5];

function Prompt({ children }: { children: string }): ReactElement {
    return (
        <AppText variant="bodySmall" tone="dim" numberOfLines={2} maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.fill}>
            {children}
        </AppText>
    );
}

function Caption({ appearances, selected, removeSelected }: ScorecardProps): ReactElement {
    const { t } = useWording();
    if (appearances.length === 0) return <Prompt>{t('games.appearances.addPrompt')}</Prompt>;
    if (selected) {
        return (
            <>
                <Prompt>{t('games.appearances.changePrompt')}</Prompt>
                <AppButton
                    look="onNavy"
                    icon="close"
                    label={t('games.appearances.remove')}
                    onPress={removeSelected}
                    testID="appearance-remove"
                />
            </>
        );
    }
    const { hits, atBats } = battingLine(appearances);
    return (
        <>
            <AppText
                variant="titleSmall"
                tone="chalk"
                maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                testID="game-batting"
                style={styles.fill}
            >
                {t('baseball.hitsForAtBats', { hits, atBats })}
            </AppText>
            <AppText variant="labelSmall" tone="dim" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                {t('baseball.stat.average')}
            </AppText>
            <Figure size={28} tone="gold" testID="game-avg">
                {battingAverage({ hits, atBats })}
            </Figure>
        </>
    );
}

/** The plate appearances so far, as a line score. It grows only sideways, so the grid below it never moves. */
export function Scorecard(props: ScorecardProps): ReactElement {
    const { appearances, selected, toggleSelected } = props;
    const strip = useRef<ScrollView>(null);
    return (
        <Panel navy style={styles.card}>
            <ScrollView
                ref={strip}
                horizontal
                keyboardShouldPersistTaps="handled"
                onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
                style={styles.strip}
                contentContainerStyle={styles.slots}
            >
                {appearances.map(({ id, result }, index) => (
                    <FilledSlot
                        key={id}
                        number={index + 1}
                        result={result}
                        isSelected={id === selected?.id}
                        onPress={() => toggleSelected(id)}
                    />
                ))}
                {USUAL_SLOTS.slice(appearances.length).map((number, index) => (
                    <EmptySlot key={number} number={number} isNext={index === 0 && !selected} />
                ))}
            </ScrollView>
            <View style={styles.caption}>
                <Caption {...props} />
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { padding: space.sm, paddingBottom: 0, gap: 0 },
    strip: { height: 66 },
    slots: { flexGrow: 1, gap: space.xs },
    caption: { flexDirection: 'row', alignItems: 'center', gap: space.sm, height: 50, paddingHorizontal: 6 },
    fill: { flex: 1 },
});
