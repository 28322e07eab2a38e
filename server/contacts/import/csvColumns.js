// What the columns of a file of contacts mean: those that Google, Outlook and Thunderbird export, and those that
// people type into a spreadsheet, in English, French and German. Headings are compared without case, accents, spaces
// or punctuation.
import {foldText} from '../../../common/mail/words.js';

const LONGEST_HEADING = 100;

const whole = (...spellings) => new RegExp(`^(${spellings.join('|')})$`);

const FIELDS = {
    name: whole('(full|display|contact|anzeige|vollstandiger)?name', 'nom(complet|aafficher|affiche)'),
    prefix: whole('(name)?prefix|salutation|title|anrede|titre|civilite'),
    given: whole('first(name)?|givenname|forename|vorname|prenom'),
    middle: whole('middle(name)?|additionalname|weiterevornamen|deuxiemeprenom'),
    family: whole('last(name)?|(family|sur|nach|familien)name|nom(defamille)?'),
    suffix: whole('(name)?suffixe?'),
    nickname: whole('nickname|spitzname|surnom'),
    company: whole('(company|organi[sz]ation)(1?name)?|firma|unternehmen|societe|entreprise'),
    department: whole('(organization1?)?department|abteilung|service'),
    jobTitle: whole('jobtitle|organization1?title|position|arbeitstitel|fonction'),
    birthday: whole('birthday|birthdate|dateofbirth|dob|geburts(tag|datum)|anniversaire|(date|jour)denaissance'),
    birthMonth: whole('birthmonth|geburtsmonat|moisdenaissance'),
    birthYear: whole('birthyear|geburtsjahr|anneedenaissance'),
    comment: whole('notes?|comments?|remarks?|notiz(en)?|bemerkung(en)?|kommentar|commentaires?'),
    categories: whole('labels?|tags?|groups?|groupmembership|categor(y|ies?)|kategorien?'),
};

// A word that tells one of a contact's addresses from another. With any other, the address may be someone else's.
const WHICH =
    '(primary|secondary|alternat(iv)?e|other|contact|personal|private?|home|work|office|business|primare|sekundare|' +
    'geschaftlich|dienstlich|principale|secondaire|privee|professionnelle)?';
const oneOfSeveral = (...spellings) => whole(`${WHICH}(${spellings.join('|')})${WHICH}\\d*`);

const REACHABLE = {
    EMAIL: oneOfSeveral(
        'e?mail\\d*(address(es)?|adresse|id|s)?|courriel',
        'adresse(e?mail|electronique|de(messagerie|courrier))',
    ),
    TEL: whole(
        `.*(phone|fax|pager|mobile?|cell|handy|portable)(s|no|nr|numbers?|nummer)?${WHICH}\\d*`,
        '(.*tele(fon|phone|copie)|fax|tel(mobil|privat|dienstlich|perso|pro)).*',
        '(callback|isdn|telex|tel|contactnumber)\\d*',
    ),
    URL: oneOfSeveral('webpage|website|webseite|homepage|pageweb|siteweb|url'),
};
const NUMBERED = {email: 'EMAIL', phone: 'TEL', website: 'URL', address: 'ADR'};

/** In the order of an ADR's parts. */
export const ADDRESS_PARTS = {
    box: /pobox|postfach/,
    extended: /extendedaddress/,
    street: /street|^strasse|^rue/,
    city: /(^|home|work|business|other|address)(city|town)$|^(privat|dienstlich|weiterer|wohn)?ort|^stadt|^ville/,
    region: /(state|province|county)$|^region|^depregion|bundesland/,
    postalCode: /post(al)?code|zip(code)?$|postleitzahl|^plz|^codepostal/,
    country: /country(?!code)|^(privat|dienstlich)?land(region|$)|^pays/,
};
const ADDRESS_LINE = oneOfSeveral('(postal|mailing)?address(line)?|adresse|anschrift');

const TYPES = {
    fax: /fax|telecopie/,
    pager: /pager/,
    cell: /mobil|cell|handy|portable/,
    work: /work|business|company|office|geschaftlich|dienstlich|bureau|professionnel/,
    home: /home(?!page)|priv(at|e)|domicile/,
};

const simplify = (heading) => foldText(heading.slice(0, LONGEST_HEADING)).replace(/[^a-z\d]/g, '');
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
    const part = ADDRESS_LINE.test(text) ? 'street' : keyMatching(ADDRESS_PARTS, text);
    return part ? {name: 'ADR', group: `address ${types}`, part, types} : null;
}

/** Each column as `{heading, meaning}`. "Title" is Dr or Ms, except after the name and with no job title beside it. */
export function columnsOf(headings) {
    const columns = headings.map((heading) => ({
        heading: heading.slice(0, LONGEST_HEADING),
        meaning: meaningOf(heading),
    }));
    const placeOf = (...fields) => columns.findIndex(({meaning}) => fields.includes(meaning?.field));
    const title = columns.slice(placeOf('name', 'given', 'family')).find(({heading}) => simplify(heading) === 'title');
    if (title && placeOf('jobTitle', 'suffix') < 0) title.meaning = {field: 'jobTitle'};
    return columns;
}
