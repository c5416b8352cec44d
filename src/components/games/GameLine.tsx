import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OutcomeTile } from './OutcomeTile';
import { battingLine, outcomeOf } from '../../domain/batting';
import type { NumberedGame } from '../../domain/gameList';
import { useWording } from '../../hooks/useWording';
import { opponentName, scoreLine } from '../../i18n/gameWording';
import { Figure, ListRow } from '../common';

/** A game in a list. It opens the editor. */
export function GameLine({ game, number, showsDate }: NumberedGame & { showsDate?: boolean }): ReactElement {
    const wording = useWording();
    const { t, date } = wording;
    const outcome = outcomeOf(game);
    const opponent = opponentName(wording, game);
    const { plateAppearances, hits, atBats } = battingLine(game.plateAppearances);
    const facts = [
        showsDate && date(game.date, 'short'),
        number && t('games.gameNumber', { number }),
        t(`baseball.gameType.${game.type}`),
        plateAppearances > 0 && t('baseball.hitsForAtBats', { hits, atBats }),
    ].filter(Boolean);
    return (
        <ListRow
            title={opponent}
            subtitle={facts.join(' · ')}
            leading={<OutcomeTile outcome={outcome} />}
            trailing={<Figure>{scoreLine(game)}</Figure>}
            aria-label={[opponent, `${t(`baseball.outcome.${outcome}`)} ${scoreLine(game)}`, ...facts].join(', ')}
            onPress={() => router.navigate({ pathname: '/game', params: { id: game.id } })}
            testID="game-line"
        />
    );
}
