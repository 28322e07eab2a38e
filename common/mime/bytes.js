export const utf8Bytes = (text) => new TextEncoder().encode(text);

export const utf8Text = (bytes) => new TextDecoder().decode(bytes);

/** Joins bytes and text, the latter as UTF-8. */
export function joinBytes(pieces) {
    const chunks = pieces.map((piece) => (typeof piece === 'string' ? utf8Bytes(piece) : piece));
    const joined = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        joined.set(chunk, offset);
        offset += chunk.length;
    }
    return joined;
}
