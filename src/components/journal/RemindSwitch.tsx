import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { usePalette } from '../../styles';
import { Icon, RowGroup, SwitchRow } from '../common';

interface RemindSwitchProps {
    value: boolean;
    onChange(value: boolean): void;
}

/** Switched on, it takes the amber of the card that it will put on Today. */
export function RemindSwitch({ value, onChange }: RemindSwitchProps): ReactElement {
    const { t } = useWording();
    const { amber } = usePalette().tint;
    return (
        <RowGroup style={value && { backgroundColor: amber.fill, borderColor: amber.border }}>
            <SwitchRow
                title={t('journal.remindNext')}
                subtitle={t('journal.remindNextHint')}
                leading={<Icon name="crosshairs" color={amber.text} />}
                value={value}
                onChange={onChange}
                testID="journal-remind"
            />
        </RowGroup>
    );
}
