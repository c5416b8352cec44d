import type { ReactElement } from 'react';

import { EXPORT_DUE_DAYS } from '../../domain/backup/summary';
import { useAppSelector } from '../../hooks/store';
import { useExport } from '../../hooks/useExport';
import { useRestore } from '../../hooks/useRestore';
import { useWording } from '../../hooks/useWording';
import { selectIsExportDue, selectLastExportOn } from '../../state/backup/selectors';
import { AppText, Heading, Icon, ListRow, RowGroup } from '../common';
import { Advice } from './Advice';
import { RestorePrompts } from './RestorePrompts';

export function RecordsSection(): ReactElement {
    const { t, date } = useWording();
    const lastExportOn = useAppSelector(selectLastExportOn);
    const isExportDue = useAppSelector(selectIsExportDue);
    const exporting = useExport();
    const restore = useRestore();
    const lastExport = lastExportOn ? t('backup.lastExport', { date: date(lastExportOn, 'withYear') }) : t('backup.neverExported');

    return (
        <>
            <Heading title={t('settings.records')} />
            <RowGroup>
                <ListRow
                    leading={<Icon name="export-variant" />}
                    title={t('backup.export')}
                    subtitle={exporting.busyLabel ?? lastExport}
                    onPress={exporting.start}
                    testID="export-json"
                />
                <ListRow
                    leading={<Icon name="backup-restore" />}
                    title={t('backup.restore')}
                    subtitle={t('backup.restoreHint')}
                    onPress={restore.start}
                    testID="restore-json"
                />
            </RowGroup>
            {isExportDue && (
                <Advice
                    icon="content-save-alert-outline"
                    text={t('backup.exportDue', { days: EXPORT_DUE_DAYS })}
                    testID="export-due"
                />
            )}
            <AppText variant="bodySmall" tone="muted">
                {t('backup.deviceOnly')}
            </AppText>
            <RestorePrompts restore={restore} />
        </>
    );
}
