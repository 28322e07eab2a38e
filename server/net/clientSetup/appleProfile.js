import {randomUUID} from 'node:crypto';
import {principalHref} from '../../dav/paths.js';
import {escapeXml, tag} from '../../dav/xml.js';
import {davServers, mailServers} from './servers.js';

const PROLOG = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
`;

function toPropertyList(value) {
    if (Array.isArray(value)) return tag('array', value.map(toPropertyList).join('\n'));
    if (typeof value === 'boolean') return tag(String(value));
    if (typeof value !== 'object') return tag(typeof value === 'number' ? 'integer' : 'string', escapeXml(value));
    const entries = Object.entries(value).map(([key, entry]) => tag('key', key) + toPropertyList(entry));
    return tag('dict', entries.join('\n'));
}

function mailServerKeys(direction, {host, ports: [{port, security}]}, address) {
    return {
        [`${direction}MailServerHostName`]: host,
        [`${direction}MailServerPortNumber`]: port,
        [`${direction}MailServerUseSSL`]: security !== 'none',
        [`${direction}MailServerUsername`]: address,
        [`${direction}MailServerAuthentication`]: 'EmailAuthPassword',
    };
}

function davKeys(protocol, {host, ports: [{port, security}]}, address) {
    return {
        [`${protocol}AccountDescription`]: address,
        [`${protocol}HostName`]: host,
        [`${protocol}Port`]: port,
        [`${protocol}UseSSL`]: security !== 'none',
        [`${protocol}Username`]: address,
        [`${protocol}PrincipalURL`]: principalHref({address}),
    };
}

/** A configuration profile that adds an account to Apple's Mail, Calendar and Contacts. They ask for the password. */
export function appleProfile(ctx, address) {
    const {imap, smtp} = mailServers(ctx);
    const {caldav, carddav} = davServers(ctx, {address});
    // A profile replaces an installed one with the same identifier.
    const payload = (type, name, keys) => ({
        PayloadType: type,
        PayloadVersion: 1,
        PayloadIdentifier: `letterlock.${address.replace('@', '.at.')}.${type}`,
        PayloadUUID: randomUUID().toUpperCase(),
        PayloadDisplayName: name,
        ...keys,
    });
    const profile = payload('Configuration', `Letterlock (${address})`, {
        PayloadContent: [
            payload('com.apple.mail.managed', 'Mail', {
                EmailAccountDescription: address,
                EmailAccountType: 'EmailTypeIMAP',
                EmailAddress: address,
                ...mailServerKeys('Incoming', imap, address),
                ...mailServerKeys('Outgoing', smtp, address),
                OutgoingPasswordSameAsIncomingPassword: true,
            }),
            payload('com.apple.caldav.account', 'Calendar', davKeys('CalDAV', caldav, address)),
            payload('com.apple.carddav.account', 'Contacts', davKeys('CardDAV', carddav, address)),
        ],
    });
    return `${PROLOG}${tag('plist', toPropertyList(profile), {version: '1.0'})}\n`;
}
