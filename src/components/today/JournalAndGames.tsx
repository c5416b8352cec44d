import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { JournalLine } from './JournalLine';
import { numberGames } from '../../domain/gameList';
import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectDay } from '../../state/log/selectors';
import { AppButton, ButtonRow, Heading, KIND_ICONS, RowGroup } from '../common';
import { GameLine } from '../games/GameLine';

export function JournalAndGames({ date }: { date: DateKey }): ReactElement {
    const { t } = useWording();
    const entries = useAppSelector((state) => selectDay(state, date).journalEntries);
    const games = useAppSelector((state) => selectDay(state, date).games);
    return (
        <>
            <Heading title={t('journal.andGames')} />
            {entries.length + games.length > 0 && (
                <RowGroup>
                    {entries.map((entry) => (
                        <JournalLine key={entry.id} entry={entry} />
                    ))}
                    {numberGames(games).map(({ game, number }) => (
                        <GameLine key={game.id} game={game} number={number} />
                    ))}
                </RowGroup>
            )}
            <ButtonRow>
                <AppButton
                    grow
                    look="tonal"
                    icon="notebook-edit-outline"
                    label={t('journal.write')}
                    onPress={() => router.navigate({ pathname: '/journal', params: { date } })}
                    testID="write-journal"
                />
                <AppButton
                    grow
                    look="tonal"
                    icon={KIND_ICONS.game}
                    label={t('games.add')}
                    onPress={() => router.navigate({ pathname: '/game', params: { date } })}
                    testID="add-game"
                />
            </ButtonRow>
        </>
    );
}
