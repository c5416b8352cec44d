import { type ReactElement, useState } from 'react';

import { AccountDetails } from './AccountDetails';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { DeviceSignIn } from './DeviceSignIn';
import { hasExpired } from '../../domain/signIn';
import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectAccount, selectChallenge } from '../../state/account/selectors';

function MailSignIn(): ReactElement {
    const challenge = useAppSelector(selectChallenge);
    const isCodeAwaited = useAppSelector((state) => challenge !== null && !hasExpired(challenge, state.runtime.now));
    // A player who left to fetch the code comes back to the step that asks for it.
    const [isEnteringCode, setEnteringCode] = useState(isCodeAwaited);
    if (isEnteringCode && challenge) return <CodeStep challenge={challenge} onChangeAddress={() => setEnteringCode(false)} />;
    return <AddressStep onSent={() => setEnteringCode(true)} />;
}

export function AccountScreen(): ReactElement {
    const { mail } = useServices();
    // Decided on opening: signing in or out closes the screen, and its form must outlast a save that fails.
    const [account] = useState(useAppSelector(selectAccount));
    if (account) return <AccountDetails account={account} />;
    return mail ? <MailSignIn /> : <DeviceSignIn />;
}
