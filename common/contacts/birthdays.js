// A birthday is `YYYY-MM-DD`, or `--MM-DD` when the year is not known.

const LEAP_YEAR = 2000;
const pad = (number, length) => String(number).padStart(length, '0');

/** @returns {string | null} null if there is no such day */
export function birthdayOn({year, month, day}) {
    const date = new Date(Date.UTC(Number(year) || LEAP_YEAR, month - 1, day));
    if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== Number(day)) return null;
    return `${Number(year) ? pad(year, 4) : '-'}-${pad(month, 2)}-${pad(day, 2)}`;
}

/** Also reads the spellings without hyphens or with a time that vCards use. */
export function birthdayParts(text) {
    const [found, year, month, day] = /^(?:(\d{4})-?|--)(\d\d)-?(\d\d)(?:$|[T ])/.exec(text) ?? [];
    return found ? {year: Number(year) || null, month: Number(month), day: Number(day)} : null;
}

export function isBirthday(text) {
    const parts = birthdayParts(text);
    return parts !== null && birthdayOn(parts) === text;
}
