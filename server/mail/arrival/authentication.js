// Checks DKIM, SPF and DMARC, and says whether a message belongs in Spam.
import {setTimeout as sleep} from 'node:timers/promises';
import {domainToASCII} from 'node:url';
import ipaddr from 'ipaddr.js';
import {authenticate, dmarc as checkDmarc} from 'mailauth';
import {splitAddress} from '../../../common/addresses.js';
import {Refusal} from '../../../common/errors.js';
import {headerOf} from '../../../common/mime/parts.js';
import {SECOND} from '../../../common/units.js';
import {headOf} from '../parsing/rawText.js';
import {dkimRecord, inSlices} from '../sending/dkim.js';

// For all the look-ups of one message together.
const DNS_PATIENCE = 8 * SECOND;

const dnsError = (code) => Object.assign(new Error(code), {code});
const domainOf = (address) => domainToASCII(splitAddress(address).domain).replace(/\.$/, '');

function isTrustedRelay({trustedRelays}, ip) {
    const client = ipaddr.process(ip);
    return trustedRelays.some((entry) => {
        const [network, bits] = entry.includes('/') ? ipaddr.parseCIDR(entry) : [ipaddr.process(entry)];
        return network.kind() === client.kind() && client.match(network, bits ?? client.toByteArray().length * 8);
    });
}

/** Our own keys never come from DNS, and mail from our own domains needs nothing else from it. */
async function createResolver(ctx, ownDomain) {
    const own = ownDomain && (await dkimRecord(ctx, ownDomain));
    let deadline;
    return async (name, type) => {
        if (own?.name === name.toLowerCase()) return [[own.value]];
        if (own) throw dnsError('ENOTFOUND');
        deadline ??= sleep(DNS_PATIENCE, null, {ref: false});
        return (await Promise.race([deadline, ctx.resolver(name, type)])) ?? Promise.reject(dnsError('ETIMEOUT'));
    };
}

function isSignedByUs({dkim}, domain) {
    const vouches = ({signingDomain, status}) => signingDomain === domain && status.result === 'pass';
    return dkim.fromFields === 1 && dkim.results.some(vouches);
}

/** The library looks up no policy for a malformed From, in which a reader is still shown an author. */
function checkShownAuthor({dkim, spf}, author, resolver) {
    const passed = (results) => results.filter((result) => result?.status?.result === 'pass');
    return checkDmarc({
        headerFrom: author,
        spfDomains: passed([spf]).map(({domain}) => domain),
        dkimDomains: passed(dkim.results).map(({signingDomain}) => ({domain: signingDomain})),
        resolver,
    });
}

async function failsPolicy(results, author, resolver) {
    const {dkim, spf} = results;
    // RFC 7489 §6.6.1: a second author would otherwise get a message past the first one's policy.
    if (dkim.fromFields > 1 || new Set(dkim.headerFrom.map(domainOf)).size > 1) return true;
    const dmarc = results.dmarc || (await checkShownAuthor(results, author, resolver));
    if (dmarc?.status?.result !== 'fail' || !['quarantine', 'reject'].includes(dmarc.policy)) return false;

    const mightHavePassed = ({status, signingDomain, domain = signingDomain}) =>
        status.result === 'temperror' && `.${domain}`.endsWith(`.${dmarc.domain}`);
    if ([spf, ...dkim.results].some(mightHavePassed)) {
        throw new Refusal(503, 'dns_failure', "The sender's DNS records could not be read. Try again later.");
    }
    return true;
}

/**
 * Filters put their mark above or below what the sender wrote, so it counts wherever it stands. But mail that is
 * handed on straight from another mailbox still has that system's X-Spam. It is known by a Delivered-To above the
 * topmost Received, where no sender can write.
 */
function isMarkedByFilter(raw) {
    const head = headOf(raw).toString('latin1');
    const isHandedOn = /^(?:(delivered-to)|received|x-spam):/im.exec(head)?.[1];
    return /^x-spam-(flag|status):\s*yes\b/im.test(head) || (!isHandedOn && /^x-spam:\s*yes\b/im.test(head));
}

/**
 * @param {{ip: string, helo: string, sender: string}} client who is connected, and the envelope sender
 * @returns {Promise<{headers: string, spamReason: 'forged' | 'policy' | 'filter' | null}>} `headers` record the results
 */
export async function checkAuthenticity(ctx, client, raw, origin) {
    const {mailDomains, publicUrl} = ctx.settings;
    const isOurs = (domain) => mailDomains.includes(domain);
    const author = origin.from?.address ?? '';
    const ownDomain = [domainOf(author)].find(isOurs);
    const resolver = await createResolver(ctx, ownDomain);
    const viaRelay = isTrustedRelay(ctx.settings, client.ip);

    const results = await authenticate(inSlices(raw), {
        // The relay has written the real client's address into the topmost Received header.
        ...(viaRelay && headerOf(origin, 'received') ? {trustReceived: true, sender: client.sender} : client),
        mta: new URL(publicUrl).hostname,
        resolver,
        disableArc: true,
        disableBimi: true,
    });
    const claimedDomain = ownDomain ?? results.dkim.headerFrom.map(domainOf).find(isOurs);

    let spamReason = null;
    if (claimedDomain && !isSignedByUs(results, claimedDomain)) spamReason = 'forged';
    else if (!claimedDomain && (await failsPolicy(results, author, resolver))) spamReason = 'policy';
    else if (viaRelay && isMarkedByFilter(raw)) spamReason = 'filter';
    return {headers: results.headers, spamReason};
}
