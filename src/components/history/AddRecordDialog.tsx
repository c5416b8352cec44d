import type { ReactElement } from 'react';

import { type DateKey, RECORD_KINDS, type RecordKind } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useWording } from '../../hooks/useWording';
import { selectIsRest } from '../../state/log/selectors';
import { AppDialog, IconTile, KIND_ICONS, ListRow, RowGroup } from '../common';

interface AddRecordDialogProps {
    date: DateKey;
    onClose(): void;
}

export function AddRecordDialog({ date, onClose }: AddRecordDialogProps): ReactElement {
    const { t, date: wordDate } = useWording();
    const { add } = useRecordActions();
    const isRest = useAppSelector((state) => selectIsRest(state, date));

    const choose = (kind: RecordKind): void => {
        onClose();
        add(kind, date);
    };

    return (
        <AppDialog title={t('history.day.addTo', { date: wordDate(date, 'medium') })} onDismiss={onClose}>
            <RowGroup>
                {RECORD_KINDS.map((kind) => (
                    <ListRow
                        key={kind}
                        title={t(`history.kind.${kind}`)}
                        leading={<IconTile icon={KIND_ICONS[kind]} tint={kind} />}
                        testID={`add-record-${kind}`}
                        {...(kind === 'rest' && isRest
                            ? { subtitle: t('history.day.alreadyRest') }
                            : { chevron: true, onPress: () => choose(kind) })}
                    />
                ))}
            </RowGroup>
        </AppDialog>
    );
}
