import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { AppButton, BlankSlate } from '../common';
import { BareScreen } from './BareScreen';

export function UnknownRouteScreen(): ReactElement {
    const { t } = useWording();
    return (
        <BareScreen>
            <BlankSlate icon="map-marker-question-outline" title={t('shell.notFound.title')} message={t('shell.notFound.message')}>
                <AppButton label={t('shell.notFound.action')} onPress={() => router.replace('/')} />
            </BlankSlate>
        </BareScreen>
    );
}
