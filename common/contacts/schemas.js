import * as z from 'zod';
import {normalizeAddress} from '../addresses.js';
import {MAX_ARMORED_KEY_LENGTH, MAX_COMMENT_LENGTH, MAX_CONTACT_VALUES, MAX_LIST_MEMBERS} from '../limits.js';
import {addressAsTyped, id, name, right} from '../schemas.js';
import {isBirthday} from './birthdays.js';

export const PLACE_TYPES = ['home', 'work', 'other'];
export const PHONE_TYPES = ['mobile', 'home', 'work', 'fax', 'pager', 'other'];

const MAX_FIELD_LENGTH = 1000;

export const shortText = z.string().trim().max(MAX_FIELD_LENGTH, 'contact_text_too_long');
const contactEmail = addressAsTyped('contact_email_format');
const valueType = z.enum(PHONE_TYPES);
const several = (value) => z.array(value).max(MAX_CONTACT_VALUES, 'contact_too_many_values');

const publicKey = z
    .string()
    .max(MAX_ARMORED_KEY_LENGTH, 'contact_key_format')
    .refine((text) => !text.includes('PRIVATE KEY'), 'contact_key_private')
    .refine((text) => text.includes('-----BEGIN PGP PUBLIC KEY BLOCK-----'), 'contact_key_format');

const postalAddress = z.object({
    type: valueType.default('other'),
    street: shortText.default(''),
    city: shortText.default(''),
    region: shortText.default(''),
    postalCode: shortText.default(''),
    country: shortText.default(''),
});

/** What can be edited. `emailTypes` and `phoneTypes` hold the type of the value in the same position. */
export const contactFields = z.object({
    name: shortText,
    company: shortText,
    jobTitle: shortText,
    emails: several(contactEmail),
    emailTypes: several(valueType),
    phones: several(shortText.min(1, 'contact_phone_missing')),
    phoneTypes: several(valueType),
    addresses: several(postalAddress),
    birthday: z.string().refine(isBirthday, 'contact_birthday_format').nullable(),
    labelIds: several(id),
    comment: z.string().trim().max(MAX_COMMENT_LENGTH, 'contact_text_too_long'),
    publicKey: publicKey.nullable(),
});

/** Without `bookId` it goes into the personal book. */
export const newContact = contactFields.extend({bookId: id}).partial();

/**
 * `version` is that of the copy that was edited, and another `bookId` moves the contact. Of the `emails`, only new
 * ones must be addresses: other programs store any text there.
 */
export const contactChanges = newContact.extend({version: z.string(), emails: several(shortText)}).partial();

export const contact = contactFields.extend({
    id,
    bookId: id,
    bookName: z.string(),
    version: z.string(),
    kind: z.enum(['individual', 'group']),
    // Other programs write these, and are held to none of the rules for an edit.
    name: z.string(),
    nickname: z.string(),
    emails: z.array(z.string()),
    categories: z.array(z.string()),
});

/** `photo` is a data URI, and `members` are those of a group. */
export const contactInFull = contact.extend({
    photo: z.string().nullable(),
    members: z.array(z.object({id, name: z.string()})),
});

export const contactQuery = z.object({
    bookId: id.or(z.literal('')).optional(),
    q: z.string().max(MAX_FIELD_LENGTH).default(''),
    cursor: z.string().optional(),
    limit: z.coerce.number().int().min(1).max(5000).default(200),
});

export const contactKey = z.object({address: contactEmail, name: shortText.optional(), publicKey});

export const newAddressBook = z.object({name, workspaceId: id.nullish()});

export const addressBook = z.object({
    id,
    ownerId: id,
    workspaceId: id.nullable(),
    name: z.string(),
    personal: z.boolean(),
    right,
    change: z.number(),
});

/** With `whole`, `items` are all that the book holds, and the caller drops what it had. */
export const bookChanges = z.object({
    change: z.number(),
    whole: z.boolean(),
    items: z.array(contact),
    removedIds: z.array(id),
});

const remarks = z.array(z.object({name: z.string(), reason: z.string()}));
export const contactImportReport = z.object({
    added: z.number(),
    updated: z.number(),
    duplicates: z.number(),
    skipped: remarks,
    warnings: remarks,
});

export const mailingListFields = z.object({
    name,
    memberEmails: z
        .array(contactEmail)
        .overwrite((addresses) => [...new Set(addresses.map(normalizeAddress))])
        .max(MAX_LIST_MEMBERS, 'too_many_list_members'),
});

export const mailingList = z.object({id, ownerId: id, name: z.string(), memberEmails: z.array(z.string())});
