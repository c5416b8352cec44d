import type { ReactElement } from 'react';

import type { GameOutcome } from '../../domain/batting';
import { useWording } from '../../hooks/useWording';
import type { TintName } from '../../styles';
import { IconTile } from '../common';

export const OUTCOME_TINTS: Record<GameOutcome, TintName> = { W: 'success', L: 'danger', T: 'neutral' };

export function OutcomeTile({ outcome }: { outcome: GameOutcome }): ReactElement {
    const { t } = useWording();
    return <IconTile tint={OUTCOME_TINTS[outcome]} letter={t(`baseball.outcomeShort.${outcome}`)} />;
}
