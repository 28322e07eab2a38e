import {invalid, Refusal} from '../../common/errors.js';
import {plainText} from '../net/refusals.js';

// RFC 5530. A refusal's own code decides, and otherwise its status.
const RESPONSE_CODES = {
    acting_as_other: 'AUTHORIZATIONFAILED',
    account_suspended: 'CONTACTADMIN',
    400: 'CANNOT',
    401: 'AUTHENTICATIONFAILED',
    403: 'NOPERM',
    404: 'NONEXISTENT',
    413: 'TOOBIG',
    429: 'LIMIT',
    503: 'UNAVAILABLE',
    507: 'OVERQUOTA',
};

/** A command that breaks the protocol. */
export const bad = (message) => invalid('syntax', message);

/** A command that cannot be carried out, for a reason that only IMAP has. */
export const no = (responseCode, message) => new Refusal(409, 'imap', message, {responseCode});

/** The tagged answer to a refused command, without the tag. */
export function failureText(refusal) {
    const {status, code, details} = refusal;
    const text = plainText(refusal);
    if (code === 'syntax') return `BAD ${text}`;
    const responseCode = details?.responseCode ?? RESPONSE_CODES[code] ?? RESPONSE_CODES[status];
    return responseCode ? `NO [${responseCode}] ${text}` : `NO ${text}`;
}
