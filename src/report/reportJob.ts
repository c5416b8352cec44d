import { swingChart } from './chart';
import { gameResults, gamesByType } from './games';
import { journalExcerpts } from './journal';
import { html } from './markup';
import { masthead } from './masthead';
import { PAGES, paperIn } from './paper';
import { practiceDetails } from './practice';
import { styleSheet } from './styleSheet';
import type { PeriodKind } from '../domain/periods';
import type { DateKey } from '../domain/records';
import type { Review } from '../domain/review';
import type { Wording } from '../i18n/wording';
import type { PrintJob } from '../services/printer';

interface ReportOptions {
    kind: PeriodKind;
    today: DateKey;
    wording: Wording;
    region: string | null;
}

/** A page that stands alone: its policy lets it load nothing and run nothing. */
export function reportJob(review: Review, { kind, today, wording, region }: ReportOptions): PrintJob {
    const { t, date, language } = wording;
    const { summary } = review;
    const sections = [swingChart, practiceDetails, gamesByType, gameResults, journalExcerpts];
    const page = html`<!doctype html>
        <html lang="${language}">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
                <title>${t('report.title')}</title>
                ${styleSheet()}
            </head>
            <body>
                ${masthead(summary, kind, wording)}
                ${summary.hasRecords ? sections.map((section) => section(review, wording)) : html`<p class="blank">${t('report.empty')}</p>`}
                <footer>
                    <span>${t('progress.notSkill')}</span>
                    <span>${t('common.appName')} · ${t('report.madeOn', { date: date(today, 'withYear') })}</span>
                </footer>
            </body>
        </html>`;
    return {
        fileName: `hitofuri-report-${summary.period.start}-to-${summary.period.end}.pdf`,
        html: page.source,
        page: PAGES[paperIn(region)],
    };
}
