import {MINUTE} from '../units.js';
import {wordsOf} from './words.js';

const OPERATOR = /(^|\s)(from|to|subject|has|is|before|after):\s?("[^"]*"?|\S*)/gi;
const DAY_FORMAT = /^(\d{4})(?:[-/.](\d{1,2})(?:[-/.](\d{1,2}))?)?$/;

const SWITCHES = {
    'has:attachment': {hasAttachment: true},
    'has:attachments': {hasAttachment: true},
    'is:unread': {read: false},
    'is:read': {read: true},
    'is:starred': {starred: true},
};

function startOfDay(typed, utcOffset) {
    const [, year, month = 1, day = 1] = DAY_FORMAT.exec(typed) ?? [];
    const start = new Date(Date.UTC(year, month - 1, day));
    const exists = start.getUTCMonth() === month - 1 && start.getUTCDate() === Number(day);
    return exists ? new Date(start - utcOffset * MINUTE) : null;
}

/**
 * Reads what was typed into the search bar. Each word must begin some word of the message.
 * `after:` takes in its day and `before:` leaves it out. Days are written with the year first, since 01/02/2026
 * means different days to different people; anything else sets `badDate`.
 * @param {number} utcOffset minutes by which the user's clock is ahead of UTC
 * @returns {{words: string[], from: string[], to: string[], subject: string[], hasAttachment?: true,
 *     read?: boolean, starred?: true, before?: Date, after?: Date, badDate?: string}}
 */
export function parseSearch(text, utcOffset = 0) {
    const search = {from: [], to: [], subject: []};
    const rest = text.replace(OPERATOR, (whole, space, typedName, value) => {
        const name = typedName.toLowerCase();
        if (name === 'has' || name === 'is') {
            const known = SWITCHES[`${name}:${value.toLowerCase()}`];
            if (!known) return whole;
            Object.assign(search, known);
        } else if (name === 'before' || name === 'after') {
            const day = startOfDay(value, utcOffset);
            if (value) Object.assign(search, day ? {[name]: day} : {badDate: value});
        } else {
            search[name].push(...wordsOf(value));
        }
        return ' ';
    });
    return {...search, words: wordsOf(rest)};
}
