// In an export, a mailing list is a group card whose members are mailto: URIs (RFC 6350 §6.6.5).
import {readCard} from '../../common/contacts/vcard/read.js';
import {allNamed, escapeText, makeProperty, textOf, writeCard} from '../../common/contacts/vcard/syntax.js';

const MAILTO = /^mailto:/i;

export function writeListCard({id, name, memberEmails}) {
    const lines = [
        ['BEGIN', 'VCARD'],
        ['VERSION', '4.0'],
        ['UID', `urn:uuid:${id}`],
        ['KIND', 'group'],
        ['FN', escapeText(name)],
        ...memberEmails.map((address) => ['MEMBER', `mailto:${address}`]),
        ['X-LETTERLOCK-LIST', 'true'],
        ['END', 'VCARD'],
    ];
    return writeCard(lines.map(([name, value]) => makeProperty({name, value})));
}

/** The mailing list that a card stands for, or null. */
export function readListCard(card) {
    if (allNamed(card, 'X-LETTERLOCK-LIST').length === 0) return null;
    const members = allNamed(card, 'MEMBER').map((member) => textOf(member).replace(MAILTO, ''));
    return {name: readCard(card).name, memberEmails: members};
}
