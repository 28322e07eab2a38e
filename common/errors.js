/**
 * A refusal that is safe to show to the caller. Each protocol translates `status` into its own terms,
 * and the app looks `code` up in its texts.
 */
export class Refusal extends Error {
    constructor(status, code, message, details) {
        super(message);
        this.name = 'Refusal';
        this.status = status;
        this.code = code;
        this.details = details;
    }
}

export const invalid = (code, message, details) => new Refusal(400, code, message, details);
export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');
export const forbidden = (code, message, details) => new Refusal(403, code, message, details);
export const notFound = (message = 'This does not exist, or is not shared with you.') =>
    new Refusal(404, 'not_found', message);
export const conflict = (code, message, details) => new Refusal(409, code, message, details);
export const tooLarge = (code, message, details) => new Refusal(413, code, message, details);
