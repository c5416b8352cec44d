import type { ReactElement } from 'react';

import { goBack } from '../../hooks/navigation';
import { showNotice } from '../../hooks/notices';
import { useAppDispatch } from '../../hooks/store';
import { useAsk } from '../../hooks/useAsk';
import { useWording } from '../../hooks/useWording';
import { deleteAccount, signOut } from '../../state/account/thunks';
import { AppButton } from '../common';

const WAYS = {
    signOut: { change: signOut, look: 'outline', testID: 'sign-out' },
    delete: { change: deleteAccount, look: 'dangerText', testID: 'delete-account' },
} as const;

/** Signs out or deletes the account, after saying what that leaves untouched. */
export function LeaveButton({ way }: { way: keyof typeof WAYS }): ReactElement {
    const { t } = useWording();
    const ask = useAsk();
    const dispatch = useAppDispatch();
    const { change, look, testID } = WAYS[way];

    async function leave(): Promise<void> {
        const isSure = await ask({
            title: t(`account.${way}.question`),
            message: t('account.untouched'),
            acceptLabel: t(`account.${way}.accept`),
            destructive: way === 'delete',
        });
        if (!isSure || !(await dispatch(change()))) return;
        showNotice({ text: t(`account.${way}.done`) });
        goBack();
    }

    return <AppButton look={look} label={t(`account.${way}.label`)} onPress={leave} testID={testID} />;
}
