import { router, useNavigation } from 'expo-router';

import { useAppDispatch } from './store';
import { useDeleteRecord } from './useDeleteRecord';
import { type HistoryRecord, isWholeDayKind } from '../domain/history';
import type { DateKey, RecordKind } from '../domain/records';
import { markRest } from '../state/practice/thunks';
import { dateChosen } from '../state/runtime/slice';

export interface RecordActions {
    add(kind: RecordKind, date: DateKey): void;
    edit(record: HistoryRecord): void;
    /** Asks first. Settles once the player has declined, or the delete has been saved or taken back. */
    remove(record: HistoryRecord): Promise<boolean>;
}

const EDITORS = { drill: '/drill-entry', journal: '/journal', game: '/game' } as const;

export const openRecord = ({ kind, id }: HistoryRecord): void => router.navigate({ pathname: '/record', params: { kind, id } });

export function useRecordActions(): RecordActions {
    const dispatch = useAppDispatch();
    const remove = useDeleteRecord();
    const navigation = useNavigation();

    function openCounter(date: DateKey): void {
        dispatch(dateChosen(date));
        // From a screen above the tabs, `navigate` would stack a second set of them.
        if (navigation.getState()?.type === 'stack') router.dismissTo('/');
        else router.navigate('/');
    }

    return {
        add(kind, date) {
            if (kind === 'swings') openCounter(date);
            else if (kind === 'rest') void dispatch(markRest(date, true));
            else router.navigate({ pathname: EDITORS[kind], params: { date } });
        },
        edit({ kind, id, date }) {
            if (isWholeDayKind(kind)) openCounter(date);
            else router.navigate({ pathname: EDITORS[kind], params: { id } });
        },
        remove,
    };
}
