import type { ReactElement } from 'react';

import { goBack } from '../../hooks/navigation';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectAccount } from '../../state/account/selectors';
import { signInOnDevice } from '../../state/account/thunks';
import { AppButton } from '../common';
import { AccountFacts } from './AccountFacts';
import { SignInPage } from './SignInPage';

/** Where no mail service is configured. It asks for nothing and claims to verify nothing. */
export function DeviceSignIn(): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const isSigningIn = useAppSelector(selectAccount) !== null;

    async function signIn(): Promise<void> {
        if (await dispatch(signInOnDevice())) goBack();
    }

    return (
        <SignInPage
            heading={t('account.device.heading')}
            message={t('account.device.message')}
            footer={
                <AppButton label={t('account.device.continue')} disabled={isSigningIn} onPress={signIn} testID="device-sign-in" />
            }
        >
            <AccountFacts />
        </SignInPage>
    );
}
