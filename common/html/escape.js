import {escapeUTF8} from 'entities/escape';

/** Makes text safe between tags and inside a quoted attribute. */
export const escapeHtml = (text) => escapeUTF8(text ?? '');

/** The tags and style sheets of cleaned HTML, where `<` and `>` stand nowhere else. */
export const MARKUP = /<style>[^<]*|<[^>]*>/g;
