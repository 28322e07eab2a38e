// What the columns of Google's and Outlook's exports mean. Outlook translates its headings; those of its English,
// French and German editions are known here. Headings are compared without case, accents, spaces or punctuation.
import {foldText} from '../../../common/mail/words.js';

const FIELDS = {
    name: /^(name|fullname|displayname)$/,
    prefix: /^(nameprefix|title|anrede|titre)$/,
    given: /^(firstname|givenname|vorname|prenom)$/,
    middle: /^(middlename|additionalname|weiterevornamen|deuxiemeprenom)$/,
    family: /^(lastname|familyname|surname|nachname|nom)$/,
    suffix: /^(name)?suffixe?$/,
    nickname: /^(nickname|spitzname|surnom)$/,
    company: /^(company|organi[sz]ation(1?name)?|firma|societe)$/,
    department: /^((organization1?)?department|abteilung|service)$/,
    jobTitle: /^(jobtitle|organization1?title|position)$/,
    birthday: /^(birthday|geburtstag|anniversaire)$/,
    comment: /^(notes?|comments?|notizen)$/,
    categories: /^(labels|groupmembership|categories|kategorien)$/,
};

const REACHABLE = {
    EMAIL: /^(email\d*(address|adresse)?|adressede(messagerie|courrier)\d*)$/,
    TEL: /(phone|fax)(number)?\d*$|^(pager|mobile|callback|isdn|telex)$|tele(fon|phone|copie)|^(fax|tel$|telmobile)/,
    URL: /^(personal)?(webpage|website|webseite|pageweb)$/,
};
const NUMBERED = {email: 'EMAIL', phone: 'TEL', website: 'URL', address: 'ADR'};

/** In the order of an ADR's parts. */
export const ADDRESS_PARTS = {
    box: /pobox|postfach/,
    extended: /extendedaddress/,
    street: /street|^strasse|^rue/,
    city: /city$|^ort|^ville|weitererort/,
    region: /state$|^region|^depregion/,
    postalCode: /postalcode|zip(code)?$|postleitzahl|^codepostal/,
    country: /country|^land(region|$)|^pays/,
};

const TYPES = {
    fax: /fax|telecopie/,
    pager: /pager/,
    cell: /mobil|cell/,
    work: /work|business|company|geschaftlich|bureau/,
    home: /home|privat|domicile/,
};

const simplify = (heading) => foldText(heading).replace(/[^a-z\d]/g, '');
const keyMatching = (patterns, text) => Object.keys(patterns).find((key) => patterns[key].test(text));

/** The vCard TYPE values that a heading, or a label in one of Google's cells, speaks of. */
export const typesIn = (text) => Object.keys(TYPES).filter((type) => TYPES[type].test(simplify(text)));

/**
 * @returns {{field} | {name, group, part, types} | null} a single field, or one `part` of the property called `name`
 * that the columns of one `group` make together; null for a column with no place in a vCard
 */
export function meaningOf(heading) {
    const text = simplify(heading);
    const field = keyMatching(FIELDS, text);
    if (field) return {field};

    const [, kind, number, rest] = /^(email|phone|website|address)(\d+)(.+)$/.exec(text) ?? [];
    const labelPart = {type: 'label', label: 'label', value: 'value', formatted: 'value'}[rest];
    if (labelPart || kind === 'address') {
        const part = labelPart ?? keyMatching(ADDRESS_PARTS, rest);
        return part ? {name: NUMBERED[kind], group: kind + number, part, types: []} : null;
    }

    const types = typesIn(heading);
    const name = keyMatching(REACHABLE, text);
    if (name) return {name, group: text, part: 'value', types};
    const part = keyMatching(ADDRESS_PARTS, text);
    return part ? {name: 'ADR', group: `address ${types}`, part, types} : null;
}
