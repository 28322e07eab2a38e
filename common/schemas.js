import * as z from 'zod';
import {isEmailAddress} from './addresses.js';
import {MAX_NAME_LENGTH} from './limits.js';

export const id = z.guid().toLowerCase();
export const idParams = z.object({id});

/** One line of text that names something. */
export const name = z
    .string()
    .trim()
    .min(1, 'name_missing')
    .max(MAX_NAME_LENGTH, 'name_too_long')
    .refine((text) => !/\p{Cc}/u.test(text), 'name_characters');

/** An address with its capitals kept. `code` is the error for anything else. */
export const addressAsTyped = (code = 'address_format') => z.string().trim().refine(isEmailAddress, code);
export const emailAddress = addressAsTyped().toLowerCase();

export const color = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'color_format');
export const right = z.enum(['read', 'write', 'manage']);

export const language = z.enum(['en', 'fr', 'de']);
/** A language, and perhaps the region that dates follow: `de` or `de-CH`. */
export const locale = z.string().regex(new RegExp(`^(${language.options.join('|')})(-[A-Z]{2})?$`));

export const pageOf = (item) => z.object({items: z.array(item), nextCursor: z.string().nullable()});

/** The answer of a list that is short enough to need no second page. */
export const wholePage = (items) => ({items, nextCursor: null});
