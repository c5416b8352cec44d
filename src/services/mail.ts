import type { Language } from '../domain/records';

export interface SignInMail {
    to: string;
    code: string;
    language: Language;
}

export interface Mail {
    /** Rejects unless the mail was accepted for delivery. */
    sendSignInCode(mail: SignInMail): Promise<void>;
}
