import type { ReactElement } from 'react';

import { Page } from '../../src/components/common';
import { useWording } from '../../src/hooks/useWording';

export default function Tab(): ReactElement {
    return (
        <Page isTab title={useWording().t('common.tabs.games')}>
            {null}
        </Page>
    );
}
