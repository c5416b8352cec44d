import type { ReactElement } from 'react';

import { LIMITS } from '../../domain/limits';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectSets } from '../../state/sets/selectors';
import { PremiumLock } from '../common';

export function SetLimitLock({ compact }: { compact?: boolean }): ReactElement {
    const { t } = useWording();
    const total = useAppSelector(selectSets).length;
    return (
        <PremiumLock
            compact={compact}
            title={t('sets.limit.title', { limit: LIMITS.freeSets })}
            message={t('sets.limit.message', { total, fewer: LIMITS.freeSets - 1 })}
        />
    );
}
