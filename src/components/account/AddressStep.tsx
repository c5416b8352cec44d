import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { CODE_RULES } from '../../domain/signIn';
import { emailField } from '../../domain/signInFields';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWording } from '../../hooks/useWording';
import { selectLastAddress } from '../../state/account/selectors';
import { sendCode } from '../../state/account/thunks';
import { AppButton, ProblemText, TextBox } from '../common';
import { AccountFacts } from './AccountFacts';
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
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'email' });

    return (
        <SignInPage
            heading={t('account.address.heading')}
            message={t('account.address.message', CODE_RULES)}
            footer={
                <AppButton label={t('account.address.send')} loading={formState.isSubmitting} onPress={submit} testID="send-code" />
            }
        >
            <TextBox
                ref={ref}
                label={t('account.address.label')}
                value={value}
                onChangeText={onChange}
                onSubmitEditing={submit}
                invalid={error !== undefined}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                testID="email-input"
            />
            {error && <ProblemText>{t(error.type === 'unsent' ? 'account.unsent' : 'account.address.invalid')}</ProblemText>}
            <AccountFacts />
        </SignInPage>
    );
}
