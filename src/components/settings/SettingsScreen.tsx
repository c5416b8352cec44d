import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { AppText, BrandMark, Page, Panel, Panes } from '../common';
import { DisplaySection } from './DisplaySection';
import { PlanSection } from './PlanSection';
import { PracticeSection } from './PracticeSection';
import { PrivacySection } from './PrivacySection';
import { RecordsSection } from './RecordsSection';
import { ReminderSection } from './ReminderSection';

function Nameplate(): ReactElement {
    const { t } = useWording();
    const { device } = useServices();
    return (
        <Panel navy style={styles.nameplate}>
            <BrandMark size={44} />
            <View style={styles.words}>
                <AppText variant="titleMedium" tone="chalk">
                    {t('common.appName')}
                </AppText>
                <AppText variant="bodySmall" tone="dim" testID="app-version">
                    {t('settings.version', { version: device.appVersion })}
                </AppText>
            </View>
        </Panel>
    );
}

export function SettingsScreen(): ReactElement {
    const { t } = useWording();
    return (
        <Page isTab title={t('common.tabs.settings')} testID="settings">
            <Panes
                first={
                    <>
                        <PlanSection />
                        <PracticeSection />
                        <ReminderSection />
                    </>
                }
                second={
                    <>
                        <DisplaySection />
                        <RecordsSection />
                        <PrivacySection />
                        <Nameplate />
                    </>
                }
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    nameplate: { flexDirection: 'row', alignItems: 'center' },
    words: { flex: 1 },
});
