import {Refusal} from '../../common/errors.js';
import {escapeXml, tag, XML_TYPE, xmlDocument} from './xml.js';

const MESSAGE = '{urn:letterlock}message';

/** A refusal that names the precondition which failed, as RFC 4918 §16 describes. */
export const violated = (status, condition, message, inner) =>
    new Refusal(status, 'dav_condition', message, {condition: tag(condition, inner)});

export const brokeOff = () => new Refusal(400, 'upload_incomplete', 'The request broke off. Nothing was changed.');
export const notAllowed = () => new Refusal(405, 'not_allowed', 'This method does not work on this resource.');
export const noParent = () => new Refusal(409, 'no_parent', 'The collection that should hold this does not exist.');
export const preconditionFailed = (message = 'The resource is not in the state that the request expects.') =>
    new Refusal(412, 'precondition_failed', message);

export function sendDavRefusal(reply, {status, message, details}) {
    if (status === 401) reply.header('www-authenticate', 'Basic realm="Letterlock", charset="UTF-8"');
    if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    return reply
        .code(status)
        .removeHeader('content-disposition')
        .type(XML_TYPE)
        .send(xmlDocument('D:error', (details?.condition ?? '') + tag(MESSAGE, escapeXml(message))));
}

const CONDITIONS = {
    quota_exceeded: 'D:quota-not-exceeded',
    forbidden: 'D:need-privileges',
    locked: 'D:lock-token-submitted',
    lock_conflict: 'D:no-conflicting-lock',
};

/** Adds the DAV precondition that a feature's refusal stands for, if there is one. */
export function withCondition(refusal) {
    const condition = CONDITIONS[refusal.code];
    return condition ? violated(refusal.status, condition, refusal.message) : refusal;
}
