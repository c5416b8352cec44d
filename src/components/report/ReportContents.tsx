import type { ReactElement } from 'react';

import type { Review } from '../../domain/review';
import { useWording } from '../../hooks/useWording';
import type { TintName } from '../../styles';
import { AppText, type IconName, IconTile, KIND_ICONS, ListRow, RowGroup } from '../common';

interface Part {
    title: string;
    icon: IconName;
    tint: TintName;
    count: number;
    /** In place of the bare count. */
    text?: string;
}

/** The report's parts, and how much each will hold. */
export function ReportContents({ review }: { review: Review }): ReactElement {
    const { t, number } = useWording();
    const { summary, barUnit, milestones, journal } = review;
    const swingDays = summary.swingDays.length;
    const parts: Part[] = [
        {
            title: t(`report.chart.${barUnit}`),
            icon: 'chart-bar',
            tint: 'swings',
            count: swingDays,
            text: t('progress.days', { count: swingDays }),
        },
        { title: t('progress.allTime.milestones'), icon: 'trophy', tint: 'amber', count: milestones.length },
        { title: t('report.drills'), icon: KIND_ICONS.drill, tint: 'drill', count: summary.drills.length },
        { title: t('common.tabs.games'), icon: KIND_ICONS.game, tint: 'game', count: summary.games.played },
        {
            title: t('report.journal'),
            icon: KIND_ICONS.journal,
            tint: 'journal',
            count: journal.total,
            text: t('report.someOf', { shown: journal.shown.length, total: journal.total }),
        },
    ];
    return (
        <RowGroup testID="report-contents">
            {parts.map(({ title, icon, tint, count, text = number(count) }) => (
                <ListRow
                    key={icon}
                    accessible
                    title={title}
                    leading={<IconTile icon={icon} tint={tint} />}
                    trailing={<AppText tone="muted">{count > 0 ? text : t('report.none')}</AppText>}
                />
            ))}
        </RowGroup>
    );
}
