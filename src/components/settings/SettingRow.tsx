import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, type IconName, ListRow } from '../common';

interface SettingRowProps {
    icon: IconName;
    title: string;
    value?: string;
    chevron?: boolean;
    onPress(): void;
    testID: string;
}

export function SettingRow({ icon, value, ...row }: SettingRowProps): ReactElement {
    const trailing = value ? (
        <AppText variant="bodySmall" tone="muted" style={styles.value} testID={`${row.testID}-value`}>
            {value}
        </AppText>
    ) : null;
    return <ListRow {...row} leading={<Icon name={icon} />} trailing={trailing} />;
}

const styles = StyleSheet.create({
    value: { maxWidth: '34%', textAlign: 'right' },
});
