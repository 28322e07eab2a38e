import {Resolver} from 'node:dns/promises';
import {createLog} from './log.js';

/** The clock, DNS resolver and log of a server in production. */
export function realParts(settings) {
    const dns = new Resolver({timeout: 3000, tries: 2});
    if (settings.dnsServers) dns.setServers(settings.dnsServers);
    return {
        settings,
        clock: {now: () => new Date()},
        resolver: (name, type) => dns.resolve(name, type),
        log: createLog(process.stdout),
    };
}
