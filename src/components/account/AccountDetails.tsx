import type { ReactElement } from 'react';

import type { Account } from '../../domain/entitlement';
import { useWording } from '../../hooks/useWording';
import { AppText, IconTile, ListRow, Page, RowGroup } from '../common';
import { LeaveButton } from './LeaveButton';

export function AccountDetails({ account: { appUserId, email } }: { account: Account }): ReactElement {
    const { t } = useWording();
    return (
        <Page title={t('account.title')} testID="account">
            <RowGroup>
                <ListRow
                    title={email ?? t('account.deviceOnly')}
                    subtitle={t(email ? 'account.verified' : 'account.noDetails')}
                    leading={email ? <IconTile icon="email-check-outline" tint="success" /> : <IconTile icon="cellphone" />}
                />
                <ListRow title={t('account.id')} subtitle={appUserId} leading={<IconTile icon="identifier" />} />
            </RowGroup>
            <AppText variant="bodySmall" tone="muted">
                {t('account.leaving')}
            </AppText>
            <LeaveButton way="signOut" />
            <LeaveButton way="delete" />
        </Page>
    );
}
