import { useAppDispatch } from './store';
import { type Question, useAsk } from './useAsk';
import { useWording } from './useWording';
import type { SavingThunk } from '../state/types';

/** Resolves true once the player has agreed and the delete is on disk. */
export function useAskToDelete(): (question: Pick<Question, 'title' | 'message'>, deletion: SavingThunk) => Promise<boolean> {
    const { t } = useWording();
    const ask = useAsk();
    const dispatch = useAppDispatch();
    return async (question, deletion) =>
        (await ask({ ...question, acceptLabel: t('common.delete'), destructive: true })) && dispatch(deletion);
}
