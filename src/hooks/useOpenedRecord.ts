import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { goBack } from './navigation';
import { useAppSelector } from './store';
import { useRecordActions } from './useRecordActions';
import { findHistoryRecord, type HistoryRecord } from '../domain/history';
import type { RecordKind } from '../domain/records';
import { selectMonths } from '../state/log/selectors';

export interface OpenedRecord {
    /** Undefined only if it was already gone when the screen opened. */
    record: HistoryRecord | undefined;
    remove(record: HistoryRecord): Promise<void>;
}

/** The record that fills a screen. Once it is deleted for good, here or in its editor, the screen closes. */
export function useOpenedRecord(kind: RecordKind, id: string): OpenedRecord {
    const actions = useRecordActions();
    const months = useAppSelector(selectMonths);
    const stored = useMemo(() => findHistoryRecord(months, kind, id), [id, kind, months]);
    const [lastSeen, setLastSeen] = useState(stored);
    const [isDeleting, setDeleting] = useState(false);
    if (stored && stored !== lastSeen) setLastSeen(stored);

    const isDeleted = lastSeen !== undefined && !stored && !isDeleting;
    useFocusEffect(
        useCallback(() => {
            if (isDeleted) goBack();
        }, [isDeleted])
    );

    return {
        record: lastSeen,
        async remove(record) {
            setDeleting(true);
            await actions.remove(record);
            setDeleting(false);
        },
    };
}
