import {domainToASCII} from 'node:url';
import {addressParser} from 'postal-mime';
import {isEmailAddress, normalizeAddress, splitAddress} from '../../../common/addresses.js';
import {invalid} from '../../../common/errors.js';

function checked({name, address}, typed) {
    const normal = normalizeAddress(address ?? '');
    if (!isEmailAddress(normal))
        throw invalid('address_format', `"${typed}" is not an email address.`, {address: typed});
    return {name: name ?? '', address: normal};
}

/** The people in a request's list of addresses, "Name <address>" texts and `{name, address}` objects. */
export function readPeople(entries) {
    return entries.flatMap((entry) => {
        if (typeof entry !== 'string') return checked(entry, entry.address);
        const people = /\p{Cc}/u.test(entry.trim()) ? [] : addressParser(entry, {flatten: true});
        // Addresses with only a space between them would be read as a name and an address, and one of them lost.
        const runsTogether = !entry.includes('<') && people.some(({name}) => name.includes('@'));
        return (people.length === 0 || runsTogether ? [{}] : people).map((person) => checked(person, entry));
    });
}

/** The form of an international address that every server takes. */
export function withAsciiDomain(address) {
    const {local, domain} = splitAddress(address);
    return `${local}@${domainToASCII(domain) || domain}`;
}
