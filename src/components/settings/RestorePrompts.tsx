import type { ReactElement } from 'react';

import { BusyOverlay } from './BusyOverlay';
import { ReplaceDialog } from './ReplaceDialog';
import type { Restore } from '../../hooks/useRestore';

/** What a restore under way puts over the screen that started it. */
export function RestorePrompts({ restore: { busyLabel, offered, accept, decline } }: { restore: Restore }): ReactElement | null {
    if (busyLabel) return <BusyOverlay label={busyLabel} />;
    return offered && <ReplaceDialog backup={offered} onAccept={() => accept(offered)} onDecline={decline} />;
}
