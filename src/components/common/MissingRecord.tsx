import type { ReactElement } from 'react';

import { AppButton } from './AppButton';
import { BlankSlate } from './BlankSlate';
import { Page } from './Page';
import { goBack } from '../../hooks/navigation';
import { useWording } from '../../hooks/useWording';

/** The whole screen, for a link to a record that is gone. */
export function MissingRecord({ title }: { title: string }): ReactElement {
    const { t } = useWording();
    return (
        <Page title={title}>
            <BlankSlate
                icon="file-question-outline"
                title={t('common.missingRecord.title')}
                message={t('common.missingRecord.message')}
            >
                <AppButton label={t('common.back')} onPress={goBack} />
            </BlankSlate>
        </Page>
    );
}
