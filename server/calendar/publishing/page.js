// The page behind a calendar's public link. It has no script, and loads nothing.
import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {startOfDay} from '../../../common/calendar/zones.js';
import {escapeHtml} from '../../../common/html/escape.js';
import {DAY} from '../../../common/units.js';

const STYLE = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const SHOWN_LENGTH = 1000;
const WORDS = Object.fromEntries(
    ['en', 'fr', 'de'].map((language) => {
        const file = new URL(`../../../assets/locales/${language}/calendar.json`, import.meta.url);
        return [language, JSON.parse(readFileSync(file)).publicPage];
    }),
);

function chooseLanguage(acceptLanguage = '') {
    const [locale = 'en', language = 'en'] = /(?<![\w-])(en|fr|de)(-[A-Z]{2})?(?![\w-])/.exec(acceptLanguage) ?? [];
    const formatter = (options) => new Intl.DateTimeFormat(locale, {...options, timeZone: 'UTC'}).format;
    return {
        locale,
        words: WORDS[language],
        month: formatter({month: 'long', year: 'numeric'}),
        day: formatter({weekday: 'long', day: 'numeric', month: 'long'}),
        shortDay: formatter({day: 'numeric', month: 'short'}),
        clock: formatter({timeStyle: 'short'}),
    };
}

const shown = (text) => escapeHtml(text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text);
const quiet = (text) => (text ? `<p class="quiet">${shown(text)}</p>` : '');

function entryHtml({from, to, allDay, texts}, day, {words, shortDay, clock}) {
    const lastDay = startOfDay(Math.max(from, to - 1));
    const join = (...parts) => parts.filter(Boolean).join(' ');
    const start = join(from < day && shortDay(from), !allDay && clock(from)) || words.allDay;
    const end = join(lastDay > day && `– ${shortDay(allDay ? lastDay : to)}`, !allDay && to > from && clock(to));
    const title = texts ? texts.title || words.untitled : words.busy;
    const details = `<p><strong>${shown(title)}</strong></p>${quiet(texts?.location)}${quiet(texts?.description)}`;
    return `<li><div><p>${start}</p>${quiet(end)}</div><div>${details}</div></li>`;
}

function daysHtml({entries, first, today}, language) {
    const days = new Map();
    for (const entry of entries) {
        const day = Math.max(first, startOfDay(entry.from));
        days.set(day, (days.get(day) ?? '') + entryHtml(entry, day, language));
    }
    const heading = (day) => `<h3${day === today ? ' aria-current="date"' : ''}>${language.day(day)}</h3>`;
    return [...days].map(([day, items]) => `${heading(day)}<ul>${items}</ul>`).join('\n');
}

/** @returns {{html: string, styleSource: string}} `styleSource` lets a security policy allow the page's style */
function page({title, body, color}, {locale}) {
    const style = `${STYLE}body { --calendar: ${color}; }`;
    const html = `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<style>${style}</style>
<main><h1 dir="auto">${escapeHtml(title)}</h1>${body}</main>
</html>`;
    return {html, styleSource: `'sha256-${hash('sha256', style, 'base64')}'`};
}

/** @param month as `publishedMonth` returns it */
export function monthPage(month, acceptLanguage) {
    const {feedUrl} = month;
    const language = chooseLanguage(acceptLanguage);
    const {words} = language;
    const link = (wall, label, sign) =>
        `<a href="?month=${new Date(wall).toISOString().slice(0, 7)}" aria-label="${label}">${sign}</a>`;
    const note = (text) => `<p class="note">${escapeHtml(text)}</p>`;
    const body = `
<p><a href="${feedUrl.replace(/^https?/, 'webcal')}">${words.subscribe}</a> · <a href="${feedUrl}">${words.download}</a></p>
<nav><h2>${language.month(month.first)}</h2>
${link(month.first - DAY, words.earlier, '‹')}${link(month.first + 31 * DAY, words.later, '›')}</nav>
${daysHtml(month, language) || note(words.empty)}${month.isCut ? note(words.cut) : ''}
${note(words.timeZone.replace('{{zone}}', month.timeZone.replaceAll('_', ' ')))}`;
    return page({title: month.name, body, color: month.color}, language);
}

export function missingPage(acceptLanguage) {
    const language = chooseLanguage(acceptLanguage);
    return page({title: language.words.missing, body: quiet(language.words.missingHint), color: 'none'}, language);
}
