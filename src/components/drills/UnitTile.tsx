import type { ReactElement } from 'react';

import type { DrillUnit } from '../../domain/records';
import { type IconName, IconTile } from '../common';

const UNIT_ICONS: Record<DrillUnit, IconName> = { reps: 'repeat', minutes: 'timer-outline', balls: 'baseball' };

/** `muted` is for a drill that is only suggested, or archived. */
export function UnitTile({ unit, muted }: { unit: DrillUnit; muted?: boolean }): ReactElement {
    return <IconTile icon={UNIT_ICONS[unit]} tint={muted ? 'neutral' : 'drill'} />;
}
