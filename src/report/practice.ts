import { type Content, html } from './markup';
import { type Fact, factList } from './parts';
import { nextThreshold } from '../domain/milestones';
import type { Review } from '../domain/review';
import type { Wording } from '../i18n/wording';

function goals({ summary: { swingDays, goalsMet } }: Review, { t, amount }: Wording): Content {
    if (swingDays.length === 0) return false;
    const inForce = new Set(swingDays.map(({ goal }) => goal));
    const highest = amount(Math.max(...inForce), 'swings');
    return factList(t('report.goals'), [
        [t('report.dailyGoal'), inForce.size === 1 ? highest : t('report.goalRange', { lowest: Math.min(...inForce), highest })],
        [t('progress.legend.met'), t('report.daysMet', { met: goalsMet, count: swingDays.length })],
    ]);
}

function milestones(review: Review, { t, date, amount, threshold }: Wording): Content {
    const { allTimeSwings, summary } = review;
    if (allTimeSwings === 0) return false;
    const reached = review.milestones.map((milestone): Fact => [
        t('shell.milestone', { threshold: threshold(milestone.threshold) }),
        date(milestone.reachedOn, 'withYear'),
    ]);
    return factList(t('progress.allTime.milestones'), [
        ...reached,
        [t('report.allTimeOn', { date: date(summary.period.end, 'short') }), amount(allTimeSwings, 'swings')],
        [t('report.nextMilestone'), amount(nextThreshold(allTimeSwings), 'swings')],
    ]);
}

function drills({ summary }: Review, { t, amount }: Wording): Content {
    return factList(
        t('report.drills'),
        summary.drills.map((total) => [total.drill.name, amount(total.amount, total.drill.unit)])
    );
}

/** Goals and milestones beside the drills. Either side takes the whole width when the other has nothing. */
export function practiceDetails(review: Review, wording: Wording): Content {
    const columns = [[goals(review, wording), milestones(review, wording)], [drills(review, wording)]];
    return html`<div class="columns">${columns.map((lists) => lists.some(Boolean) && html`<div>${lists}</div>`)}</div>`;
}
