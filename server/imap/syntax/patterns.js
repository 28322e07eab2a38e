/**
 * Whether a folder's path matches a LIST pattern, in which `*` is anything and `%` anything but a delimiter
 * (RFC 3501 §6.3.8). A regular expression could take exponential time.
 */
export function matchesPattern(path, pattern) {
    // reached[n]: the pattern so far can match the path's first n characters.
    const reached = new Uint8Array(path.length + 1).fill(1, 0, 1);
    for (const symbol of pattern.replace(/[*%]{2,}/g, (run) => (run.includes('*') ? '*' : '%')).split('')) {
        if (symbol === '*' || symbol === '%') {
            for (let n = 0; n < path.length; n++) if (symbol === '*' || path[n] !== '/') reached[n + 1] |= reached[n];
        } else {
            for (let n = path.length; n >= 0; n--) reached[n] = path[n - 1] === symbol ? reached[n - 1] : 0;
            if (!reached.includes(1)) return false;
        }
    }
    return reached[path.length] === 1;
}
