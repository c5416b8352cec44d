import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectStoredAccount } from '../../state/account/selectors';
import { IconTile, ListRow, RowGroup } from '../common';
import { LeaveButton } from './LeaveButton';

const FACTS = [
    { name: 'records', icon: 'cellphone-lock' },
    { name: 'newPhone', icon: 'storefront-outline' },
] as const;

/** What to know before signing in. A signed-out account can be deleted here, without signing in to it again. */
export function AccountFacts(): ReactElement {
    const { t } = useWording();
    const isSignedOut = useAppSelector((state) => selectStoredAccount(state)?.isSignedOut);
    return (
        <>
            <RowGroup>
                {FACTS.map(({ name, icon }) => (
                    <ListRow
                        key={name}
                        title={t(`account.fact.${name}.title`)}
                        subtitle={t(`account.fact.${name}.detail`)}
                        leading={<IconTile icon={icon} />}
                    />
                ))}
            </RowGroup>
            {isSignedOut && <LeaveButton way="delete" />}
        </>
    );
}
