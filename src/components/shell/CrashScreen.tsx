import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useAppDispatch } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { logStatusChanged } from '../../state/runtime/slice';
import { reportCrash } from '../../state/telemetry/thunks';
import { AppButton, BlankSlate } from '../common';
import { BareScreen } from './BareScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    useEffect(() => dispatch(reportCrash(error)), [dispatch, error]);
    return (
        <BareScreen>
            <BlankSlate
                icon="alert-circle-outline"
                title={t('shell.crash.title')}
                message={t('shell.crash.message')}
                testID="crash"
            >
                <AppButton label={t('common.tryAgain')} onPress={retry} />
                <AppButton look="text" label={t('shell.crash.recover')} onPress={() => dispatch(logStatusChanged('damaged'))} />
            </BlankSlate>
        </BareScreen>
    );
}
