import type { ComponentType } from 'react';

export interface AdSlotProps {
    onLoad(): void;
    onFail(): void;
}

/** A banner from an ad network. It takes no room until it has loaded. */
export type AdSlot = ComponentType<AdSlotProps>;
