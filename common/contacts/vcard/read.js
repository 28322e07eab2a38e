import {birthdayOn, birthdayParts} from '../birthdays.js';
import {publicKeyOf} from './embedded.js';
import {allNamed, firstNamed, parameterValues, partsOf, textOf} from './syntax.js';

/** Version 3.0 cannot leave the year out, so Apple writes this one, and others follow. */
export const NO_YEAR = 1604;

/** The TYPE parameter for each of our types, the most telling first. */
export const TYPE_PARAMETERS = {fax: 'fax', pager: 'pager', mobile: 'cell', work: 'work', home: 'home'};

// Chinese, Japanese and Korean names. Katakana is left out, as it spells foreign ones.
const FAMILY_NAME_FIRST = /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Hangul}]+$/u;
const FRAME = ['BEGIN', 'VERSION', 'PRODID', 'UID', 'REV', 'END', ''];

export const isEmptyCard = (card) => card.every(({name, value}) => FRAME.includes(name) || !/[^;\s]/.test(value));

const joinFilled = (parts, separator) => parts.filter(Boolean).join(separator);
const unique = (values) => [...new Set(values)].filter(Boolean);

export function typeOf(property) {
    const given = parameterValues(property, 'TYPE');
    return Object.keys(TYPE_PARAMETERS).find((type) => given.includes(TYPE_PARAMETERS[type])) ?? 'other';
}

/** The value of an EMAIL or a TEL, which version 4.0 may write as a URI, and Android with a name before it. */
export const reachableAt = (property) => textOf(property).replace(/^(?:mailto|tel):|^[^<]*<([^<>@]+@[^<>@]+)>$/i, '$1');

export const uidOf = (property) => textOf(property).replace(/^urn:uuid:/i, '');

export function postalAddressOf(property) {
    const [box, extended, street, city = '', region = '', postalCode = '', country = '', whole] = partsOf(property);
    // Google adds the address as one text, and may leave its parts empty.
    const lines = street || city || !whole ? [street, extended, box] : [whole];
    return {
        type: typeOf(property),
        street: joinFilled(lines, '\n'),
        city,
        region,
        postalCode,
        country,
    };
}

const isFilledAddress = ({type: _type, ...parts}) => Object.values(parts).some(Boolean);

/** The name that the parts of an N spell. */
export function spelledName([family, given, middle, prefix, suffix]) {
    const eastern = joinFilled([family, middle, given], '');
    return joinFilled(
        [prefix, ...(FAMILY_NAME_FIRST.test(eastern) ? [eastern] : [given, middle, family]), suffix],
        ' ',
    );
}

function birthdayOf(property) {
    const parts = birthdayParts(textOf(property));
    if (!parts) return null;
    const standsIn = [NO_YEAR, ...parameterValues(property, 'X-APPLE-OMIT-YEAR').map(Number)].includes(parts.year);
    return birthdayOn(standsIn ? {...parts, year: null} : parts);
}

function typedValues(properties) {
    const types = new Map();
    for (const property of properties) {
        const value = reachableAt(property);
        if (value && !types.has(value)) types.set(value, typeOf(property));
    }
    return [[...types.keys()], [...types.values()]];
}

/** A contact's fields from the properties of its card. The photo is read apart, as only one screen needs it. */
export function readCard(properties) {
    const first = (...names) => firstNamed(properties, ...names);
    const all = (name) => allNamed(properties, name);
    const [emails, emailTypes] = typedValues(all('EMAIL'));
    const [phones, phoneTypes] = typedValues(all('TEL'));
    const company = partsOf(first('ORG'))[0] ?? '';
    const ownName = textOf(first('FN')) || spelledName(partsOf(first('N')));
    const nickname = textOf(first('NICKNAME'));

    return {
        kind: textOf(first('KIND', 'X-ADDRESSBOOKSERVER-KIND')).toLowerCase() === 'group' ? 'group' : 'individual',
        name: ownName || nickname || company || emails[0] || phones[0] || '',
        nickname,
        emails,
        emailTypes,
        phones,
        phoneTypes,
        company,
        jobTitle: textOf(first('TITLE')),
        addresses: all('ADR').map(postalAddressOf).filter(isFilledAddress),
        birthday: birthdayOf(first('BDAY')),
        categories: unique(all('CATEGORIES').flatMap((property) => partsOf(property, ','))),
        comment: unique(all('NOTE').map(textOf)).join('\n\n'),
        publicKey: all('KEY').map(publicKeyOf).find(Boolean) ?? null,
    };
}
