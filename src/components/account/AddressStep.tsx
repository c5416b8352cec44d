import type { ReactElement } from 'react';
import { z } from 'zod';

import { CODE_RULES } from '../../domain/signIn';
import { emailField } from '../../domain/signInFields';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWording } from '../../hooks/useWording';
import { selectLastAddress } from '../../state/account/selectors';
import { sendCode } from '../../state/account/thunks';
import { AppButton } from '../common';
import { AccountFacts } from './AccountFacts';
import { SignInField } from './SignInField';
import { SignInPage } from './SignInPage';

export function AddressStep({ onSent }: { onSent(): void }): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const { control, formState, setError, submit } = useSavingForm({
        schema: z.object({ email: emailField }),
        defaultValues: { email: useAppSelector(selectLastAddress) },
        async save({ email }): Promise<boolean> {
            const isSent = await dispatch(sendCode(email));
            if (!isSent) setError('email', { type: 'unsent' });
            return isSent;
        },
        onSaved: onSent,
    });

    return (
        <SignInPage
            heading={t('account.address.heading')}
            message={t('account.address.message', CODE_RULES)}
            footer={
                <AppButton label={t('account.address.send')} loading={formState.isSubmitting} onPress={submit} testID="send-code" />
            }
        >
            <SignInField
                control={control}
                name="email"
                label={t('account.address.label')}
                onSubmitEditing={submit}
                explain={(errorType) => t(errorType === 'unsent' ? 'account.unsent' : 'account.address.invalid')}
                inputMode="email"
                autoComplete="email"
                enterKeyHint="send"
                testID="email-input"
            />
            <AccountFacts />
        </SignInPage>
    );
}
