import {dkimRecords} from '../mail/sending/dkim.js';

// RFC 1035 §3.3: one string holds at most 255 characters.
const txt = (value) =>
    `TXT ${value
        .match(/.{1,255}/g)
        .map((piece) => `"${piece}"`)
        .join(' ')}`;

/** Prints zone-file lines for both domains. They assume that the relay runs on the host of PUBLIC_URL. */
export async function printDnsRecords(ctx) {
    const {hostname, port} = new URL(ctx.settings.publicUrl);
    const {imapTlsPort, pop3TlsPort, submissionTlsPort} = ctx.settings;
    const service = (servicePort) => `SRV 0 1 ${servicePort} ${hostname}.`;

    for (const {domain, name, value} of await dkimRecords(ctx)) {
        const records = [
            [domain, `MX 10 ${hostname}.`],
            [domain, txt('v=spf1 mx -all')],
            [name, txt(value)],
            [`_dmarc.${domain}`, txt(`v=DMARC1; p=quarantine; rua=mailto:postmaster@${domain}`)],
            [`openpgpkey.${domain}`, `CNAME ${hostname}.`],
            [`autoconfig.${domain}`, `CNAME ${hostname}.`],
            [`_imaps._tcp.${domain}`, service(imapTlsPort)],
            [`_pop3s._tcp.${domain}`, service(pop3TlsPort)],
            [`_submissions._tcp.${domain}`, service(submissionTlsPort)],
            [`_caldavs._tcp.${domain}`, service(port || 443)],
            [`_carddavs._tcp.${domain}`, service(port || 443)],
        ];
        console.log([`; ${domain}`, ...records.map(([owner, data]) => `${owner}. IN ${data}`), ''].join('\n'));
    }
}
