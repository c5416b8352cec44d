import { useRouteParams } from './navigation';
import { useOpeningValue } from './useOpeningValue';
import { useWording } from './useWording';
import { isDateKey } from '../domain/dates';
import type { PracticeSet } from '../domain/records';
import { draftOfSet, type SetDraft } from '../domain/setForms';
import { itemsOfDay, nameOfCopy } from '../domain/sets';
import { selectDrillsById } from '../state/drills/selectors';
import { selectDay } from '../state/log/selectors';
import { selectSet } from '../state/sets/selectors';

export interface SetEditRoute {
    draft: SetDraft;
    /** Absent for a new set. */
    edited?: PracticeSet;
}

/** The set of `?id=`, else a new one from `?copy=`, from `?day=` or from nothing. Null if the set it names is gone. */
export function useSetEditRoute(): SetEditRoute | null {
    const { t } = useWording();
    const { id, copy, day } = useRouteParams();
    return useOpeningValue((state) => {
        const drills = selectDrillsById(state);
        if (id === undefined && copy === undefined) {
            return { draft: draftOfSet({ name: '', items: isDateKey(day) ? itemsOfDay(selectDay(state, day)) : [] }, drills) };
        }
        const set = selectSet(state, id ?? copy);
        if (!set) return null;
        if (id !== undefined) return { draft: draftOfSet(set, drills), edited: set };
        return { draft: draftOfSet({ ...set, name: nameOfCopy(set.name, t('sets.editor.copySuffix')) }, drills) };
    });
}
