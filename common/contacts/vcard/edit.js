// An edit touches only the lines of the fields that changed. All others stay as they are, in their places.
import {birthdayParts} from '../birthdays.js';
import {keyProperty, publicKeyOf} from './embedded.js';
import {NO_YEAR, postalAddressOf, reachableAt, readCard, TYPE_PARAMETERS, typeOf} from './read.js';
import {
    allNamed,
    escapeText,
    firstNamed,
    makeProperty,
    parameterName,
    parameterValues,
    parseCard,
    partsOf,
    splitValue,
    textOf,
} from './syntax.js';

const ADDRESS_PARTS = ['street', 'city', 'region', 'postalCode', 'country'];

const structured = (parts) => parts.map(escapeText).join(';');
const versionOf = (card) => textOf(firstNamed(card, 'VERSION'));

/** Puts `wanted` where the first of `old` stood, or else at the end. */
function replace(card, old, wanted) {
    const leaving = new Set(old);
    const at = old.length > 0 ? card.indexOf(old[0]) : card.findLastIndex(({name}) => name === 'END');
    const edited = [...card.slice(0, at), ...wanted, ...card.slice(at).filter((property) => !leaving.has(property))];

    // Apple describes a property by further lines in its group, which mean nothing without it.
    const describes = ({name}) => name === 'X-ABLABEL' || name === 'X-ABADR';
    const emptied = new Set(old.map(({group}) => group).filter(Boolean));
    for (const property of edited) if (!describes(property)) emptied.delete(property.group);
    return edited.filter(({group}) => !emptied.has(group));
}

function setValue(card, name, value, old = allNamed(card, name).slice(0, 1)) {
    return replace(card, old, value ? [makeProperty({...old[0], name, value})] : []);
}

function withType(property, type) {
    if (!type || type === typeOf(property)) return property;
    const known = Object.values(TYPE_PARAMETERS);
    const others = parameterValues(property, 'TYPE').filter((value) => !known.includes(value));
    const types = [TYPE_PARAMETERS[type], ...others].filter((value) => value && /^[\w-]+$/.test(value));
    const parameters = property.parameters.filter((parameter) => parameterName(parameter) !== 'TYPE');
    if (types.length > 0) parameters.push(`TYPE=${types.join().toUpperCase()}`);
    return makeProperty({...property, parameters});
}

/**
 * Sets the properties called `name` to `wanted`, a list of `{value, type}`. One that stays keeps its lines, and a
 * corrected one keeps the parameters and the group of the value that stood in its position. One without a value,
 * such as an address that has only a LABEL, was never shown and is left alone.
 */
function setList(card, name, wanted, valueOf) {
    const old = allNamed(card, name).filter((property) => /[^;]/.test(valueOf(property)));
    const values = old.map(valueOf);
    const oldValues = [...new Set(values)];
    const holding = (value) => old.filter((_, at) => values[at] === value);
    const isWanted = (value) => wanted.some((entry) => entry.value === value);

    const properties = wanted.flatMap(({value, type}, position) => {
        if (wanted.findIndex((entry) => entry.value === value) < position) return [];
        const [kept, ...repeats] = holding(value);
        const inPlace = wanted.length >= oldValues.length && !isWanted(oldValues[position]);
        const corrected = inPlace ? holding(oldValues[position])[0] : undefined;
        // These two would go on describing the old value.
        const parameters = corrected?.parameters.filter((text) => !['VALUE', 'LABEL'].includes(parameterName(text)));
        return [withType(kept ?? makeProperty({group: corrected?.group, name, parameters, value}), type), ...repeats];
    });
    return replace(card, old, properties);
}

function setReachable(card, name, values, types = []) {
    const wanted = values.map((value, position) => ({value: escapeText(value), type: types[position]}));
    return setList(card, name, wanted, (property) => escapeText(reachableAt(property)));
}

function setAddresses(card, addresses) {
    const valueOf = (address) => structured(['', '', ...ADDRESS_PARTS.map((part) => address[part] ?? '')]);
    const wanted = addresses.map((address) => ({value: valueOf(address), type: address.type}));
    return setList(card, 'ADR', wanted, (property) => valueOf(postalAddressOf(property)));
}

/** Phones show the parts in N, not FN. Those that the new name still holds keep their roles. */
function nameParts(name, [family = '', , middle = '', prefix = '', suffix = '']) {
    let rest = ` ${name} `;
    const take = (part) => {
        if (!part || !rest.includes(` ${part} `)) return '';
        rest = rest.replace(` ${part} `, ' ');
        return part;
    };
    const kept = [family, middle, prefix, suffix].map(take);
    const words = rest.trim().split(/\s+/);
    return [kept[0] || (words.length > 1 ? words.pop() : ''), words.join(' '), ...kept.slice(1)];
}

function setName(card, name) {
    const parts = nameParts(name, partsOf(firstNamed(card, 'N')));
    return setValue(setValue(card, 'FN', escapeText(name)), 'N', structured(parts));
}

function setCompany(card, company) {
    const units = splitValue(firstNamed(card, 'ORG')?.value ?? '', ';').slice(1);
    return setValue(card, 'ORG', company || units.some(Boolean) ? [escapeText(company), ...units].join(';') : '');
}

function birthdayProperty(birthday, version) {
    if (version === '4.0') return {name: 'BDAY', value: birthday.replace(/(\d)-/g, '$1')};
    if (birthdayParts(birthday).year) return {name: 'BDAY', value: birthday};
    return {name: 'BDAY', parameters: [`X-APPLE-OMIT-YEAR=${NO_YEAR}`], value: NO_YEAR + birthday.slice(1)};
}

const setMade = (card, old, value, make) =>
    replace(card, old, value ? [makeProperty(make(value, versionOf(card)))] : []);

const SETTERS = {
    name: setName,
    company: setCompany,
    jobTitle: (card, title) => setValue(card, 'TITLE', escapeText(title)),
    emails: (card, emails, {emailTypes}) => setReachable(card, 'EMAIL', emails, emailTypes),
    phones: (card, phones, {phoneTypes}) => setReachable(card, 'TEL', phones, phoneTypes),
    addresses: setAddresses,
    birthday: (card, birthday) => setMade(card, allNamed(card, 'BDAY'), birthday, birthdayProperty),
    categories: (card, names) =>
        setValue(card, 'CATEGORIES', names.map(escapeText).join(), allNamed(card, 'CATEGORIES')),
    comment: (card, comment) => setValue(card, 'NOTE', escapeText(comment), allNamed(card, 'NOTE')),
    publicKey: (card, key) => setMade(card, allNamed(card, 'KEY').filter(publicKeyOf), key, keyProperty),
};
const TYPES_OF = {emails: 'emailTypes', phones: 'phoneTypes'};

/** The card's properties after `changes`, which has any of the fields that `readCard` gives. */
export function editCard(card, changes) {
    const before = readCard(card);
    const differs = (field) =>
        changes[field] !== undefined && JSON.stringify(changes[field]) !== JSON.stringify(before[field]);
    return Object.keys(SETTERS)
        .filter((field) => differs(field) || differs(TYPES_OF[field]))
        .reduce((edited, field) => SETTERS[field](edited, {...before, ...changes}[field], changes), card);
}

/** A card in version 3.0, which every CardDAV client reads, around `properties`. */
export function newCard(properties = []) {
    return replace(parseCard('BEGIN:VCARD\nVERSION:3.0\nEND:VCARD'), [], properties);
}

/** Adds what CardDAV clients require and files often lack: a UID and a name to show. */
export function completeCard(card, uid) {
    const has = (name) => textOf(firstNamed(card, name));
    const named = has('FN') ? card : setValue(card, 'FN', escapeText(readCard(card).name));
    const parted = has('N') || versionOf(card) === '4.0' ? named : setValue(named, 'N', ';;;;');
    return has('UID') === uid ? parted : setValue(parted, 'UID', escapeText(uid));
}

export const markRevised = (card, time) => setValue(card, 'REV', time.toISOString().replace(/[-:]|\.\d+/g, ''));
