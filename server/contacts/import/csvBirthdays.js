// Outlook writes dates as the computer's region does, so 6/5/1984 is in June or in May. Only the file's other dates
// can say which.
import {birthdayOn, birthdayParts} from '../../../common/contacts/birthdays.js';

const YEAR_LAST = /^(\d\d?)([./-]) ?(\d\d?)\2 ?(\d{4})(?:$| )/;
const YEAR_FIRST = /^(\d{4})[./-](\d\d?)[./-](\d\d?)(?:$|[T ])/;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** As a spreadsheet may write it: "12-Apr-1990" or "April 12, 1990". */
function partsWithMonthName(text) {
    const month = MONTHS.indexOf(/[a-z]{3}/.exec(text.toLowerCase())?.[0]) + 1;
    const days = text.match(/\b\d\d?(?!\d)/g);
    return month && days?.length === 1 ? {year: /\d{4}/.exec(text)?.[0], month, day: days[0]} : null;
}

/** How Outlook writes that there is no date. */
export const isNoDate = (text) => /^[0./-]*$/.test(text);

/** @returns {(text: string) => string | null} reads one of `texts`, or gives null if it cannot be sure */
export function birthdayReader(texts) {
    const dates = texts.map((text) => YEAR_LAST.exec(text)).filter(Boolean);
    const dayFirst = dates.some(([, first, separator]) => first > 12 || separator === '.');
    const monthFirst = dates.some(([, , , second]) => second > 12);

    return (text) => {
        const [, year, month, day] = YEAR_FIRST.exec(text) ?? [];
        const parts = year ? {year, month, day} : (birthdayParts(text) ?? partsWithMonthName(text));
        if (parts) return birthdayOn(parts);

        const [found, first, , second, last] = YEAR_LAST.exec(text) ?? [];
        if (!found) return null;
        const byDay = birthdayOn({year: last, month: second, day: first});
        const byMonth = birthdayOn({year: last, month: first, day: second});
        if (!byDay || !byMonth || byDay === byMonth) return byDay ?? byMonth;
        return dayFirst === monthFirst ? null : dayFirst ? byDay : byMonth;
    };
}
