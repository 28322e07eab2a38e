import {MAX_MESSAGE_BYTES} from '../../common/limits.js';

const ALWAYS = [
    'IMAP4rev1',
    `APPENDLIMIT=${MAX_MESSAGE_BYTES}`, // RFC 7889
    'CHILDREN', // RFC 3348
    'CONDSTORE', // RFC 7162
    'ENABLE', // RFC 5161
    'ESEARCH', // RFC 4731
    'ID', // RFC 2971
    'IDLE', // RFC 2177
    'LIST-EXTENDED', // RFC 5258
    'LIST-STATUS', // RFC 5819
    'LITERAL+', // RFC 7888
    'MOVE', // RFC 6851
    'MULTIAPPEND', // RFC 3502
    'NAMESPACE', // RFC 2342
    'QRESYNC', // RFC 7162
    'SASL-IR', // RFC 4959
    'SPECIAL-USE', // RFC 6154
    'UIDPLUS', // RFC 4315
    'UNSELECT', // RFC 3691
    'XLIST', // Gmail's forerunner of SPECIAL-USE, which older Outlook needs
].join(' ');

export function capabilitiesOf({actor, connection}) {
    if (actor) return ALWAYS;
    const tls = connection.offersTls ? ' STARTTLS' : '';
    return `${ALWAYS}${tls} ${connection.takesPasswords ? 'AUTH=PLAIN' : 'LOGINDISABLED'}`;
}
