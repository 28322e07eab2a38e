import {observeElementRect, useVirtualizer} from '@tanstack/react-virtual';
import {useMemo, useState} from 'react';
import {flushSync} from 'react-dom';
import {followInSteps} from '@/helpers/scrollSteps';
import {useHeightWatch} from './useHeightWatch';
import {useIsDrawn} from './useIsDrawn';

const GUESSED_HEIGHT = 80;
const BEYOND_EDGE = 345;
// Rows are drawn between two frames, unless the scroll has gone so far that the next one would be blank.
const JUMP = 260;

const observersWith = (setRacing) => ({
    // A list behind another screen measures as zero, and must not lose its rows by that.
    observeElementRect: (list, report) => observeElementRect(list, (rect) => rect.height > 0 && report(rect)),
    observeElementOffset: (list, report) =>
        followInSteps(list.scrollElement, ({offset, isScrolling, isRacing}) => {
            setRacing(isRacing);
            if (Math.abs(offset - list.scrollOffset) > JUMP) flushSync(() => report(offset, isScrolling));
            else report(offset, isScrolling);
        }),
});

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

/** A browser's virtualizer for the rows in `scroller`. The row with `keptKey` and its neighbours are always drawn. */
export function useRowWindow({scroller, headerHeight, data, keyExtractor, getItemType, keptKey}) {
    const kept = useMemo(
        () => (keptKey === null ? -1 : data.findIndex((item) => keyExtractor(item) === keptKey)),
        [data, keyExtractor, keptKey],
    );
    // A row that was not drawn yet is taken to be as high as the first of its type, so that few need correcting.
    const [usual, setUsual] = useState({});
    const estimates = useMemo(
        () => ({
            getItemKey: (index) => keyExtractor(data[index]),
            estimateSize: (index) => usual[getItemType(data[index])] ?? GUESSED_HEIGHT,
        }),
        [data, keyExtractor, getItemType, usual],
    );
    const rowHeight = Math.max(0, ...Object.values(usual)) || GUESSED_HEIGHT;
    const beyond = useIsDrawn() ? Math.ceil(BEYOND_EDGE / rowHeight) : 0;
    const [isRacing, setRacing] = useState(false);
    // eslint-disable-next-line react-hooks/incompatible-library -- the app is not built with React Compiler
    const list = useVirtualizer({
        ...observersWith(setRacing),
        ...estimates,
        count: data.length,
        scrollMargin: headerHeight,
        getScrollElement: () => scroller,
        rangeExtractor: useMemo(() => steadyRange(kept, beyond), [kept, beyond]),
        useFlushSync: false,
    });
    // It would correct the scroll from an offset that is up to a step old.
    list.shouldAdjustScrollPositionOnItemSizeChange = () => false;

    const heights = useHeightWatch((cell, height) => {
        const index = Number(cell.dataset.index);
        const type = getItemType(data[index]);
        if (!usual[type]) setUsual((before) => ({[type]: height, ...before}));
        list.resizeItem(index, height);
    });
    return {list, heights, isRacing};
}
