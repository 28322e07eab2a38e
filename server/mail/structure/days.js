const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** The first millisecond in UTC of a day as mail writes it, such as 1, 'Feb', 2025; null if there is no such day. */
export function startOfDay(day, monthName, year) {
    const month = MONTHS.indexOf(monthName.toLowerCase());
    const start = new Date(0).setUTCFullYear(year, month, day);
    return new Date(start).getUTCMonth() === month ? start : null;
}

/** The day that a Date field names, whatever its time and zone; null if it names none. */
export function writtenDay(value) {
    const [, day, month, digits] = /\b(\d\d?)[\s-]{1,9}([a-z]{3})[a-z]{0,6}[\s-]{1,9}(\d{2,4})\b/i.exec(value) ?? [];
    if (!day) return null;
    // RFC 5322 §4.3 says how to read short years.
    const century = digits.length === 4 ? 0 : digits < 50 ? 2000 : 1900;
    return startOfDay(day, month, century + Number(digits));
}
