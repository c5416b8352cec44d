import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { BareScreen } from './BareScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectIsLogPartial } from '../../state/runtime/selectors';
import { logStatusChanged } from '../../state/runtime/slice';
import { reportCrash } from '../../state/telemetry/thunks';
import { AppButton, BlankSlate } from '../common';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const isStillOpening = useAppSelector(selectIsLogPartial);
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
                <AppButton
                    look="text"
                    label={t('shell.crash.recover')}
                    disabled={isStillOpening}
                    onPress={() => dispatch(logStatusChanged('damaged'))}
                />
            </BlankSlate>
        </BareScreen>
    );
}
