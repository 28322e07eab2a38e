import {homeHref} from '../../dav/paths.js';

const DAV_HOMES = {webdav: 'files', caldav: 'calendars', carddav: 'contacts'};

function mailServer({settings, ports, certificate}, name) {
    // RFC 8314 §3: implicit TLS is preferred, so it comes first.
    const implicit = certificate ? [{port: ports[`${name}Tls`], security: 'tls'}] : [];
    const upgraded = {port: ports[name], security: certificate ? 'starttls' : 'none'};
    return {host: new URL(settings.publicUrl).hostname, ports: [...implicit, upgraded]};
}

/** Where mail clients connect: a `host` and its `ports` for each protocol. */
export function mailServers(ctx) {
    return {imap: mailServer(ctx, 'imap'), pop3: mailServer(ctx, 'pop3'), smtp: mailServer(ctx, 'submission')};
}

/** Where DAV clients connect, with the `url` of an account's home. */
export function davServers({settings}, account) {
    const {hostname, port, protocol} = new URL(settings.publicUrl);
    const isSecure = protocol === 'https:';
    const ports = [{port: Number(port) || (isSecure ? 443 : 80), security: isSecure ? 'tls' : 'none'}];
    return Object.fromEntries(
        Object.entries(DAV_HOMES).map(([name, home]) => [
            name,
            {host: hostname, ports, url: settings.publicUrl + homeHref(home, account)},
        ]),
    );
}
