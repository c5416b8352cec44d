import type { ReactElement } from 'react';

import { ResultGrid } from './ResultGrid';
import { Scorecard } from './Scorecard';
import { type GameControl, usePlateAppearances } from '../../hooks/usePlateAppearances';
import { useWording } from '../../hooks/useWording';
import { AppText, Heading } from '../common';

export function PlateAppearancesField({ control }: { control: GameControl }): ReactElement {
    const { t } = useWording();
    const { enter, ...card } = usePlateAppearances(control);
    return (
        <>
            <Heading title={t('games.appearances.title')} />
            <Scorecard {...card} />
            <ResultGrid current={card.selected?.result} onPick={enter} />
            <AppText variant="bodySmall" tone="muted">
                {`${t('games.appearances.atBatHint')}\n${t('games.appearances.otherHint')}`}
            </AppText>
        </>
    );
}
