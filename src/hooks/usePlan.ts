import { showNotice } from './notices';
import { useAppSelector } from './store';
import { useServices } from './useServices';
import { useWording } from './useWording';
import { toDateKey } from '../domain/dates';
import { selectAwaitedPurchase, selectEntitlement, selectIsPremium } from '../state/premium/selectors';

export interface Plan {
    isPremium: boolean;
    name: string;
    detail: string;
    /** Opens the store's subscription page. */
    manage(): Promise<void>;
}

export function usePlan(): Plan {
    const { t, date } = useWording();
    const { billing } = useServices();
    const isPremium = useAppSelector(selectIsPremium);
    const { expiresAt, isLease, productId } = useAppSelector(selectEntitlement);
    const awaited = useAppSelector(selectAwaitedPurchase);

    function describe(): string {
        if (!isPremium && awaited) return t(`premium.result.${awaited}.detail`);
        if (!isPremium) return t(productId ? 'premium.plan.ended' : 'premium.plan.freeDetail');
        if (expiresAt === null || isLease) return t('premium.plan.active');
        return t('premium.plan.until', { date: date(toDateKey(Date.parse(expiresAt)), 'withYear') });
    }

    function explainFailure(): void {
        showNotice({ kind: 'error', text: t('premium.manageFailed.text'), detail: t('premium.manageFailed.detail') });
    }

    return {
        isPremium,
        name: t(isPremium ? 'premium.title' : 'premium.plan.free'),
        detail: describe(),
        manage: () => billing.manage().catch(explainFailure),
    };
}
