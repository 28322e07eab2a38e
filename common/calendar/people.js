import {normalizeAddress} from '../addresses.js';

const PARTSTATS = {needsAction: 'NEEDS-ACTION', accepted: 'ACCEPTED', declined: 'DECLINED', tentative: 'TENTATIVE'};

/** The address on an ORGANIZER or ATTENDEE line. Apple's programs put it in EMAIL beside an id of their own. */
export function addressOf({value, params}) {
    const isMailto = /^\s*mailto:/i.test(value);
    return normalizeAddress(isMailto ? value.replace(/mailto:/i, '') : (params.email ?? value));
}

/**
 * Whether mail from `sender` is the organiser's. iCloud writes for all its users from one address, and names each
 * by an alias that only it gives out. A SENT-BY does not count: anybody can write one.
 */
export const speaksFor = (sender, organizer) =>
    sender === organizer || (sender === 'noreply@email.apple.com' && Boolean(organizer?.endsWith('@imip.me.com')));

/** Some programs escape a name as if it were a property's text. */
export const nameOf = ({params}) => params.cn?.replace(/\\([,;])/g, '$1') ?? null;

export function statusOf({params}) {
    return Object.keys(PARTSTATS).find((key) => PARTSTATS[key] === params.partstat?.toUpperCase()) ?? 'needsAction';
}

export function withStatus(attendee, status) {
    return attendee.withParams({partstat: PARTSTATS[status], rsvp: status === 'needsAction' ? 'TRUE' : null});
}

export const findAttendee = (event, address) => event.all('ATTENDEE').find((line) => addressOf(line) === address);

/** Sets one person's answer, and lists them if they were invited through a group's address. */
export function setStatus(event, address, status) {
    if (!findAttendee(event, address)) event.add('ATTENDEE', `mailto:${address}`);
    return event.update('ATTENDEE', (line) => (addressOf(line) === address ? withStatus(line, status) : line));
}

/** Invites and uninvites people. With the first guest the author becomes the organiser, and attends too. */
export function setGuests(event, {added, removed}, author) {
    function invite(address, params) {
        if (!findAttendee(event, address))
            event.add('ATTENDEE', `mailto:${address}`, {...params, role: 'REQ-PARTICIPANT'});
    }

    event.update('ATTENDEE', (line) => (removed.includes(addressOf(line)) ? [] : line));
    if (added.length > 0 && !event.first('ORGANIZER')) {
        event.add('ORGANIZER', `mailto:${author.address}`, {cn: author.name});
        invite(author.address, {cn: author.name, partstat: 'ACCEPTED'});
    }
    for (const {email, name} of added) invite(email, {cn: name, partstat: 'NEEDS-ACTION', rsvp: 'TRUE'});
}
