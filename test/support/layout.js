/** Sets the font size in the browser's settings, for the page's next load. */
export async function setTextScale(page, scale) {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', {fontSizes: {standard: 16 * scale}});
}

/** What cannot be read on the screen or dialog in front: text that is cut off, squeezed or lies on other text. */
export const layoutFaults = (page) => page.evaluate(findFaults);

// Runs in the page.
function findFaults() {
    const SLACK = 2;
    const NARROWEST_EMS = 2.5;
    const AXES = [
        {overflow: 'overflowX', start: 'left', end: 'right'},
        {overflow: 'overflowY', start: 'top', end: 'bottom'},
    ];
    const faults = new Set();
    const drawn = [];

    /** Trims a line to the part that shows, and says whether the rest is lost without an ellipsis or a scroll. */
    function trim(line, element) {
        let lost = false;
        for (const {overflow, start, end} of AXES) {
            let reachable = false;
            for (let box = element; box; box = box.parentElement) {
                const style = getComputedStyle(box);
                if (style[overflow] === 'visible') continue;
                const edges = box.getBoundingClientRect();
                const shortens = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
                const scrolls = /auto|scroll/.test(style[overflow]);
                const isCut = edges[start] - line[start] > SLACK || line[end] - edges[end] > SLACK;
                reachable ||= scrolls;
                lost ||= isCut && !shortens && !reachable && line[end] > line[start];
                line[start] = Math.max(line[start], edges[start]);
                line[end] = Math.min(line[end], edges[end]);
            }
        }
        return lost;
    }

    const overlap = (one, other) =>
        AXES.every(({start, end}) => Math.min(one[end], other[end]) - Math.max(one[start], other[start]) > SLACK);

    function examine(node) {
        const element = node.parentElement;
        const {fontSize, fontFamily} = getComputedStyle(element);
        const em = parseFloat(fontSize);
        const isIcon = /ionicons/i.test(fontFamily);
        const words = isIcon ? `icon of ${element.closest('[aria-label]')?.ariaLabel}` : node.data.slice(0, 40);
        const range = new Range();
        range.selectNode(node);
        // A line's box is higher than its letters.
        const lines = [...range.getClientRects()].map(({left, right, top, bottom}) => ({
            ...{node, words, left, right},
            top: top + em / 4,
            bottom: bottom - em / 4,
        }));

        const needed = lines.reduce((sum, {left, right}) => sum + right - left, 0);
        const {width} = element.getBoundingClientRect();
        if (width < NARROWEST_EMS * em && needed > width + em) faults.add(`squeezed: ${words}`);
        const control = element.closest('button')?.getBoundingClientRect();
        for (const line of lines) {
            if (line.right - line.left > em / 2 && trim(line, element)) faults.add(`cut off: ${words}`);
            if (
                control &&
                line.right > line.left &&
                (control.left - line.left > SLACK || line.right - control.right > SLACK)
            )
                faults.add(`outside its button: ${words}`);
            // The round button floats over the list.
            if (isIcon || line.right - line.left <= em / 2) continue;
            const below = drawn.find((other) => other.node !== node && overlap(line, other));
            if (below) faults.add(`${words} lies on ${below.words}`);
            drawn.push(line);
        }
    }

    const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.getElementById('root');
    const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const {data, parentElement} = texts.currentNode;
        const shows = parentElement.checkVisibility({visibilityProperty: true, opacityProperty: true});
        // An icon hides itself from screen readers, and is still seen.
        const isPutAside = parentElement.parentElement.closest('[aria-hidden=true]');
        if (data.trim() && shows && !isPutAside) examine(texts.currentNode);
    }
    return [...faults];
}
