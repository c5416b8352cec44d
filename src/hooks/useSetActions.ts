import { router } from 'expo-router';

import { useAskToDelete } from './useAskToDelete';
import { useDetour } from './useDetour';
import { useWording } from './useWording';
import type { DateKey, PracticeSet } from '../domain/records';
import { selectHasRoomForSet } from '../state/sets/selectors';
import { deleteSet } from '../state/sets/thunks';

/** What a new set starts from: another set, a day's drills, or nothing. */
export type SetOrigin = { copy?: string; day?: DateKey };

export const openSetEditor = ({ id }: PracticeSet): void => router.navigate({ pathname: '/sets/edit', params: { id } });

export const openSetLog = ({ id }: PracticeSet): void => router.navigate({ pathname: '/sets/log', params: { id } });

/** Opens the editor on a new set, by way of the Paywall if the free plan is full. */
export function useStartSet(): (origin?: SetOrigin) => void {
    const withRoom = useDetour(selectHasRoomForSet, '/paywall');
    return (origin) => withRoom(() => router.navigate({ pathname: '/sets/edit', params: origin }));
}

export function useDeleteSet(): (set: PracticeSet) => Promise<boolean> {
    const { t } = useWording();
    const askToDelete = useAskToDelete();
    return ({ id, name }) =>
        askToDelete({ title: t('sets.deleteTitle', { name }), message: t('sets.deleteMessage') }, deleteSet(id));
}
