import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { AppButton, KIND_ICONS } from '../common';

export function LogSwingsButton(): ReactElement {
    const { t } = useWording();
    return <AppButton look="amber" icon={KIND_ICONS.swings} label={t('progress.logSwings')} onPress={() => router.navigate('/')} />;
}
