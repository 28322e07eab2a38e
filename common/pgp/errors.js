/** A failure that the user can be told about: the app looks `code` up in its texts. */
export class KeyError extends Error {
    constructor(code, details, cause) {
        super(code, {cause});
        this.name = 'KeyError';
        this.code = code;
        this.details = details;
    }
}

/** For `catch`: reports whatever went wrong as `code`. */
export const failAs = (code) => (cause) => {
    throw cause instanceof KeyError ? cause : new KeyError(code, undefined, cause);
};
