import type { TFunction } from 'i18next';

import type { Notice } from '../../hooks/notices';
import type { CheckoutResult } from '../../hooks/useCheckout';

/** What to tell the player. One who cancelled needs no telling. */
export function resultNotice(result: CheckoutResult, t: TFunction): Notice | null {
    if (result === 'cancelled') return null;
    if (result === 'success' || result === 'restored') return { kind: 'success', text: t(`premium.result.${result}`) };
    return {
        kind: result === 'unreachable' || result === 'refused' ? 'error' : 'info',
        text: t(`premium.result.${result}.text`),
        detail: t(`premium.result.${result}.detail`),
    };
}
