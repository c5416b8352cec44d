import type { ReactElement, ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { AppText, Heading, Page } from '../common';

interface SignInPageProps {
    heading: string;
    message: string;
    /** The step's one button. */
    footer: ReactNode;
    children: ReactNode;
}

export function SignInPage({ heading, message, footer, children }: SignInPageProps): ReactElement {
    const { t } = useWording();
    return (
        <Page title={t('account.title')} footer={footer} testID="sign-in">
            <Heading title={heading} />
            <AppText>{message}</AppText>
            {children}
        </Page>
    );
}
