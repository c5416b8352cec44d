import { router, useNavigation } from 'expo-router';

import { showNotice } from './notices';
import { useAppDispatch } from './store';
import { useAskToDelete } from './useAskToDelete';
import { useWording } from './useWording';
import { type HistoryRecord, isWholeDayKind } from '../domain/history';
import type { DateKey, RecordKind } from '../domain/records';
import { deleteHistoryRecord } from '../state/history/thunks';
import { markRest } from '../state/practice/thunks';
import { dateChosen } from '../state/runtime/slice';

export interface RecordActions {
    add(kind: RecordKind, date: DateKey): void;
    edit(record: HistoryRecord): void;
    /** Asks first. Settles once the player has declined, or the delete has been saved or taken back. */
    remove(record: HistoryRecord): Promise<void>;
}

const EDITORS = { drill: '/drill-entry', journal: '/journal', game: '/game' } as const;

export const openRecord = ({ kind, id }: HistoryRecord): void => router.navigate({ pathname: '/record', params: { kind, id } });

export function useRecordActions(): RecordActions {
    const { t, date: wordDate } = useWording();
    const dispatch = useAppDispatch();
    const askToDelete = useAskToDelete();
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
        async remove(record) {
            const question = {
                title: t(`history.delete.${record.kind}.title`),
                message: t(`history.delete.${record.kind}.message`, { date: wordDate(record.date, 'withYear') }),
            };
            if (await askToDelete(question, deleteHistoryRecord(record))) showNotice({ text: t('history.deleted') });
        },
    };
}
