import { showNotice } from './notices';
import { useAskToDelete } from './useAskToDelete';
import { useWording } from './useWording';
import { deleteHistoryRecord, type RecordToDelete } from '../state/history/thunks';

/** Resolves true once the player has agreed and the delete is on disk. */
export function useDeleteRecord(): (record: RecordToDelete) => Promise<boolean> {
    const { t, date } = useWording();
    const askToDelete = useAskToDelete();
    return async (record) => {
        const title = t(`history.delete.${record.kind}.title`);
        const message = t(`history.delete.${record.kind}.message`, { date: date(record.date, 'withYear') });
        const isDeleted = await askToDelete({ title, message }, deleteHistoryRecord(record));
        if (isDeleted) showNotice({ text: t('history.deleted') });
        return isDeleted;
    };
}
