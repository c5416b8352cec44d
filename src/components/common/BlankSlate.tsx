import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { space, themedStyles, usePalette } from '../../styles';

interface BlankSlateProps {
    icon: IconName;
    title: string;
    message: string;
    /** What to do next: usually one button. */
    children?: ReactNode;
    testID?: string;
}

/** Stands in for content that is empty, missing or failed. */
export function BlankSlate({ icon, title, message, children, testID }: BlankSlateProps): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <Panel style={styles.slate} testID={testID}>
            <View style={styles.halo}>
                <Icon name={icon} size={34} color={palette.primary} />
            </View>
            <View style={styles.words}>
                <AppText variant="titleMedium" role="heading" aria-level={2} centered>
                    {title}
                </AppText>
                <AppText tone="muted" centered>
                    {message}
                </AppText>
            </View>
            {children ? <View style={styles.actions}>{children}</View> : null}
        </Panel>
    );
}

const useStyles = themedStyles((palette) => ({
    slate: { alignItems: 'center', paddingVertical: space.xl },
    halo: { padding: space.lg, borderRadius: 40, backgroundColor: palette.tint.neutral.fill },
    words: { gap: space.xs, width: '100%', maxWidth: 380 },
    actions: { gap: space.sm, minWidth: 200, maxWidth: '100%' },
}));
