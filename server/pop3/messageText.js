const CR = 13;
const LF = 10;
const DOT = 46;

/**
 * Writes a message's chunks as the body of a multi-line answer (RFC 1939 §3): every line ends in CRLF, a dot at
 * the start of one is doubled, and a lone dot comes last.
 */
export async function writeMultiline(connection, chunks) {
    const {output} = connection;
    let previous = LF;
    for await (const chunk of chunks) {
        previous = writeChunk(output, chunk, previous);
        if (output.isFull) await connection.flush();
    }
    output.text(previous === LF ? '.\r\n' : '\r\n.\r\n');
}

/** @returns {number} the last byte, which decides what happens at the start of the next chunk */
function writeChunk(output, chunk, before) {
    let previous = before;
    let written = 0;
    for (let at = 0; at < chunk.length; previous = chunk[at++]) {
        const isBareLineFeed = chunk[at] === LF && previous !== CR;
        if (isBareLineFeed || (previous === LF && chunk[at] === DOT)) {
            output.bytes(chunk.subarray(written, at)).text(isBareLineFeed ? '\r' : '.');
            written = at;
        }
    }
    output.bytes(chunk.subarray(written));
    return previous;
}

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
