import type { ReactElement } from 'react';

import type { HistoryRecord } from '../../domain/history';
import { useAppSelector } from '../../hooks/store';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useWording } from '../../hooks/useWording';
import { selectIsEditable } from '../../state/history/selectors';
import { AppButton, ButtonRow } from '../common';

interface RecordButtonsProps {
    record: HistoryRecord;
    onDelete(record: HistoryRecord): void;
}

export function RecordButtons({ record, onDelete }: RecordButtonsProps): ReactElement {
    const { t } = useWording();
    const { edit } = useRecordActions();
    const canEdit = useAppSelector((state) => selectIsEditable(state, record));
    return (
        <ButtonRow>
            <AppButton
                grow
                look="dangerText"
                icon="trash-can-outline"
                label={t('common.delete')}
                onPress={() => onDelete(record)}
                testID="delete-record"
            />
            {canEdit && (
                <AppButton grow icon="pencil-outline" label={t('common.edit')} onPress={() => edit(record)} testID="edit-record" />
            )}
        </ButtonRow>
    );
}
