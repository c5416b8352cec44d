import { useEffect } from 'react';

import { Tag } from '../../src/components/common';
import type { AdSlot } from '../../src/services/ads';
import type { Switches } from '../switches';

export function createAdStandIn({ ads }: Switches): AdSlot {
    return function PlaceholderAd({ onLoad, onFail }) {
        useEffect(() => (ads === 'fail' ? onFail() : onLoad()), [onLoad, onFail]);
        return <Tag label="Ad" />;
    };
}
