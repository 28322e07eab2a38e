import {escapeXml, tag} from '../../dav/xml.js';
import {mailServers} from './servers.js';

const SOCKET_TYPES = {tls: 'SSL', starttls: 'STARTTLS', none: 'plain'};

const fields = (values) =>
    Object.entries(values)
        .map(([name, value]) => tag(name, escapeXml(value)))
        .join('');

function serverElements(name, type, {host, ports}) {
    return ports.map(({port, security}) => {
        const signIn = {authentication: 'password-cleartext', username: '%EMAILADDRESS%'};
        return tag(name, fields({hostname: host, port, socketType: SOCKET_TYPES[security], ...signIn}), {type});
    });
}

/** The document from which Thunderbird and others set an account up, given only its address. */
export function autoconfig(ctx) {
    const {mailDomains, publicUrl} = ctx.settings;
    const {imap, pop3, smtp} = mailServers(ctx);
    const provider = [
        ...mailDomains.map((domain) => fields({domain})),
        fields({displayName: 'Letterlock', displayShortName: 'Letterlock'}),
        ...serverElements('incomingServer', 'imap', imap),
        ...serverElements('incomingServer', 'pop3', pop3),
        ...serverElements('outgoingServer', 'smtp', smtp),
    ];
    const dav = fields({username: '%EMAILADDRESS%', authentication: 'http-basic', serverURL: `${publicUrl}/dav/`});
    const config = [
        tag('emailProvider', provider.join('\n'), {id: mailDomains[0]}),
        tag('addressBook', dav, {type: 'carddav'}),
        tag('calendar', dav, {type: 'caldav'}),
    ];
    return `<?xml version="1.0" encoding="UTF-8"?>\n${tag('clientConfig', config.join('\n'), {version: '1.1'})}\n`;
}
