import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useAppSelector } from './store';
import { selectHasRoomForSet } from '../state/sets/selectors';

/** Whether the editor may open. A link to a new set that the free plan has no room for leads on to the Paywall, once. */
export function useSetAdmission(isNew: boolean): boolean {
    const hasRoom = useAppSelector(selectHasRoomForSet);
    // Once admitted, the form stays: its own save may be what fills the plan.
    const [isAdmitted, setAdmitted] = useState(hasRoom || !isNew);
    if (hasRoom && !isAdmitted) setAdmitted(true);

    const owesOffer = useRef(!isAdmitted);
    useFocusEffect(
        useCallback(() => {
            if (owesOffer.current) router.navigate('/paywall');
            owesOffer.current = false;
        }, [])
    );
    return isAdmitted;
}
