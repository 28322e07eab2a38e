import {DRAFT, FLAGGED, SEEN} from '../store/flagBits.js';

// Google Takeout writes its own labels in the account's language: here English, French, German and Spanish.
// A message goes to the first of these folders that it has the label of.
const FOLDERS = {
    Trash: /^(trash|bin|corbeille|papierkorb|papelera)$/i,
    Spam: /^spam$/i,
    Drafts: /^(drafts?|brouillons?|entw(ürfe|urf)|borrador(es)?)$/i,
    Inbox: /^(inbox|boîte de réception|posteingang|recibidos)$/i,
    Sent: /^(sent|(messages )?envoyés?|gesendet|enviados?)$/i,
};
const UNREAD = /^(unread|non lus?|ungelesen|no leídos?)$/i;
const STARRED = /^(starred|(messages )?suivis?|favoris|markiert|destacados?)$/i;
const AUTOMATIC =
    /^(archived|archivés?|archiviert|archivados?|opened|ouverts?|geöffnet|abiertos?|important(es?)?|wichtig|(category|catégorie|kategorie|categoría)[\s_:].*|imap_.*)$/i;

const GOOGLES_OWN = [...Object.values(FOLDERS), UNREAD, STARRED, AUTOMATIC];

/** @param {string} header the labels with commas between them; one that holds a comma is in quotes */
export function filingByGmailLabels(header) {
    const names = (header.match(/\s*"(?:[^"]|"")*"|[^,]+/g) ?? []).map((name) =>
        name.trim().replace(/^"(.*)"$/, (_, quoted) => quoted.replaceAll('""', '"')),
    );
    const has = (label) => names.some((name) => label.test(name));
    const folder = Object.keys(FOLDERS).find((name) => has(FOLDERS[name])) ?? 'Archive';
    return {
        path: [folder],
        flags: (has(UNREAD) ? 0 : SEEN) | (has(STARRED) ? FLAGGED : 0) | (folder === 'Drafts' ? DRAFT : 0),
        labels: names.filter((name) => name && !GOOGLES_OWN.some((label) => label.test(name))).map((name) => ({name})),
    };
}
