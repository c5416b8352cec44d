import type { ReactElement } from 'react';

import { RecordButtons } from './RecordButtons';
import { RecordDetail } from './RecordDetail';
import { isRecordKind, keyOfRecord } from '../../domain/history';
import type { RecordKind } from '../../domain/records';
import { useRouteParams } from '../../hooks/navigation';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { useWording } from '../../hooks/useWording';
import { MissingRecord, Page } from '../common';

function RecordPage({ kind, id }: { kind: RecordKind; id: string }): ReactElement {
    const title = useWording().t(`history.kind.${kind}`);
    const { record, remove } = useOpenedRecord(kind, id);
    if (!record) return <MissingRecord title={title} />;
    return (
        <Page title={title} footer={<RecordButtons record={record} onDelete={remove} />}>
            <RecordDetail record={record} />
        </Page>
    );
}

export function RecordScreen(): ReactElement {
    const { t } = useWording();
    const { kind, id } = useRouteParams();
    if (!isRecordKind(kind) || typeof id !== 'string') return <MissingRecord title={t('common.tabs.history')} />;
    return <RecordPage key={keyOfRecord({ kind, id })} kind={kind} id={id} />;
}
