import { type Content, html, type Markup } from './markup';
import { heading } from './parts';
import { battingAverage, type GamesSummary, outcomeOf } from '../domain/batting';
import type { Game } from '../domain/records';
import type { Review } from '../domain/review';
import { battingInWords, opponentName, scoreLine } from '../i18n/gameWording';
import { NO_FIGURE } from '../i18n/periodWording';
import type { Wording } from '../i18n/wording';

const STATS = ['games', 'winLossTie', 'plateAppearances', 'atBats', 'hits'] as const;
const RESULTS = ['double', 'triple', 'homeRun', 'walk', 'strikeout'] as const;

function statLine(name: string, { played, outcomes, batting }: GamesSummary, { t, number }: Wording): Markup {
    const counts = [batting.plateAppearances, batting.atBats, batting.hits, ...RESULTS.map((result) => batting.byResult[result])];
    const cells = [number(played), t('baseball.winLossTie', outcomes), ...counts.map(number)];
    return html`<tr>
        <td class="start">${name}</td>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
        <td><b>${battingAverage(batting)}</b></td>
    </tr>`;
}

export function gamesByType(review: Review, wording: Wording): Content {
    const { t } = wording;
    if (review.summary.games.played === 0) return null;
    const titles = [
        ...STATS.map((stat) => t(`baseball.stat.${stat}`)),
        ...RESULTS.map((result) => t(`games.resultShort.${result}`)),
    ];
    return html`<section class="whole">
        ${heading(t('report.gamesByType'))}
        <table>
            <thead>
                <tr>
                    <th class="start">${t('report.column.type')}</th>
                    ${titles.map((title) => html`<th>${title}</th>`)}
                    <th>${t('baseball.stat.average')}</th>
                </tr>
            </thead>
            <tbody>
                ${review.gamesByType.map(({ type, games }) => statLine(t(`baseball.gameType.${type}`), games, wording))}
            </tbody>
            <tfoot>
                ${statLine(t('report.allGames'), review.summary.games, wording)}
            </tfoot>
        </table>
    </section>`;
}

function resultLine(game: Game, wording: Wording): Markup {
    const { t, date } = wording;
    const outcome = outcomeOf(game);
    return html`<tr>
        <td class="start">${date(game.date, 'withYear')}</td>
        <td class="text">${opponentName(wording, game)}</td>
        <td class="start">${t(`baseball.gameType.${game.type}`)}</td>
        <td class="start"><b class="outcome ${outcome}">${t(`baseball.outcomeShort.${outcome}`)}</b>${scoreLine(game)}</td>
        <td>${battingInWords(wording, game) ?? NO_FIGURE}</td>
    </tr>`;
}

export function gameResults({ latestGames: { shown, total } }: Review, wording: Wording): Content {
    const { t } = wording;
    if (total === 0) return null;
    return html`<section class="whole">
        ${heading(t('report.gameResults'), shown.length < total && t('report.latestGames', { shown: shown.length, total }))}
        <table>
            <thead>
                <tr>
                    <th class="start">${t('common.date')}</th>
                    <th class="start opponent">${t('report.column.opponent')}</th>
                    <th class="start">${t('report.column.type')}</th>
                    <th class="start">${t('report.column.score')}</th>
                    <th>${t('report.column.batting')}</th>
                </tr>
            </thead>
            <tbody>
                ${shown.map((game) => resultLine(game, wording))}
            </tbody>
        </table>
    </section>`;
}
