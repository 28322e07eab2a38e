import {startOfDay} from '@/common/calendar/zones';
import {DAY, MINUTE} from '@/common/units';
import {touches} from './agenda';
import {lastDayOf} from './days';

/** Anything shorter is drawn this long, so that its title fits. */
const SHORTEST = 25 * MINUTE;

/**
 * Lays items out as bars across `days`, each in the topmost lane that is free.
 * A day with more than `lanes` gives up its last lane to the count of those left out.
 * @returns {{bars: {item, lane, first, last}[], hidden: number[]}} `first` and `last` are places in `days`
 */
export function layOutBars(items, days, lanes) {
    const taken = days.map(() => []);
    const hidden = days.map(() => 0);
    const placed = [];
    function hide({first, last}) {
        for (let place = first; place <= last; place++) hidden[place]++;
    }

    for (const item of items) {
        if (!touches(item, days[0], days.at(-1))) continue;
        const first = Math.max(0, (startOfDay(item.from) - days[0]) / DAY);
        const last = Math.min(days.length - 1, (lastDayOf(item) - days[0]) / DAY);
        const crossed = taken.slice(first, last + 1);
        let lane = 0;
        while (lane < lanes && crossed.some((column) => column[lane])) lane++;
        if (lane === lanes) {
            hide({first, last});
        } else {
            for (const column of crossed) column[lane] = true;
            placed.push({item, lane, first, last});
        }
    }
    const yielding = placed.filter(
        ({lane, first, last}) => lane === lanes - 1 && hidden.slice(first, last + 1).some(Boolean),
    );
    yielding.forEach(hide);
    return {bars: placed.filter((bar) => !yielding.includes(bar)), hidden};
}

const overlap = (a, b) => a.top < b.bottom && b.top < a.bottom;

/** Runs of blocks that overlap one another, each block in the first column that is free. */
function clustersOf(blocks) {
    const clusters = [];
    let columnEnds = [];
    for (const block of blocks) {
        if (columnEnds.every((end) => end <= block.top)) {
            clusters.push([]);
            columnEnds = [];
        }
        const free = columnEnds.findIndex((end) => end <= block.top);
        const column = free < 0 ? columnEnds.length : free;
        columnEnds[column] = block.bottom;
        clusters.at(-1).push({...block, column});
    }
    return clusters;
}

/** One block in the last column for each run of those that found no room. */
function countsOf(crowded, column) {
    return clustersOf(crowded).map((run) => {
        const bottom = Math.max(...run.map((block) => block.bottom));
        return {hidden: run.length, top: run[0].top, bottom, column};
    });
}

/**
 * Lays a day's timed items out side by side where they overlap, in at most `mostColumns`.
 * @returns {{item?, hidden?: number, top, bottom, left, width}[]} times since midnight, and shares of the width
 */
export function layOutDay(items, day, mostColumns) {
    const blocks = items
        .filter((item) => touches(item, day))
        .map((item) => {
            const top = Math.min(Math.max(0, item.from - day), DAY - SHORTEST);
            return {item, top, bottom: Math.min(DAY, Math.max(item.to - day, top + SHORTEST))};
        });

    return clustersOf(blocks).flatMap((cluster) => {
        const needed = Math.max(...cluster.map(({column}) => column)) + 1;
        const columns = Math.min(needed, mostColumns);
        const fits = ({column}) => needed === columns || column < columns - 1;
        const shown = [
            ...cluster.filter(fits),
            ...countsOf(
                cluster.filter((block) => !fits(block)),
                columns - 1,
            ),
        ];
        return shown.map(({column, ...block}) => {
            const neighbours = shown.filter((other) => other.column > column && overlap(other, block));
            const reach = Math.min(columns, ...neighbours.map((other) => other.column));
            return {...block, left: column / columns, width: (reach - column) / columns};
        });
    });
}
