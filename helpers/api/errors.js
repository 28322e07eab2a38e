import {Refusal} from '@/common/errors';

// What a proxy says when our server is not behind it.
const BAD_GATEWAY = new Set([502, 503, 504]);

/** A call that got no answer: `offline`, `timeout` or `cancelled`. */
export const unanswered = (code) => new Refusal(0, code, code);

export function refusalOf(status, body) {
    if (!body?.error && BAD_GATEWAY.has(status)) return unanswered('offline');
    const {code = status === 413 ? 'too_large' : 'server_error', message, ...details} = body?.error ?? {};
    return new Refusal(status, code, message, details);
}

/** Whether the thing asked for is no longer the user's to see. */
export const isGone = (error) => error?.status === 403 || error?.status === 404;
