import type { ReactElement } from 'react';

import { showNotice } from '../../hooks/notices';
import { useAppDispatch } from '../../hooks/store';
import { useRestore } from '../../hooks/useRestore';
import { useWording } from '../../hooks/useWording';
import { openLog, shareRawData } from '../../state/log/thunks';
import { AppButton, BlankSlate, type IconName } from '../common';
import { RestorePrompts } from '../settings';
import { BareScreen } from './BareScreen';

const ICONS = { elsewhere: 'tab', damaged: 'database-alert-outline', newer: 'update' } satisfies Record<string, IconName>;

export function RecoveryScreen({ status }: { status: keyof typeof ICONS }): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const restore = useRestore();
    const saveRawData = (): Promise<void> =>
        dispatch(shareRawData()).catch(() => showNotice({ kind: 'error', text: t('shell.rawDataFailed') }));
    return (
        <BareScreen>
            <BlankSlate
                icon={ICONS[status]}
                title={t(`shell.${status}.title`)}
                message={t(`shell.${status}.message`)}
                testID={`log-${status}`}
            >
                {status !== 'elsewhere' && (
                    <>
                        <AppButton label={t('common.tryAgain')} onPress={() => dispatch(openLog())} />
                        <AppButton look="outline" label={t('shell.saveRawData')} onPress={saveRawData} />
                        <AppButton look="outline" label={t('backup.restore')} onPress={restore.start} testID="restore-json" />
                    </>
                )}
            </BlankSlate>
            <RestorePrompts restore={restore} />
        </BareScreen>
    );
}
