/** HTML that is safe to print as it is. Only `html` makes it. */
export interface Markup {
    readonly source: string;
}

export type Content = Markup | string | number | false | null | readonly Content[];

function sourceOf(content: Content): string {
    if (content === false || content === null) return '';
    if (typeof content !== 'object') return String(content).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
    return 'source' in content ? content.source : content.map(sourceOf).join('');
}

/** Escapes every value that is not itself markup, so the player's text can only ever be text. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
    return { source: parts.map((part, index) => part + sourceOf(values[index] ?? null)).join('') };
}
