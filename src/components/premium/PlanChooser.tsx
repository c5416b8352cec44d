import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Checkout } from '../../hooks/useCheckout';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useProducts } from '../../hooks/useProducts';
import { useWording } from '../../hooks/useWording';
import { space, themedStyles, usePalette } from '../../styles';
import { AppButton, AppText, BlankSlate, type ListRowProps, Panel, RadioRow, RowGroup } from '../common';

export function PlanChooser({ checkout: { busyWith, purchase } }: { checkout: Checkout }): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const palette = usePalette();
    const { isCramped } = useFormFactor();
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
    const rowWords = (period: string, price: string): Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> =>
        isCramped
            ? { title: price, subtitle: period }
            : {
                  title: period,
                  trailing: (
                      <AppText variant="titleMedium" style={styles.price}>
                          {price}
                      </AppText>
                  ),
              };
    return (
        <>
            <View role="radiogroup" aria-label={t('premium.choosePlan')} style={styles.plans}>
                {products.map(({ id, period, price }) => (
                    <RowGroup key={id} style={id === chosen?.id && styles.chosen}>
                        <RadioRow
                            {...rowWords(t(`premium.period.${period}`), t(`premium.price.${period}`, { price }))}
                            selected={id === chosen?.id}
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
