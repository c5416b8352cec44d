import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutcomeTile } from './OutcomeTile';
import { outcomeOf } from '../../domain/batting';
import type { NumberedGame } from '../../domain/gameList';
import { useWording } from '../../hooks/useWording';
import { battingInWords, gameLabels, opponentName, scoreLine } from '../../i18n/gameWording';
import { AppText, Figure, ListRow } from '../common';

/** A game in a list. It opens the editor. */
export function GameLine({ game, number, showsDate }: NumberedGame & { showsDate?: boolean }): ReactElement {
    const wording = useWording();
    const { t, date } = wording;
    const outcome = outcomeOf(game);
    const opponent = opponentName(wording, game);
    const batting = battingInWords(wording, game);
    const labels = gameLabels(wording, { game, number });
    const facts = showsDate ? [date(game.date, 'short'), ...labels] : labels;
    return (
        <ListRow
            title={opponent}
            subtitle={facts.join(' · ')}
            leading={<OutcomeTile outcome={outcome} />}
            trailing={
                <View style={styles.figures}>
                    <Figure>{scoreLine(game)}</Figure>
                    {batting && (
                        <AppText variant="labelSmall" tone="muted">
                            {batting}
                        </AppText>
                    )}
                </View>
            }
            aria-label={[opponent, `${t(`baseball.outcome.${outcome}`)} ${scoreLine(game)}`, ...facts, batting]
                .filter(Boolean)
                .join(', ')}
            onPress={() => router.navigate({ pathname: '/game', params: { id: game.id } })}
            testID="game-line"
        />
    );
}

const styles = StyleSheet.create({
    figures: { alignItems: 'flex-end' },
});
