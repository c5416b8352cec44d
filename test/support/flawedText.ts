/** Runs in the page. Finds visible text that is tiny, in a font that is not ours, clipped, split inside a word, or an untranslated key. */
function findFlaws() {
    const rangeOf = (node, start = 0, end = node.length) => {
        const range = new Range();
        range.setStart(node, start);
        range.setEnd(node, end);
        return range;
    };

    // Text may run past the side of a strip that scrolls, and past nothing else that hides it.
    function isClipped(letters, element) {
        const { overflowX } = getComputedStyle(element);
        if (overflowX === 'auto') return false;
        const { left, right } = element.getBoundingClientRect();
        if (overflowX === 'hidden' && (letters.left < left - 1 || letters.right > right + 1)) return true;
        return element !== document.body && isClipped(letters, element.parentElement);
    }

    const flaws = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const node = texts.currentNode;
        const { parentElement: element, data: text } = node;
        if (!text.trim() || element.matches('textarea') || !element.checkVisibility({ opacityProperty: true })) continue;
        const { fontFamily, fontSize } = getComputedStyle(element);
        if (!/^"?(MPLUS1p|BarlowCondensed|material-community)/.test(fontFamily)) flaws.push(`${text}: ${fontFamily}`);
        if (parseFloat(fontSize) < 12) flaws.push(`${text}: ${fontSize}`);
        if (/\{\{|^[a-z]+(\.[a-zA-Z]+)+$|undefined|NaN/.test(text)) flaws.push(`${text}: unworded`);
        for (const { 0: word, index } of text.matchAll(/\S+/g)) {
            if (isClipped(rangeOf(node, index, index + word.length).getBoundingClientRect(), element))
                flaws.push(`${text}: clipped`);
        }
        // Only a word or figure that stands alone: an address or an id has to break somewhere.
        for (const { 0: word, index } of text.matchAll(/(?<![\w@.-])([A-Za-z]+|\d[\d,.]*)(?![\w@[-])/g)) {
            const lines = [...rangeOf(node, index, index + word.length).getClientRects()].map(({ top }) => top);
            if (new Set(lines).size > 1) flaws.push(`${word}: split`);
        }
    }
    return [...new Set(flaws)];
}

export const flawedText = (page) => page.evaluate(findFlaws);
