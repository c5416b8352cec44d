import { type Content, html, type Markup } from './markup';
import { heading } from './parts';
import { isLabelled, scaleFor } from '../domain/chartScale';
import { steadyGoal } from '../domain/periodSummary';
import type { Review } from '../domain/review';
import type { DateStyle, Wording } from '../i18n/wording';

const WIDTH = 680;
const HEIGHT = 190;
const PLOT = { left: 52, right: 658, top: 16, bottom: 168 };
const WIDEST_BAR = 40;
const BAR_SHARE = 0.7;
/** Up to this many bars, each has its date; beyond, the dates thin out. */
const MOST_DATED_BARS = 12;
const MOST_LONG_DATES = 7;
const DIGIT_WIDTH = 6;

function dateStyleOf({ barUnit, bars }: Review): DateStyle {
    if (barUnit === 'month') return bars.length <= MOST_DATED_BARS ? 'monthShort' : 'monthBrief';
    return barUnit === 'day' ? 'short' : 'year';
}

function drawing(review: Review, goal: number | null, { t, date, number }: Wording): Markup {
    const { bars, barUnit } = review;
    const highest = Math.max(...bars.map(({ swings }) => swings));
    const { top, ticks } = scaleFor(Math.max(highest, goal ?? 0));
    const slot = (PLOT.right - PLOT.left) / bars.length;
    const width = Math.min(slot * BAR_SHARE, WIDEST_BAR);
    const hasRoomForFigures = number(highest).length * DIGIT_WIDTH <= slot;
    const mostDates = bars.length <= MOST_DATED_BARS ? MOST_DATED_BARS : MOST_LONG_DATES;
    const y = (swings: number): number => PLOT.bottom - (swings / top) * (PLOT.bottom - PLOT.top);
    const rule = (swings: number, look: string): Markup =>
        html`<path class="${look}" d="M${PLOT.left} ${y(swings)}H${PLOT.right}" />`;

    const axis = ticks.map((tick) => [
        rule(tick, 'rule'),
        html`<text class="tick" x="${PLOT.left - 8}" y="${y(tick) + 4}">${number(tick)}</text>`,
    ]);
    const middleOf = (index: number): number => PLOT.left + slot * (index + 0.5);
    const columns = bars.map(({ swings, metSwings }, index) => {
        const block = (from: number, to: number, look: string): Content =>
            to > from &&
            html`<path class="${look}" d="M${middleOf(index) - width / 2} ${y(from)}V${y(to)}h${width}V${y(from)}z" />`;
        return [block(0, metSwings, 'met'), block(metSwings, swings, 'under')];
    });
    const captions = bars.map(({ start, swings }, index) => [
        hasRoomForFigures &&
            swings > 0 &&
            html`<text class="count" x="${middleOf(index)}" y="${y(swings) - 4}">${number(swings)}</text>`,
        isLabelled(index, bars.length, mostDates) &&
            html`<text x="${middleOf(index)}" y="${HEIGHT - 5}">${date(start, dateStyleOf(review))}</text>`,
    ]);
    return html`<svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${t(`report.chart.${barUnit}`)}">
        ${axis}${columns}${goal !== null && rule(goal, 'goal')}${captions}
    </svg>`;
}

/** Goal-met swings are solid and the rest outlined, which survives a black-and-white printer. */
export function swingChart(review: Review, wording: Wording): Content {
    const { t } = wording;
    if (review.summary.swings === 0) return null;
    const isDaily = review.barUnit === 'day';
    const goal = isDaily ? steadyGoal(review.summary) : null;
    const keys = isDaily ? 'progress.legend' : 'report.legend';
    return html`<section class="whole">
        ${heading(t(`report.chart.${review.barUnit}`))} ${drawing(review, goal, wording)}
        <p class="legend">
            <span><i class="met"></i>${t(`${keys}.met`)}</span>
            <span><i class="under"></i>${t(`${keys}.under`)}</span>
            ${goal !== null && html`<span><i class="goal"></i>${t('progress.legend.goal', { goal })}</span>`}
        </p>
    </section>`;
}
