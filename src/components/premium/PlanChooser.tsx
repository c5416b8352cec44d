import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Checkout } from '../../hooks/useCheckout';
import { useProducts } from '../../hooks/useProducts';
import { useWording } from '../../hooks/useWording';
import { space, themedStyles, usePalette } from '../../styles';
import { AppButton, AppText, BlankSlate, Panel, RadioRow, RowGroup } from '../common';

export function PlanChooser({ checkout: { busyWith, purchase } }: { checkout: Checkout }): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const palette = usePalette();
    const { products, retry } = useProducts();
    const [chosenId, setChosenId] = useState<string>();

    if (products === 'loading') {
        return (
            <Panel style={styles.waiting} testID="prices-loading">
                <ActivityIndicator color={palette.primary} aria-hidden />
                <AppText tone="muted">{t('premium.prices.loading')}</AppText>
            </Panel>
        );
    }
    if (products === 'failed') {
        return (
            <BlankSlate icon="store-off-outline" title={t('premium.prices.failed')} message={t('premium.prices.advice')}>
                <AppButton label={t('common.tryAgain')} onPress={retry} testID="prices-retry" />
            </BlankSlate>
        );
    }

    const chosen = products.find(({ id }) => id === chosenId) ?? products[0];
    return (
        <>
            <View role="radiogroup" aria-label={t('premium.choosePlan')} style={styles.plans}>
                {products.map(({ id, period, price }) => (
                    <RowGroup key={id} style={id === chosen?.id && styles.chosen}>
                        <RadioRow
                            title={t(`premium.period.${period}`)}
                            selected={id === chosen?.id}
                            trailing={
                                <AppText variant="titleMedium" style={styles.price}>
                                    {t(`premium.price.${period}`, { price })}
                                </AppText>
                            }
                            onPress={() => setChosenId(id)}
                            testID={`plan-${period}`}
                        />
                    </RowGroup>
                ))}
            </View>
            <AppButton
                look="amber"
                label={t('premium.subscribe')}
                loading={busyWith === 'purchase'}
                disabled={busyWith !== null}
                onPress={() => chosen && purchase(chosen.id)}
                testID="subscribe"
            />
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    // As tall as the plans and the button that replace it.
    waiting: { minHeight: 204, alignItems: 'center', justifyContent: 'center' },
    plans: { gap: space.md },
    chosen: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
    price: { maxWidth: '55%', textAlign: 'right', paddingVertical: 11 },
}));
