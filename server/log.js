import pino from 'pino';

// Libraries quote the input they choked on, and hang whole rows or messages on their errors.
function describeError(error) {
    return {
        type: error?.name,
        code: error?.code,
        message: String(error?.message)
            .replace(/["'`<].*["'`>]|\S+@\S+/gs, '…')
            .slice(0, 200),
        stack: error?.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
    };
}

/** A JSON logger. Log ids, counts and `err`; never addresses, names, content or URLs. */
export function createLog(destination, level = 'info') {
    return pino({level, base: undefined, serializers: {err: describeError}}, destination);
}
