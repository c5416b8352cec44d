import { use } from 'react';
import { I18nContext } from 'react-i18next';

import type { Language } from '../domain/records';
import { type Wording, wordingFor } from '../i18n/wording';

/** Each language has its own i18next instance, so the context changes with the language and nothing need subscribe. */
export const useWording = (): Wording => wordingFor(use(I18nContext).i18n.language as Language);
