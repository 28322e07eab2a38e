import {encode} from 'html-entities';

/** Makes text safe between tags and inside a quoted attribute. */
export const escapeHtml = (text) => encode(text, {mode: 'specialChars'});

/** The tags and style sheets of cleaned HTML, where `<` and `>` stand nowhere else. */
export const MARKUP = /<style>[^<]*|<[^>]*>/g;
