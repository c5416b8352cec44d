import type { ReactElement } from 'react';

import { APPEARANCES, LANGUAGES } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { commit } from '../../state/log/thunks';
import { selectAppearance } from '../../state/preferences/selectors';
import { installationChanged, settingsChanged } from '../../state/preferences/slice';
import { Heading, RowGroup } from '../common';
import { ChoiceSetting } from './ChoiceSetting';

// Each in its own language, so that it can be found from the other.
const LANGUAGE_NAMES = { en: 'English', ja: '日本語' };

export function DisplaySection(): ReactElement {
    const { t, language } = useWording();
    const dispatch = useAppDispatch();
    const appearance = useAppSelector(selectAppearance);
    return (
        <>
            <Heading title={t('settings.display')} />
            <RowGroup>
                <ChoiceSetting
                    icon="translate"
                    title={t('settings.language')}
                    choices={LANGUAGES}
                    value={language}
                    labelOf={(choice) => LANGUAGE_NAMES[choice]}
                    onChange={(choice) => dispatch(commit(settingsChanged({ language: choice })))}
                    testID="language"
                />
                <ChoiceSetting
                    icon="theme-light-dark"
                    title={t('settings.appearance')}
                    choices={APPEARANCES}
                    value={appearance}
                    labelOf={(choice) => t(`settings.appearances.${choice}`)}
                    onChange={(choice) => dispatch(commit(installationChanged({ appearance: choice })))}
                    testID="appearance"
                />
            </RowGroup>
        </>
    );
}
