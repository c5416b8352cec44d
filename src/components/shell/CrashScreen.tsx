import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { AppButton, BlankSlate } from '../common';
import { BareScreen } from './BareScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useWording();
    return (
        <BareScreen>
            <BlankSlate
                icon="alert-circle-outline"
                title={t('shell.crash.title')}
                message={t('shell.crash.message')}
                testID="crash"
            >
                <AppButton label={t('common.tryAgain')} onPress={retry} />
            </BlankSlate>
        </BareScreen>
    );
}
