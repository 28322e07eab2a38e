import {measureElement, observeElementOffset, observeElementRect, useVirtualizer} from '@tanstack/react-virtual';
import {useMemo, useRef, useState} from 'react';
import {flushSync} from 'react-dom';
import {useIsDrawn} from './useIsDrawn';

const GUESSED_HEIGHT = 80;
const ROWS_BEYOND_EDGE = 6;
// Rows follow the scroll in steps, since a frame that lays out two costs little more than one that lays out one.
const STEP = 120;
// They are drawn between two frames, unless the scroll has gone so far that the next one would be blank.
const JUMP = 200;
// With less time than this between steps, nobody can aim at a row.
const RACING_STEP_TIME = 100;

// A list behind another screen measures as zero, and must not lose its rows or its place by that.
const OPTIONS = {
    useFlushSync: false,
    observeElementRect: (list, report) => observeElementRect(list, (rect) => rect.height > 0 && report(rect)),
    observeElementOffset: (list, report) =>
        observeElementOffset(list, (offset, isScrolling) => {
            if (!isScrolling && list.scrollElement.clientHeight === 0) return;
            const distance = Math.abs(offset - list.scrollOffset);
            if (distance > JUMP) flushSync(() => report(offset, isScrolling));
            else if (distance >= STEP || isScrolling !== list.isScrolling) report(offset, isScrolling);
        }),
};

/** The rows in and around the view. Their number holds steady, so that each one that comes finds a free cell. */
function steadyRange(kept, beyond) {
    let inView = 0;
    return ({startIndex, endIndex, count}) => {
        inView = Math.max(inView, endIndex - startIndex + 1);
        const first = Math.max(0, startIndex - beyond);
        const end = Math.min(count, startIndex + inView + beyond);
        const indexes = Array.from({length: end - first}, (_, position) => first + position);
        if (kept < 0) return indexes;
        const withNeighbours = [kept - 1, kept, kept + 1].filter((index) => index >= 0 && index < count);
        return [...new Set([...indexes, ...withNeighbours])].sort((one, other) => one - other);
    };
}

/** A row that was not drawn yet is taken to be as high as the first of its type, so that few need correcting. */
function useRowHeights(data, keyExtractor, getItemType) {
    const [usual, setUsual] = useState({});
    return useMemo(
        () => ({
            getItemKey: (index) => keyExtractor(data[index]),
            estimateSize: (index) => usual[getItemType(data[index])] ?? GUESSED_HEIGHT,
            measureElement(element, entry, list) {
                const index = list.indexFromElement(element);
                const type = getItemType(data[index]);
                const height = measureElement(element, entry, list);
                if (height > 0 && !usual[type]) setUsual((before) => ({[type]: height, ...before}));
                return height || list.measurementsCache[index].size;
            },
        }),
        [data, keyExtractor, getItemType, usual],
    );
}

function useRacing() {
    const [isRacing, setRacing] = useState(false);
    const lastStep = useRef({offset: 0, time: 0});
    function followSpeed({isScrolling, scrollOffset: offset}) {
        if (isScrolling && Math.abs(offset - lastStep.current.offset) < STEP) return;
        const time = isScrolling ? performance.now() : 0;
        setRacing(isScrolling && time - lastStep.current.time < RACING_STEP_TIME);
        lastStep.current = {offset, time};
    }
    return [isRacing, followSpeed];
}

/** A browser's virtualizer for the rows in `scroller`. The row with `keptKey` and its neighbours are always drawn. */
export function useRowWindow({scroller, headerHeight, data, keyExtractor, getItemType, keptKey}) {
    const kept = useMemo(
        () => (keptKey === null ? -1 : data.findIndex((item) => keyExtractor(item) === keptKey)),
        [data, keyExtractor, keptKey],
    );
    const beyond = useIsDrawn() ? ROWS_BEYOND_EDGE : 0;
    const [isRacing, followSpeed] = useRacing();
    // eslint-disable-next-line react-hooks/incompatible-library -- the app is not built with React Compiler
    const list = useVirtualizer({
        ...OPTIONS,
        ...useRowHeights(data, keyExtractor, getItemType),
        count: data.length,
        scrollMargin: headerHeight,
        getScrollElement: () => scroller,
        rangeExtractor: useMemo(() => steadyRange(kept, beyond), [kept, beyond]),
        onChange: followSpeed,
    });
    // It would correct the scroll from an offset that is up to a step old.
    list.shouldAdjustScrollPositionOnItemSizeChange = () => false;
    return {list, isRacing};
}
