import { type Content, html, type Markup } from './markup';
import { heading } from './parts';
import { type JournalEntry, REFLECTIONS } from '../domain/records';
import { excerptOf, type Review } from '../domain/review';
import type { Wording } from '../i18n/wording';

function excerpt(entry: JournalEntry, { t, date }: Wording): Markup {
    const reflections = REFLECTIONS.filter((field) => entry[field] !== '').map(
        (field) => html`<p class="reflection"><small>${t(`baseball.journalField.${field}`)}</small>${excerptOf(entry[field])}</p>`
    );
    return html`<article>
        <div class="when">
            <p>${date(entry.date, 'withYear')}</p>
            ${entry.mood !== null && html`<small>${t('report.mood', { mood: t(`baseball.mood.${entry.mood}`) })}</small>`}
        </div>
        <div class="text">
            <p><b>${entry.note}</b></p>
            ${reflections}
        </div>
    </article>`;
}

export function journalExcerpts({ journal: { shown, total } }: Review, wording: Wording): Content {
    const { t } = wording;
    const [first, ...later] = shown.map((entry) => excerpt(entry, wording));
    if (!first) return null;
    const note = shown.length < total && t('report.spreadEntries', { shown: shown.length, total });
    // WebKit ignores `break-after: avoid`, so the heading is boxed with the first excerpt.
    return html`<section>
        <div class="whole">${heading(t('report.journal'), note)}${first}</div>
        ${later}
    </section>`;
}
