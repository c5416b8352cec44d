import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { showNotice } from '../../hooks/notices';
import { useAppSelector } from '../../hooks/store';
import { useCheckout } from '../../hooks/useCheckout';
import { usePlan } from '../../hooks/usePlan';
import { useWording } from '../../hooks/useWording';
import { selectAccount } from '../../state/account/selectors';
import { space, usePalette } from '../../styles';
import { AppButton, AppText, Icon, IconTile, ListRow, RowGroup } from '../common';
import { resultNotice } from '../premium';
import { SettingRow } from './SettingRow';

export function PlanSection(): ReactElement {
    const { t } = useWording();
    const palette = usePalette();
    const plan = usePlan();
    const account = useAppSelector(selectAccount);
    const { busyWith, restore } = useCheckout((result) => {
        const notice = resultNotice(result, t);
        if (notice) showNotice(notice);
    });

    return (
        <RowGroup testID="plan-section">
            <View style={styles.status}>
                {plan.isPremium && <IconTile icon="check-decagram" tint="amber" />}
                <View style={styles.words}>
                    <AppText variant="titleMedium" testID="plan-name">
                        {plan.name}
                    </AppText>
                    <AppText variant="bodySmall" tone="muted" testID="plan-detail">
                        {plan.detail}
                    </AppText>
                </View>
                {!plan.isPremium && (
                    <AppButton
                        look="amber"
                        label={t('premium.get')}
                        onPress={() => router.navigate('/paywall')}
                        testID="get-premium"
                    />
                )}
            </View>
            <ListRow
                title={t('premium.restore')}
                leading={<Icon name="receipt-text-check-outline" />}
                trailing={busyWith && <ActivityIndicator color={palette.primary} aria-hidden />}
                aria-busy={busyWith !== null}
                onPress={restore}
                testID="restore-purchases"
            />
            <ListRow
                title={t('premium.manage')}
                leading={<Icon name="store-cog-outline" />}
                trailing={<Icon name="open-in-new" size={20} />}
                onPress={plan.manage}
                testID="manage-subscription"
            />
            <SettingRow
                icon="account-circle-outline"
                title={t('account.title')}
                value={t(account ? 'account.signedIn' : 'account.signedOut')}
                chevron
                onPress={() => router.navigate('/account')}
                testID="open-account"
            />
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md, padding: 14 },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
