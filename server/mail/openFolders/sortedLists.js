// UIDs and positions travel as ascending Int32Arrays.

/** The place of the first of the `numbers` that is at least `wanted`. */
export function firstAtLeast(numbers, wanted) {
    let low = 0;
    for (let high = numbers.length; low < high;) {
        const middle = (low + high) >>> 1;
        if (numbers[middle] < wanted) low = middle + 1;
        else high = middle;
    }
    return low;
}

let counted = new Int32Array(0);

/** The numbers from 0 up to `count`. All callers share them, so none may change them. */
export function countTo(count) {
    if (counted.length < count) counted = new Int32Array(2 * count).map((_, number) => number);
    return counted.subarray(0, count);
}

/** As the array's own `filter`, which takes several times as long. */
export function keep(numbers, test) {
    const kept = new Int32Array(numbers.length);
    let count = 0;
    for (let at = 0; at < numbers.length; at++) if (test(numbers[at])) kept[count++] = numbers[at];
    return kept.subarray(0, count);
}

/** A test for being among `members`, to be asked in ascending order. */
export function isAmong(members) {
    let next = 0;
    return (number) => {
        while (next < members.length && members[next] < number) next++;
        return next < members.length && members[next] === number;
    };
}

export function without(numbers, unwanted) {
    const isUnwanted = isAmong(unwanted);
    return keep(numbers, (number) => !isUnwanted(number));
}

export function concatenate(lists) {
    const all = new Int32Array(lists.reduce((sum, list) => sum + list.length, 0));
    let end = 0;
    for (const list of lists) {
        all.set(list, end);
        end += list.length;
    }
    return all;
}
