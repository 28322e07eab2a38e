// Engines differ in what their Date parser accepts, and a phone's knows few forms, so none is used here.
const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

// Hours ahead of UTC: the names of RFC 5322, then others that mail programs write.
const ZONES = {
    ...{EDT: -4, EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8},
    ...{BST: 1, CET: 1, MET: 1, WEST: 1, CEST: 2, EET: 2, MEST: 2, EEST: 3, MSK: 3, JST: 9, KST: 9, AEST: 10, AEDT: 11},
};
const AROUND_TIME = /^(.*?)([01]?\d|2[0-3]):(\d\d?)(?::(\d\d?)(?:\.\d+)?)?\s*([AP]M\b)?(.*)$/s;
const OFFSET = /([+-])(\d\d):?(\d\d)\b/;

/** @returns `[year, month, day]` of "3 Mar 2020", "Mar 3 2020", "2020-03-03" or "3/3/2020" */
function dayIn(text) {
    const [first, second, third] = text.match(/\d+/g)?.map(Number) ?? [];
    const month = MONTHS.findIndex((name) => text.includes(name)) + 1;
    if (first > 31) return month ? [first, month, second] : [first, second, third];
    return month ? [second, month, first] : [third, first, second];
}

function minutesAhead(text) {
    const [, sign, hours, minutes] = OFFSET.exec(text) ?? [];
    return sign ? 60 * Number(sign + hours) + Number(sign + minutes) : 60 * (ZONES[/[A-Z]+/.exec(text)?.[0]] ?? 0);
}

/** The instant of a Date header, or null. Short years and unknown zones are read as RFC 5322 §4.3 says. */
export function parseDate(header = '') {
    const text = header.slice(0, 100).replace(/\([^()]*\)/g, '');
    const found = AROUND_TIME.exec(text.toUpperCase());
    if (!found) return null;

    const [, before, hour, minute, second = 0, half, after] = found;
    const [year, month, day] = dayIn(`${before} ${after.replace(OFFSET, '')}`);
    const fullYear = year + (year < 50 ? 2000 : year < 1000 ? 1900 : 0);
    const fullHour = half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour;
    const date = new Date(Date.UTC(fullYear, month - 1, day, fullHour, minute - minutesAhead(after), second));
    const isDay = month >= 1 && month <= 12 && day >= 1 && day <= 31;
    return isDay && date.getUTCFullYear() >= 1900 && date.getUTCFullYear() <= 9999 ? date : null;
}
