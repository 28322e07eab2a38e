export const UNKNOWN_TYPE = 'application/octet-stream';
const MAX_NAME_BYTES = 240;

// Android parses a file's address with java.net.URI, which refuses the [, ] and ^ that expo-file-system leaves in it.
const UNSAFE = /[/\\:*?"<>|[\]^\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** A sender chooses an attachment's name, so it may neither leave its folder nor be too long for a disk. */
export function safeFileName(name) {
    const cleaned = (name ?? '').replace(UNSAFE, '_').trim();
    const [, stem, extension = ''] = /^(.*?)(\.\w{1,16})?$/su.exec(/^\.*$/.test(cleaned) ? 'file' : cleaned);
    const letters = [...stem].slice(0, MAX_NAME_BYTES);
    while (new TextEncoder().encode(letters.join('') + extension).length > MAX_NAME_BYTES) letters.pop();
    return letters.join('') + extension;
}
