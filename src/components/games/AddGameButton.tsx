import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { GameFilter } from '../../domain/gameList';
import { useWording } from '../../hooks/useWording';
import { AppButton } from '../common';

/** The new game starts as the type on show, so that the filter does not hide it once saved. */
export function AddGameButton({ filter, inHeader }: { filter: GameFilter; inHeader?: boolean }): ReactElement {
    const { t } = useWording();
    return (
        <AppButton
            look={inHeader ? 'onNavy' : 'amber'}
            icon="plus"
            label={t('games.add')}
            onPress={() => router.navigate({ pathname: '/game', params: filter === 'all' ? {} : { type: filter } })}
            testID={inHeader ? 'header-new-game' : 'new-game'}
        />
    );
}
