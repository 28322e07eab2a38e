import {KB} from '../../common/units.js';

const LF = 10;
const READ_AHEAD_BYTES = 128 * KB;

/** Ends a conversation. Its message, if it has one, is the last thing that the client is told. */
export class Hangup extends Error {}

/** Reads lines and counted bytes from a stream, which it pauses while nobody asks for more. */
export class Input {
    #stream;
    #chunks = [];
    #buffered = 0;
    #ended = false;
    #hangup;
    #wake;

    #onData = (chunk) => {
        if (this.#hangup) return;
        this.#chunks.push(chunk);
        this.#buffered += chunk.length;
        if (this.#buffered > READ_AHEAD_BYTES) this.#stream.pause();
        this.#wake?.();
    };

    #onEnd = () => {
        this.#ended = true;
        this.#wake?.();
    };

    constructor(stream) {
        this.switchTo(stream);
    }

    /** Forgets what was read ahead: text sent before a TLS handshake must not count as protected (RFC 3207 §6). */
    switchTo(stream) {
        this.#stream?.off('data', this.#onData).off('end', this.#onEnd);
        this.#stream = stream.on('data', this.#onData).on('end', this.#onEnd);
        this.#chunks = [];
        this.#buffered = 0;
    }

    /** Makes the pending read, and every later one, throw. What still arrives is dropped. */
    stop(hangup) {
        this.#hangup ??= hangup;
        this.#chunks = [];
        this.#stream.resume();
        this.#wake?.();
    }

    async #fill() {
        while (this.#chunks.length === 0) {
            if (this.#hangup || this.#ended) throw this.#hangup ?? new Hangup();
            this.#stream.resume();
            await new Promise((wake) => (this.#wake = wake));
        }
    }

    #take(most) {
        const [first] = this.#chunks;
        if (first.length > most) this.#chunks[0] = first.subarray(most);
        else this.#chunks.shift();
        const taken = first.subarray(0, most);
        this.#buffered -= taken.length;
        return taken;
    }

    /** The next line as a binary string, without its line end. */
    async readLine(maxLength) {
        let line = '';
        for (let complete = false; !complete;) {
            while (this.#chunks.length === 0) await this.#fill();
            const length = this.#chunks[0].indexOf(LF) + 1;
            complete = length > 0;
            line += this.#take(length || Infinity).toString('latin1');
            if (line.length > maxLength) throw new Hangup('The command is too long.');
        }
        return line.slice(0, line.endsWith('\r\n') ? -2 : -1);
    }

    /** The next bytes that have arrived: at least one, and at most `most`. */
    async readSome(most) {
        while (this.#chunks.length === 0) await this.#fill();
        return this.#take(most);
    }
}
