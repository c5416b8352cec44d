import { html, type Markup } from './markup';
import type { PeriodKind } from '../domain/periods';
import type { PeriodSummary } from '../domain/periodSummary';
import { figureText, periodCaption } from '../i18n/periodWording';
import type { Wording } from '../i18n/wording';
import { MARK_SEAMS } from '../styles/mark';
import { board } from '../styles/palette';

const FIGURES = ['practiceDays', 'perPracticeDay', 'goalsMet', 'bestDay', 'restDays'] as const;

const brandMark = (): Markup =>
    html`<svg class="mark" viewBox="0 0 100 100" fill="none" aria-hidden="true">
        <circle cx="50" cy="50" r="45" stroke="${board.track}" stroke-width="10" />
        <path d="M50 5A45 45 0 1 1 7.2 36.1" stroke="${board.amber}" stroke-width="10" stroke-linecap="round" />
        <circle cx="50" cy="50" r="25" fill="${board.chalk}" />
        <path d="${MARK_SEAMS}" stroke="${board.navy}" stroke-width="1.6" />
        <path d="${MARK_SEAMS}" stroke="${board.navy}" stroke-width="6" stroke-dasharray="1.6 5.2" stroke-dashoffset="-3.4" />
    </svg>`;

/** The scoreboard at the top of the first page: the period and its totals. */
export function masthead(summary: PeriodSummary, kind: PeriodKind, wording: Wording): Markup {
    const { t } = wording;
    const { name, detail } = periodCaption(summary.period, kind, wording);
    const figure = (label: string, value: number | null): Markup => html`<p><b>${figureText(value, wording)}</b>${label}</p>`;
    return html`<header>
        <div class="title">
            <div>
                <p class="kicker">${t('report.title')}</p>
                <h1>${name}</h1>
                <p>${detail}</p>
            </div>
            ${brandMark()}
        </div>
        <div class="figures">
            ${figure(t('common.kind.swings'), summary.swings)}
            ${FIGURES.map((id) => figure(t(`progress.figure.${id}`), summary[id]))}
        </div>
    </header>`;
}
