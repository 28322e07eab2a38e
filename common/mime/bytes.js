export const utf8Bytes = (text) => new TextEncoder().encode(text);

export const utf8Text = (bytes) => new TextDecoder().decode(bytes);

/** Joins bytes, text as UTF-8, and pieces that write themselves: `{length, writeInto(target)}`. */
export function joinBytes(pieces) {
    const chunks = pieces.map((piece) => (typeof piece === 'string' ? utf8Bytes(piece) : piece));
    const joined = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        if (chunk.writeInto) chunk.writeInto(joined.subarray(offset, offset + chunk.length));
        else joined.set(chunk, offset);
        offset += chunk.length;
    }
    return joined;
}
