// The editor's values, and the way between them and the API's fields.
import * as z from 'zod';
import {isEmailAddress} from '@/common/addresses';
import {birthdayOn, birthdayParts} from '@/common/contacts/birthdays';
import {contactFields, shortText} from '@/common/contacts/schemas';

const typed = (value) => z.array(z.object({value, type: z.string()}));

function birthdayOf({day, month, year}) {
    return /^\d\d?$/.test(day) && /^(\d{4})?$/.test(year) && month ? birthdayOn({year, month, day}) : null;
}

/** What another program stored as an email address may stay, whatever it is. */
export const contactForm = ({id, emails}) =>
    contactFields.omit({emailTypes: true, phoneTypes: true}).extend({
        bookId: z.string(),
        emails: typed(
            shortText.refine(
                (text) => !text || isEmailAddress(text) || (id && emails.includes(text)),
                'contact_email_format',
            ),
        ),
        phones: typed(shortText),
        birthday: z
            .object({day: z.string().trim(), month: z.number(), year: z.string().trim()})
            .refine((parts) => !Object.values(parts).some(Boolean) || birthdayOf(parts), 'contact_birthday_format'),
    });

const paired = (values, types, usual) => values.map((value, at) => ({value, type: types[at] ?? usual}));

/** `contact` may be a few fields for a new one, which starts with room for an email address and a phone number. */
export function toForm(contact) {
    const {bookId, name = '', company = '', jobTitle = '', comment = '', addresses = [], labelIds = []} = contact;
    const {emails = [''], emailTypes = [], phones = [''], phoneTypes = [], publicKey = null} = contact;
    const {day = '', month = 0, year} = birthdayParts(contact.birthday ?? '') ?? {};
    return {
        ...{bookId, name, company, jobTitle, comment, addresses, labelIds, publicKey},
        emails: paired(emails, emailTypes, 'home'),
        phones: paired(phones, phoneTypes, 'mobile'),
        birthday: {day: String(day), month, year: String(year ?? '')},
    };
}

export function fromForm(values) {
    const [emails, phones] = [values.emails, values.phones].map((rows) => rows.filter(({value}) => value));
    return {
        ...values,
        emails: emails.map(({value}) => value),
        emailTypes: emails.map(({type}) => type),
        phones: phones.map(({value}) => value),
        phoneTypes: phones.map(({type}) => type),
        addresses: values.addresses.filter(({type: _type, ...parts}) => Object.values(parts).some(Boolean)),
        birthday: birthdayOf(values.birthday),
    };
}

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const missingFrom = (list) => (item) => !list.some((other) => same(item, other));

/** The user's edits of `base`, made again on the `newer` values that someone else saved meanwhile. */
export function reapplyEdits(base, mine, newer) {
    function merge(field) {
        const [was, ours, theirs] = [base[field], mine[field], newer[field]];
        if (same(ours, was) || same(ours, theirs)) return theirs;
        if (same(theirs, was)) return ours;
        if (!Array.isArray(ours)) return field === 'comment' ? `${theirs}\n\n${ours}` : ours;
        const removed = was.filter(missingFrom(ours));
        return [...theirs.filter(missingFrom(removed)), ...ours.filter(missingFrom([...was, ...theirs]))];
    }
    return Object.fromEntries(Object.keys(newer).map((field) => [field, merge(field)]));
}
