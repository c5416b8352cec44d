import { createInstance, type i18n } from 'i18next';

import * as areas from './strings';
import type { Language } from '../domain/records';

type Strings = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: Strings };
    }
}

const resourcesIn = (language: Language): { translation: object } => ({
    translation: Object.fromEntries(Object.entries(areas).map(([area, strings]) => [area, strings[language]])),
});

export function createTranslator(language: Language): i18n {
    const instance = createInstance();
    void instance.init({
        lng: language,
        resources: { [language]: resourcesIn(language) },
        initAsync: false,
        // React Native draws text, not markup. The report escapes for itself.
        interpolation: { escapeValue: false },
    });
    return instance;
}
