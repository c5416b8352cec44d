import { z } from 'zod';

import { CODE_RULES } from './signIn';
import { foldText } from './typedText';

const LONGEST_ADDRESS = 254;

export const emailField = z.string().transform(foldText).pipe(z.string().max(LONGEST_ADDRESS)).pipe(z.email());

/** Reads a code as it is typed or pasted: full-width, or split by spaces or a hyphen. */
export const codeField = z
    .string()
    .transform((text) => foldText(text).replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d+$/).length(CODE_RULES.digits));
