/** Finds visible text that is tiny, in a font that is not ours, clipped, wider than its box, split inside a word, or an untranslated key. */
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
        const box = element.closest('[dir="auto"]');
        if (box && box.scrollWidth > box.clientWidth + 1) flaws.push(`${text}: cut short`);
        for (const { 0: token, index: start } of text.matchAll(/\S+/g)) {
            if (isClipped(rangeOf(node, start, start + token.length).getBoundingClientRect(), element))
                flaws.push(`${text}: clipped`);
            // An address, a place in a backup or an id has to break somewhere.
            if (/@|\[\d+\]|^[\da-f-]{36}$/.test(token)) continue;
            for (const { 0: word, index } of token.matchAll(/[A-Za-z]+|\d[\d,.]*/g)) {
                const lines = [...rangeOf(node, start + index, start + index + word.length).getClientRects()].map(({ top }) => top);
                if (new Set(lines).size > 1) flaws.push(`${word}: split`);
            }
        }
    }
    return [...new Set(flaws)];
}

export const flawedText = (page) => page.evaluate(findFlaws);
