import type { Mail } from '../../src/services/mail';

export function createMailStandIn(print: (line: string) => void): Mail {
    return { sendSignInCode: async ({ to, code }) => print(`[mail] Sign-in code for ${to}: ${code}`) };
}
