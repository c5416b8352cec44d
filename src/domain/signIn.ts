import type { Account } from './entitlement';

export const CODE_RULES = { digits: 6, validMinutes: 10, tries: 5, resendSeconds: 30 } as const;

/** A code that has been mailed. */
export interface Challenge {
    email: string;
    code: string;
    sentAt: number;
    triesLeft: number;
    isUsed: boolean;
}

export type CodeVerdict = 'accepted' | 'wrong' | 'expired' | 'locked';

const CODE_COUNT = 10 ** CODE_RULES.digits;
// Draws from here up would make the low codes slightly likelier.
const FAIR_DRAW_LIMIT = 2 ** 32 - (2 ** 32 % CODE_COUNT);

export function drawCode(randomUint32: () => number): string {
    const draw = randomUint32();
    return draw < FAIR_DRAW_LIMIT ? String(draw % CODE_COUNT).padStart(CODE_RULES.digits, '0') : drawCode(randomUint32);
}

/** A code expires with use as well as with age. */
export function hasExpired({ sentAt, isUsed }: Challenge, now: number): boolean {
    return isUsed || now - sentAt >= CODE_RULES.validMinutes * 60_000;
}

export function judgeCode(challenge: Challenge, code: string, now: number): CodeVerdict {
    if (challenge.triesLeft === 0) return 'locked';
    if (hasExpired(challenge, now)) return 'expired';
    if (code === challenge.code) return 'accepted';
    return challenge.triesLeft === 1 ? 'locked' : 'wrong';
}

export function secondsUntilResend({ sentAt }: Challenge, now: number): number {
    // The distance either way, so that a clock set back does not lengthen the wait.
    return Math.max(0, CODE_RULES.resendSeconds - Math.floor(Math.abs(now - sentAt) / 1000));
}

export function signedInAccount(previous: Account | null, email: string | null, newId: () => string): Account {
    return { appUserId: previous?.email === email ? previous.appUserId : newId(), email };
}
