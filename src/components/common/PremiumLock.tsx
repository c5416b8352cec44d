import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppButton } from './AppButton';
import { BlankSlate } from './BlankSlate';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './Panel';
import { Tag } from './Tag';
import { useWording } from '../../hooks/useWording';

interface PremiumLockProps {
    title: string;
    /** What the view would show. */
    message: string;
    /** One row among other content, rather than a whole view. */
    compact?: boolean;
}

const openPaywall = (): void => router.navigate('/paywall');

export function PremiumLock({ title, message, compact }: PremiumLockProps): ReactElement {
    const { t } = useWording();
    if (compact) {
        const tag = <Tag label={t('common.premium')} tint="amber" />;
        return (
            <RowGroup>
                <ListRow
                    title={title}
                    subtitle={message}
                    leading={<Icon name="lock-outline" />}
                    trailing={tag}
                    onPress={openPaywall}
                    testID="premium-lock"
                />
            </RowGroup>
        );
    }
    return (
        <BlankSlate icon="lock-outline" title={title} message={message} testID="premium-lock">
            <AppButton look="amber" label={t('common.seePremium')} onPress={openPaywall} />
        </BlankSlate>
    );
}
