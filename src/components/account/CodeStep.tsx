import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { type Challenge, CODE_RULES } from '../../domain/signIn';
import { codeField } from '../../domain/signInFields';
import { goBack } from '../../hooks/navigation';
import { showNotice } from '../../hooks/notices';
import { useAppDispatch } from '../../hooks/store';
import { useResendWait } from '../../hooks/useResendWait';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWording } from '../../hooks/useWording';
import { sendCode, signInWithCode } from '../../state/account/thunks';
import { AppButton } from '../common';
import { SignInField } from './SignInField';
import { SignInPage } from './SignInPage';

interface CodeStepProps {
    challenge: Challenge;
    onChangeAddress(): void;
}

const REFUSALS = ['wrong', 'expired', 'locked'] as const;

export function CodeStep({ challenge, onChangeAddress }: CodeStepProps): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const seconds = useResendWait(challenge);
    const [isResending, setResending] = useState(false);
    const { control, reset, setError, submit } = useSavingForm({
        schema: z.object({ code: codeField }),
        defaultValues: { code: '' },
        async save({ code }): Promise<boolean> {
            const verdict = await dispatch(signInWithCode(code));
            if (verdict !== 'accepted' && verdict !== 'unsaved') setError('code', { type: verdict });
            return verdict === 'accepted';
        },
        onSaved: goBack,
    });
    const { email, triesLeft } = challenge;

    function explain(errorType: string): string {
        const problem = REFUSALS.find((refusal) => refusal === errorType) ?? 'malformed';
        return t(`account.code.problem.${problem}`, { ...CODE_RULES, triesLeft });
    }

    async function resend(): Promise<void> {
        setResending(true);
        const isSent = await dispatch(sendCode(email));
        setResending(false);
        if (isSent) reset();
        showNotice(isSent ? { text: t('account.code.resent') } : { kind: 'error', text: t('account.unsent') });
    }

    return (
        <SignInPage
            heading={t('account.code.heading')}
            message={t('account.code.message', { ...CODE_RULES, email })}
            footer={<AppButton label={t('account.code.signIn')} onPress={submit} testID="verify-code" />}
        >
            <SignInField
                control={control}
                name="code"
                autoFocus
                label={t('account.code.label', CODE_RULES)}
                onSubmitEditing={submit}
                explain={explain}
                inputMode="numeric"
                autoComplete="one-time-code"
                testID="code-input"
            />
            <AppButton
                look="outline"
                label={seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
                disabled={seconds > 0 || isResending}
                loading={isResending}
                onPress={resend}
                testID="resend-code"
            />
            <AppButton look="text" label={t('account.code.changeAddress')} onPress={onChangeAddress} testID="change-address" />
        </SignInPage>
    );
}
