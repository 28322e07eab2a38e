/** Turns what the system opens the app with into one of our routes. */
export function redirectSystemPath({path, initial}) {
    if (/^mailto:/i.test(path)) return `/mailto?link=${encodeURIComponent(path)}`;
    // The share extension of iOS wakes the app with this address. What was shared arrives by another way.
    if (path.includes('://dataUrl=')) return initial ? '/' : null;
    return path;
}
