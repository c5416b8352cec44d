import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { commit } from '../../state/log/thunks';
import { selectSettings } from '../../state/preferences/selectors';
import { settingsChanged } from '../../state/preferences/slice';
import { AppText, Heading, Icon, ListRow, RowGroup, SwitchRow } from '../common';

const SWITCHES = [
    { setting: 'analyticsOn', icon: 'chart-line', testID: 'analytics-switch' },
    { setting: 'crashOn', icon: 'bug-outline', testID: 'crash-switch' },
] as const;

const PAGES = [
    { page: 'privacy', icon: 'shield-lock-outline' },
    { page: 'terms', icon: 'file-document-outline' },
] as const;

export function PrivacySection(): ReactElement {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const settings = useAppSelector(selectSettings);
    return (
        <>
            <Heading title={t('premium.privacy.title')} />
            <RowGroup>
                {SWITCHES.map(({ setting, icon, testID }) => (
                    <SwitchRow
                        key={setting}
                        title={t(`premium.privacy.${setting}`)}
                        leading={<Icon name={icon} />}
                        value={settings[setting]}
                        onChange={(isOn) => dispatch(commit(settingsChanged({ [setting]: isOn })))}
                        testID={testID}
                    />
                ))}
                {PAGES.map(({ page, icon }) => (
                    <ListRow
                        key={page}
                        title={t(`legal.${page}.title`)}
                        leading={<Icon name={icon} />}
                        chevron
                        onPress={() => router.navigate(`/${page}`)}
                        testID={`open-${page}`}
                    />
                ))}
            </RowGroup>
            <AppText variant="bodySmall" tone="muted">
                {t('premium.privacy.promise')}
            </AppText>
        </>
    );
}
