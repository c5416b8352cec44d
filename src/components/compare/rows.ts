import { battingAverage } from '../../domain/batting';
import { changeBetween } from '../../domain/change';
import { averageGap, type Comparison, type Pair } from '../../domain/comparison';
import type { PeriodSummary } from '../../domain/periodSummary';
import { figureText, NO_FIGURE, percentText, signed } from '../../i18n/periodWording';
import type { Wording } from '../../i18n/wording';

export interface ComparisonRow extends Pair<string> {
    id: string;
    label: string;
    change: string;
    percent?: string;
    hasRisen?: boolean;
}

function both<From, To>({ subject, baseline }: Pair<From>, read: (side: From) => To): Pair<To> {
    return { subject: read(subject), baseline: read(baseline) };
}

function countRow(id: string, label: string, counts: Pair<number | null>, wording: Wording): ComparisonRow {
    const row = { id, label, ...both(counts, (count) => figureText(count, wording)) };
    if (counts.subject === null || counts.baseline === null) return { ...row, change: NO_FIGURE };
    const change = changeBetween(counts.baseline, counts.subject);
    return {
        ...row,
        change: signed(change.difference, wording.number),
        percent: percentText(change, wording),
        hasRisen: change.difference > 0,
    };
}

export function practiceRows(comparison: Comparison, wording: Wording): ComparisonRow[] {
    const { t } = wording;
    const row = (id: string, label: string, read: (summary: PeriodSummary) => number | null): ComparisonRow =>
        countRow(id, label, both(comparison, read), wording);
    return [
        row('swings', t('common.kind.swings'), ({ swings }) => swings),
        row('per-practice-day', t('progress.figure.perPracticeDay'), ({ perPracticeDay }) => perPracticeDay),
        row('practice-days', t('progress.figure.practiceDays'), ({ practiceDays }) => practiceDays),
        row('goals-met', t('progress.figure.goalsMet'), ({ goalsMet }) => goalsMet),
    ];
}

export function drillRows({ drills }: Comparison, wording: Wording): ComparisonRow[] {
    return drills.map(({ drill, ...amounts }) => {
        const unit = wording.unit(Math.max(amounts.subject, amounts.baseline), drill.unit);
        return countRow(`drill-${drill.id}`, `${drill.name} (${unit})`, amounts, wording);
    });
}

export function gameRows(comparison: Comparison, wording: Wording): ComparisonRow[] {
    const { t } = wording;
    const games = both(comparison, (summary) => summary.games);
    if (games.subject.played + games.baseline.played === 0) return [];
    const batting = both(games, (summary) => summary.batting);
    const gap = averageGap(batting);
    const played = both(games, (summary) => summary.played);
    const wins = both(games, ({ outcomes }) => outcomes.W);
    const hits = both(batting, (line) => line.hits);
    return [
        countRow('games', t('baseball.stat.games'), played, wording),
        countRow('wins', t('compare.wins'), wins, wording),
        countRow('hits', t('baseball.stat.hits'), hits, wording),
        {
            id: 'avg',
            label: t('baseball.stat.average'),
            ...both(batting, battingAverage),
            change: gap === null ? NO_FIGURE : signed(gap, (size) => battingAverage({ hits: size, atBats: 1000 })),
            hasRisen: gap !== null && gap > 0,
        },
    ];
}
