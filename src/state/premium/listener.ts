import { commit } from '../log/thunks';
import { installationChanged } from '../preferences/slice';
import { appResumed } from '../runtime/slice';
import type { StartListening } from '../types';

export function watchEntitlement(startListening: StartListening): void {
    startListening({
        actionCreator: appResumed,
        async effect(_action, { dispatch, getState, extra }) {
            const entitlement = await extra.services.billing.getEntitlement().catch(() => null);
            if (entitlement && entitlement.expiresAt !== getState().log.installation.entitlement.expiresAt)
                await dispatch(commit(installationChanged({ entitlement })));
        },
    });
}
