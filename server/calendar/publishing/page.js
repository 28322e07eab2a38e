// The page behind a calendar's public link. It has no script, and loads nothing.
import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {startOfDay} from '../../../common/calendar/zones.js';
import {escapeHtml} from '../../../common/html/escape.js';
import {DAY} from '../../../common/units.js';
import {wordingFor} from '../../texts.js';

const STYLE = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const SHOWN_LENGTH = 1000;

function chooseLanguage(acceptLanguage = '') {
    const [locale = 'en'] = /(?<![\w-])(en|fr|de)(-[A-Z]{2})?(?![\w-])/.exec(acceptLanguage) ?? [];
    const formatter = (options) => new Intl.DateTimeFormat(locale, {...options, timeZone: 'UTC'}).format;
    return {
        ...wordingFor(locale),
        month: formatter({month: 'long', year: 'numeric'}),
        day: formatter({weekday: 'long', day: 'numeric', month: 'long'}),
        shortDay: formatter({day: 'numeric', month: 'short'}),
        clock: formatter({timeStyle: 'short'}),
    };
}

const shown = (text) => escapeHtml(text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text);
const quiet = (text) => (text ? `<p class="quiet">${shown(text)}</p>` : '');

function entryHtml({from, to, allDay, texts}, day, {t, shortDay, clock}) {
    const lastDay = startOfDay(Math.max(from, to - 1));
    const join = (...parts) => parts.filter(Boolean).join(' ');
    const start = join(from < day && shortDay(from), !allDay && clock(from)) || t('publicPage.allDay');
    const end = join(lastDay > day && `– ${shortDay(allDay ? lastDay : to)}`, !allDay && to > from && clock(to));
    const title = texts ? texts.title || t('publicPage.untitled') : t('publicPage.busy');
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
    const {t} = language;
    const link = (wall, label, sign) =>
        `<a href="?month=${new Date(wall).toISOString().slice(0, 7)}" aria-label="${label}">${sign}</a>`;
    const note = (text) => `<p class="note">${escapeHtml(text)}</p>`;
    const body = `
<p><a href="${feedUrl.replace(/^https?/, 'webcal')}">${t('publicPage.subscribe')}</a> · <a href="${feedUrl}">${t('publicPage.download')}</a></p>
<nav><h2>${language.month(month.first)}</h2>
${link(month.first - DAY, t('publicPage.earlier'), '‹')}${link(month.first + 31 * DAY, t('publicPage.later'), '›')}</nav>
${daysHtml(month, language) || note(t('publicPage.empty'))}${month.isCut ? note(t('publicPage.cut')) : ''}
${note(t('publicPage.timeZone', {zone: month.timeZone.replaceAll('_', ' ')}))}`;
    return page({title: month.name, body, color: month.color}, language);
}

export function missingPage(acceptLanguage) {
    const language = chooseLanguage(acceptLanguage);
    return page(
        {title: language.t('publicPage.missing'), body: quiet(language.t('publicPage.missingHint')), color: 'none'},
        language,
    );
}
