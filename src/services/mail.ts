import type { Language } from '../domain/records';

export interface SignInMail {
    to: string;
    code: string;
    language: Language;
}

export interface Mail {
    sendSignInCode(mail: SignInMail): Promise<void>;
}
