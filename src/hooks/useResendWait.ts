import { useEffect, useState } from 'react';

import { type Challenge, secondsUntilResend } from '../domain/signIn';

/** Seconds until another code may be sent, counting down. */
export function useResendWait(challenge: Challenge): number {
    const [now, setNow] = useState(Date.now);
    const seconds = secondsUntilResend(challenge, Math.max(now, challenge.sentAt));
    const isWaiting = seconds > 0;

    useEffect(() => {
        if (!isWaiting) return;
        const timer = setInterval(() => setNow(Date.now()), 1000);
        return () => clearInterval(timer);
    }, [isWaiting]);

    return seconds;
}
