import {DAY, KB} from '@/common/units';

const SIZE_UNITS = {fr: ['o', 'Ko', 'Mo', 'Go', 'To'], default: ['B', 'KB', 'MB', 'GB', 'TB']};

let locale = 'en-US';
// Building a formatter costs more than a hundred uses of it.
const formatters = new Map();

/** The language and region that dates and numbers follow, such as `en-GB`. */
export const currentLocale = () => locale;

export function setLocale(tag) {
    locale = tag;
    formatters.clear();
}

function formatter(Kind, options) {
    const key = JSON.stringify(options);
    if (!formatters.has(key)) formatters.set(key, new Kind(locale, options));
    return formatters.get(key);
}

export function formatNumber(number, options = {maximumFractionDigits: 1}) {
    return formatter(Intl.NumberFormat, options).format(number);
}

export function formatSize(bytes) {
    const units = SIZE_UNITS[locale.slice(0, 2)] ?? SIZE_UNITS.default;
    let power = 0;
    while (power < units.length - 1 && Math.round(bytes / KB ** power) >= KB) power += 1;
    const amount = bytes / KB ** power;
    return `${formatNumber(amount, {maximumFractionDigits: amount < 100 ? 1 : 0})}\u00a0${units[power]}`;
}

const DATE = {year: 'numeric', month: 'short', day: 'numeric'};
const TIME = {hour: 'numeric', minute: '2-digit'};

/** Each takes a Date, an ISO string or milliseconds. */
export const formatDate = (date, options = DATE) => formatter(Intl.DateTimeFormat, options).format(new Date(date));
export const formatTime = (date) => formatDate(date, TIME);
export const formatDateTime = (date) => formatDate(date, {...DATE, ...TIME});

/** As short as is clear: the time today, the weekday for a week, then the date. */
export function formatListDate(value, now = new Date()) {
    const date = new Date(value);
    const midnight = (moment) => new Date(moment).setHours(0, 0, 0, 0);
    const daysAgo = Math.round((midnight(now) - midnight(date)) / DAY);
    if (daysAgo === 0) return formatTime(date);
    if (daysAgo > 0 && daysAgo < 7) return formatDate(date, {weekday: 'short'});
    return formatDate(date, date.getFullYear() === now.getFullYear() ? {month: 'short', day: 'numeric'} : DATE);
}
