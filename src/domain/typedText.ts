/** Code points, so an emoji or a rare kanji counts once. */
export const lengthOf = (text: string): number => [...text].length;

/** The form in which text is compared: without case, character width or outer spaces. */
export const foldText = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

const KANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** A search also takes katakana for hiragana, which is what a Japanese keyboard gives until the word is converted. */
export const searchForm = (text: string): string =>
    foldText(text).replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_OFFSET));

const FULL_WIDTH_FIGURES = /[０-９．，]/g;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
// Three digits after a point could be thousands ("1.000") or decimals, so they are refused, not guessed.
const PLAIN_NUMBER = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

/** Reads `１５０`, `1,000`, `7,5` and `7.5`; null for anything else. */
export function parseTypedNumber(text: string): number | null {
    // A Japanese keyboard gives 。 and 、 for the point and the comma.
    const typed = text.trim().replace(FULL_WIDTH_FIGURES, foldText).replace('。', '.').replaceAll('、', ',');
    if (GROUPED_NUMBER.test(typed)) return Number(typed.replaceAll(',', ''));
    return PLAIN_NUMBER.test(typed) ? Number(typed.replace(',', '.')) : null;
}
