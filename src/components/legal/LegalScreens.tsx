import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { space } from '../../styles';
import { AppText, Heading, Page, Panel } from '../common';

function LegalPage({ page }: { page: 'terms' | 'privacy' }): ReactElement {
    const { t } = useWording();
    const clauses = Object.values(t(`legal.${page}.clauses`, { returnObjects: true }));
    return (
        <Page title={t(`legal.${page}.title`)} testID={page}>
            <Panel navy>
                <AppText variant="titleSmall" tone="chalk">
                    {t(`legal.${page}.summary`)}
                </AppText>
            </Panel>
            <Panel style={styles.clauses}>
                {clauses.map(({ heading, text }) => (
                    <View key={heading}>
                        <Heading title={heading} />
                        <AppText selectable>{text}</AppText>
                    </View>
                ))}
            </Panel>
        </Page>
    );
}

export const TermsScreen = (): ReactElement => <LegalPage page="terms" />;

export const PrivacyScreen = (): ReactElement => <LegalPage page="privacy" />;

const styles = StyleSheet.create({
    clauses: { gap: space.lg },
});
