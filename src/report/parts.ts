import { type Content, html, type Markup } from './markup';

export type Fact = [name: string, value: string];

export const heading = (title: string, note: string | false = false): Markup =>
    html`<h2>${title}${note && html`<small>${note}</small>`}</h2>`;

/** A titled list of names and their values; nothing without any. */
export function factList(title: string, facts: Fact[]): Content {
    const rows = facts.map(
        ([name, value]) =>
            html`<tr>
                <td class="text">${name}</td>
                <td><b>${value}</b></td>
            </tr>`
    );
    return (
        rows.length > 0 &&
        html`<section>
            ${heading(title)}
            <table>
                ${rows}
            </table>
        </section>`
    );
}
