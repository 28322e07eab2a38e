import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {invalid, Refusal} from '../../common/errors.js';
import {isOutage} from '../storage/database.js';

// PostgreSQL's codes for text that holds a NUL character or, in JSON, half of a surrogate pair.
const UNSTORABLE_TEXT = new Set(['22021', '22P05', '22P02']);

// Shared schemas carry a code such as `name_too_long` as their message, so that the app can translate it.
function describeInvalidRequest([{instancePath, message}]) {
    const field = instancePath.slice(1).replaceAll('/', '.') || 'request';
    const coded = /^[a-z]+(_[a-z]+)+$/.test(message);
    const text = `Check ${field}: ${coded ? message.replaceAll('_', ' ') : message}.`;
    return invalid(coded ? message : 'invalid_request', text, {field});
}

/** What the caller is told about any error. Unexpected ones are logged, and stay private. */
export function toRefusal(ctx, err) {
    if (err instanceof Refusal) return err;
    if (hasZodFastifySchemaValidationErrors(err)) return describeInvalidRequest(err.validation);
    if (UNSTORABLE_TEXT.has(err.code))
        return invalid('invalid_request', 'Text cannot hold a NUL character, or half of an emoji.');
    if (err.statusCode >= 400 && err.statusCode < 500) {
        return new Refusal(err.statusCode, err.statusCode === 413 ? 'too_large' : 'invalid_request', err.message);
    }
    ctx.log.error({err}, 'a request failed');
    return isOutage(err)
        ? new Refusal(503, 'unavailable', 'The server cannot reach its storage. Try again shortly.')
        : new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

export function sendRefusal(reply, {status, code, message, details}) {
    if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    return reply
        .code(status)
        .removeHeader('content-disposition')
        .type('application/json')
        .send(JSON.stringify({error: {code, message, ...details}}));
}
