import { html, type Markup } from './markup';
import { board, dayPalette } from '../styles/palette';

/** Paper is white, so the report keeps the light colours. A print view cannot reach the app's fonts, so it takes the system's. */
export function styleSheet(): Markup {
    const { card, page, line, outline, text, muted, bars, tint } = dayPalette;
    // prettier-ignore
    return html`<style>
        * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
        html { -webkit-text-size-adjust: none; }
        body { color: ${text}; font: 12.5px/1.5 'Helvetica Neue', Roboto, Arial, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif; }
        small, th, footer, .legend { color: ${muted}; font-size: 11px; font-weight: normal; }
        section { margin-top: 20px; }
        header, article, tr, footer, .whole { break-inside: avoid; }

        header { padding: 20px 24px 16px; border-radius: 12px; background: ${board.navy}; color: ${board.dim}; }
        h1 { color: ${board.chalk}; font-size: 28px; line-height: 1.3; }
        .title, .figures, h2, footer { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
        .title { align-items: center; }
        .kicker { color: ${board.amber}; font-weight: bold; letter-spacing: 0.08em; text-transform: uppercase; }
        .mark { flex: none; width: 64px; height: 64px; }
        .figures { margin-top: 14px; padding-top: 10px; border-top: 1px solid ${board.track}; font-size: 11px; }
        .figures b { display: block; color: ${board.chalk}; font-size: 26px; line-height: 34px; }
        .figures b { font-family: 'Avenir Next Condensed', sans-serif-condensed, 'Arial Narrow', Arial, sans-serif; }
        .figures p:first-child b { color: ${board.amber}; font-size: 40px; line-height: 44px; }

        h2 { padding-bottom: 4px; border-bottom: 2px solid ${board.navy}; color: ${board.navy}; font-size: 14px; }
        .columns { display: flex; gap: 28px; }
        .columns > div { flex: 1; min-width: 0; }
        .blank { margin-top: 20px; padding: 56px; border-radius: 12px; background: ${page}; color: ${muted}; text-align: center; }
        footer { margin-top: 14px; break-before: avoid; }

        table { width: 100%; border-collapse: collapse; font-size: inherit; font-variant-numeric: tabular-nums; }
        th, td { padding: 4px 6px; border-bottom: 1px solid ${line}; text-align: right; white-space: nowrap; }
        tfoot { background: ${page}; font-weight: bold; }
        .start, .text { text-align: left; }
        .text { white-space: normal; overflow-wrap: anywhere; }
        .opponent { width: 38%; }
        .outcome { display: inline-block; width: 22px; margin-right: 8px; border-radius: 5px; text-align: center; }
        .W { background: ${tint.success.fill}; color: ${tint.success.text}; }
        .L { background: ${tint.danger.fill}; color: ${tint.danger.text}; }
        .T { background: ${tint.neutral.fill}; color: ${tint.neutral.text}; }

        .chart { display: block; width: 100%; margin-top: 6px; }
        .chart text { fill: ${muted}; font-size: 11px; text-anchor: middle; }
        .chart .tick { text-anchor: end; }
        .chart .count { fill: ${text}; stroke: ${card}; stroke-width: 3px; paint-order: stroke; font-size: 9.5px; }
        .rule { stroke: ${line}; }
        .met { fill: ${bars.met}; stroke: ${bars.met}; background: ${bars.met}; }
        .under { fill: ${tint.amber.fill}; stroke: ${bars.under}; background: ${tint.amber.fill}; border: 1px solid ${bars.under}; }
        .goal { stroke: ${outline}; stroke-dasharray: 4 3; }
        .legend { display: flex; justify-content: flex-end; gap: 16px; margin-top: 4px; }
        .legend i { display: inline-block; width: 10px; height: 10px; margin-right: 5px; vertical-align: -1px; }
        .legend .goal { width: 18px; height: 5px; border-top: 1px dashed ${muted}; }

        article { display: flex; gap: 12px; padding: 7px 6px; border-bottom: 1px solid ${line}; }
        .when { flex: none; width: 116px; }
        .reflection { display: flex; align-items: baseline; }
        .reflection small { flex: none; width: 104px; }
    </style>`;
}
