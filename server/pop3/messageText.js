/**
 * Turns a message's chunks into the body of a multi-line answer (RFC 1939 §3): every line ends in CRLF, a dot at
 * the start of one is doubled, and a lone dot comes last.
 */
export async function* toMultiline(chunks) {
    let previous = '\n';
    for await (const chunk of chunks) {
        // The character before the chunk decides what happens at its start.
        const text = previous + chunk.toString('latin1');
        previous = text.at(-1);
        yield text
            .replace(/(?<=[^\r])\n/g, '\r\n')
            .replaceAll('\n.', '\n..')
            .slice(1);
    }
    yield previous === '\n' ? '.\r\n' : '\r\n.\r\n';
}

const CR = 13;
const LF = 10;

/** A message's chunks up to the end of its header and `bodyLines` lines more. */
export async function* topOf(chunks, bodyLines) {
    let linesLeft = Infinity;
    let lineIsEmpty = true;
    for await (const chunk of chunks) {
        for (let at = 0; at < chunk.length; at++) {
            if (chunk[at] !== LF) {
                lineIsEmpty &&= chunk[at] === CR;
                continue;
            }
            linesLeft = linesLeft === Infinity && lineIsEmpty ? bodyLines : linesLeft - 1;
            lineIsEmpty = true;
            if (linesLeft === 0) return yield chunk.subarray(0, at + 1);
        }
        yield chunk;
    }
}
