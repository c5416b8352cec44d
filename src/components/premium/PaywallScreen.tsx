import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../../hooks/navigation';
import { showNotice } from '../../hooks/notices';
import { type CheckoutResult, useCheckout } from '../../hooks/useCheckout';
import { usePlan } from '../../hooks/usePlan';
import { useWording } from '../../hooks/useWording';
import { board, size, space, themedStyles } from '../../styles';
import { AppButton, AppText, BlankSlate, IconAction } from '../common';
import { Benefits } from './Benefits';
import { PlanChooser } from './PlanChooser';
import { resultNotice } from './resultNotice';
import { StoreMessage } from './StoreMessage';

export function PaywallScreen(): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const plan = usePlan();
    const [result, setResult] = useState<CheckoutResult | null>(null);
    const checkout = useCheckout(setResult);
    const isAnswered = result !== null && !checkout.busyWith;
    const notice = isAnswered && !plan.isPremium && resultNotice(result, t);

    // It follows the plan rather than the result, because a pending purchase may be approved while this screen waits.
    const isDone = useIsFocused() && isAnswered && plan.isPremium;
    const leave = useEffectEvent(() => {
        showNotice({ isNews: true, text: t(result === 'restored' ? 'premium.result.restored' : 'premium.result.success') });
        goBack();
    });
    useEffect(() => {
        if (isDone) leave();
    }, [isDone]);

    return (
        <View style={styles.screen} testID="paywall">
            <View style={[styles.bar, { paddingTop: insets.top + space.sm }]}>
                <IconAction icon="close" tone="chalk" label={t('common.close')} onPress={goBack} testID="paywall-close" />
                <AppButton
                    look="onNavy"
                    label={t('premium.restoreShort')}
                    loading={checkout.busyWith === 'restore'}
                    onPress={checkout.restore}
                    testID="paywall-restore"
                />
            </View>
            <ScrollView tabIndex={0} bounces={false} contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
                <Benefits />
                <View style={styles.offer}>
                    {plan.isPremium ? (
                        <BlankSlate icon="check-decagram" title={t('premium.subscribed')} message={plan.detail} testID="subscribed">
                            <AppButton look="tonal" label={t('premium.manage')} onPress={plan.manage} />
                        </BlankSlate>
                    ) : (
                        <PlanChooser checkout={checkout} />
                    )}
                    <AppText variant="bodySmall" tone="muted" centered>
                        {t('premium.renewal')}
                    </AppText>
                    <View style={styles.links}>
                        <AppButton
                            look="text"
                            label={t('legal.terms.link')}
                            onPress={() => router.navigate('/terms')}
                            testID="paywall-terms"
                        />
                        <AppButton
                            look="text"
                            label={t('legal.privacy.link')}
                            onPress={() => router.navigate('/privacy')}
                            testID="paywall-privacy"
                        />
                    </View>
                </View>
            </ScrollView>
            {notice && <StoreMessage {...notice} />}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    screen: { flex: 1, backgroundColor: palette.page },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        padding: space.sm,
        backgroundColor: board.navy,
    },
    content: { flexGrow: 1 },
    offer: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center', padding: space.lg, gap: space.md },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg, marginTop: -space.sm },
}));
