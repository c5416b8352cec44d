import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Backup } from '../../domain/backup/read';
import { COUNTED_KINDS, countRecords } from '../../domain/backup/summary';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectLog } from '../../state/log/selectors';
import { selectIsLogOpen } from '../../state/runtime/selectors';
import { CONTROL_TEXT_SCALE, space, themedStyles } from '../../styles';
import { AppButton, AppDialog, AppText, Figure } from '../common';

interface ReplaceDialogProps {
    backup: Backup;
    onAccept(): void;
    onDecline(): void;
}

export function ReplaceDialog({ backup, onAccept, onDecline }: ReplaceDialogProps): ReactElement {
    const { t, date, number } = useWording();
    const styles = useStyles();
    const log = useAppSelector(selectLog);
    // A log that would not open cannot be counted.
    const onDevice = useAppSelector(selectIsLogOpen) ? countRecords(log) : null;
    const inFile = countRecords(backup.log);
    const rows = COUNTED_KINDS.map((kind) => ({
        kind,
        label: t(`backup.replace.kind.${kind}`),
        device: onDevice ? number(onDevice[kind]) : '—',
        file: number(inFile[kind]),
        isFewer: onDevice !== null && inFile[kind] < onDevice[kind],
    }));

    return (
        <AppDialog
            title={t('backup.replace.title')}
            onDismiss={onDecline}
            testID="replace-prompt"
            dismissTestID="confirm-decline"
            action={<AppButton grow look="danger" label={t('backup.replace.accept')} onPress={onAccept} testID="confirm-accept" />}
        >
            <AppText tone="muted">{t('backup.replace.message', { date: date(backup.exportedOn, 'withYear') })}</AppText>
            {rows.some(({ isFewer }) => isFewer) && (
                <AppText variant="labelMedium" tone="danger">
                    {t('backup.replace.fewer')}
                </AppText>
            )}
            <View>
                <View aria-hidden style={styles.row}>
                    <View style={styles.label} />
                    {(['device', 'file'] as const).map((column) => (
                        <AppText
                            key={column}
                            variant="labelSmall"
                            tone="muted"
                            maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                            style={styles.count}
                        >
                            {t(`backup.replace.${column}`)}
                        </AppText>
                    ))}
                </View>
                {rows.map(({ kind, label, device, file, isFewer }) => (
                    <View
                        key={kind}
                        accessible
                        role="group"
                        aria-label={t('backup.replace.spokenRow', { label, device, file })}
                        style={styles.row}
                    >
                        <AppText variant="bodySmall" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.label}>
                            {label}
                        </AppText>
                        <Figure size={19} tone="muted" style={styles.count} testID={`device-count-${kind}`}>
                            {device}
                        </Figure>
                        <Figure size={19} tone={isFewer ? 'danger' : 'text'} style={styles.count} testID={`file-count-${kind}`}>
                            {file}
                        </Figure>
                    </View>
                ))}
            </View>
        </AppDialog>
    );
}

const useStyles = themedStyles((palette) => ({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, borderBottomWidth: 1, borderColor: palette.line },
    label: { flex: 1 },
    count: { minWidth: '31%', textAlign: 'right' },
}));
